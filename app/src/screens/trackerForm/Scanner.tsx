import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  type CameraDevice,
} from 'react-native-vision-camera';
import {radius} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Problem from '../../components/forms/Problem';
import {deviceIdIn, type CodeReader} from './barcode';
import {useCodeOutput} from './useCodeOutput';

export type ScannerProps = {onDeviceId: (deviceId: string) => void};

const Viewfinder = ({
  device,
  ...reader
}: CodeReader & {device: CameraDevice}) => (
  <Camera
    isActive
    device={device}
    outputs={[useCodeOutput(reader)]}
    onError={reader.onError}
    style={styles.camera}
  />
);

/** Fills in the ID for the parent to check. A refused or missing camera leaves typing. */
const Scanner = ({onDeviceId}: ScannerProps) => {
  const {t} = useTranslation();
  const device = useCameraDevice('back');
  const {hasPermission, requestPermission} = useCameraPermission();
  const [state, setState] = useState<'idle' | 'scanning' | 'failed'>('idle');

  const start = async () => {
    const isAllowed =
      device &&
      (hasPermission || (await requestPermission().catch(() => false)));
    setState(isAllowed ? 'scanning' : 'failed');
  };
  const onCodes: CodeReader['onCodes'] = texts => {
    const deviceId = deviceIdIn(texts);
    if (deviceId) {
      setState('idle');
      onDeviceId(deviceId);
    }
  };

  return state === 'scanning' && device ? (
    <>
      <Viewfinder
        device={device}
        onCodes={onCodes}
        onError={() => setState('failed')}
      />
      <AppText look="small">{t('trackerForm.scanHint')}</AppText>
      <Button
        look="outlined"
        label={t('trackerForm.typeInstead')}
        onPress={() => setState('idle')}
      />
    </>
  ) : (
    <>
      <Button
        look="outlined"
        icon="barcode-scan"
        label={t('trackerForm.scan')}
        onPress={start}
      />
      <Problem text={state === 'failed' && t('trackerForm.noCamera')} />
    </>
  );
};

const styles = StyleSheet.create({
  camera: {height: 220, overflow: 'hidden', borderRadius: radius.card},
});

export default Scanner;
