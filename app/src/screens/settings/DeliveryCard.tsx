import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {colors, space} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import {useServices} from '../../contexts/ServicesContext';
import {selectLink, type ConnectionState} from '../../store/connection';
import {useAppSelector} from '../../store/hooks';
import {keepAlive} from '../../tasks/keepAlive';
import {useTestAlert} from './useTestAlert';

const VERDICTS = {
  ok: {icon: 'check-circle', color: colors.good},
  connecting: {icon: 'sync', color: colors.muted},
  late: {icon: 'alert', color: colors.text},
  blocked: {icon: 'alert-circle', color: colors.dangerText},
} as const;

function verdictOf(connection: ConnectionState): keyof typeof VERDICTS {
  const {permission, isSosMuted, isBatteryRestricted, hasServiceFailed} =
    connection;
  const link = selectLink({connection});
  if (
    link === 'offline' ||
    link === 'unreachable' ||
    isSosMuted ||
    (permission ?? 'granted') !== 'granted'
  ) {
    return 'blocked';
  }
  if (link === 'connecting' || permission === null) {
    return 'connecting';
  }
  return link === 'polling' || isBatteryRestricted || hasServiceFailed
    ? 'late'
    : 'ok';
}

/** Whether alerts can reach this device now, and if not, why. */
const DeliveryCard = () => {
  const {t} = useTranslation();
  const {push} = useServices();
  const connection = useAppSelector(state => state.connection);
  const test = useTestAlert();
  const {permission, isSosMuted, isBatteryRestricted, hasServiceFailed} =
    connection;
  const {openSettings, openBatterySettings} = push.notifier;
  const link = selectLink({connection});
  const verdict = verdictOf(connection);
  const {icon, color} = VERDICTS[verdict];

  const reasons = [
    link !== 'live' && link !== 'connecting' && `${t(`banner.${link}`)}.`,
    permission && t(`delivery.permission.${permission}`),
    permission === 'denied' && !openSettings && t('delivery.browserSettings'),
    isSosMuted && t('banner.sosMutedBody'),
    isBatteryRestricted && t('banner.batteryBody'),
    hasServiceFailed && t('delivery.serviceStopped'),
    !keepAlive.isAvailable() &&
      t(
        Platform.OS === 'ios' ? 'delivery.onlyOpenIos' : 'delivery.onlyOpenWeb',
      ),
  ];
  const arrival = t(
    permission === 'granted' ? 'delivery.testArrived' : 'delivery.testUnseen',
  );

  return (
    <Card>
      <View style={styles.verdict}>
        <Icon name={icon} color={color} />
        <AppText look="strong" color={color} style={styles.text}>
          {t(`delivery.${verdict}`)}
        </AppText>
      </View>
      <AppText>{reasons.filter(Boolean).join(' ')}</AppText>
      {permission === 'unasked' && (
        <Button label={t('banner.turnOn')} onPress={push.register} />
      )}
      {isBatteryRestricted && (
        <Button label={t('banner.exempt')} onPress={openBatterySettings} />
      )}
      {openSettings && (
        <Button
          look="outlined"
          label={t('delivery.openSettings')}
          onPress={openSettings}
        />
      )}
      <Button
        look="outlined"
        label={t('delivery.test')}
        busy={test.state === 'waiting'}
        onPress={test.send}
      />
      {test.state === 'arrived' && (
        <AppText role="alert" look="label">
          {arrival}
        </AppText>
      )}
      {test.state === 'lost' && (
        <AppText role="alert" look="label" color={colors.dangerText}>
          {t('delivery.testLost')}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  verdict: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  text: {flex: 1},
});

export default DeliveryCard;
