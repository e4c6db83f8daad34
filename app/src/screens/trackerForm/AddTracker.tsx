import {TrackerClaimSchema} from '@child-gps-tracker/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {trackerApi} from '../../api/trackers';
import {TRACKER_COLORS} from '../../assets/theme';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import {useForm} from '../../components/forms/useForm';
import {useLeaveGuard} from '../../components/forms/useLeaveGuard';
import {useAppSelector} from '../../store/hooks';
import {selectTrackers} from '../../store/trackers';
import ChildFields from './ChildFields';
import Scanner from './Scanner';

const AddTracker = () => {
  const {t} = useTranslation();
  const trackers = useAppSelector(selectTrackers);
  const [claimTracker] = trackerApi.useClaimTrackerMutation();
  const [scannedId, setScannedId] = useState<string | null>(null);
  const [color] = useState<string>(
    Object.values(TRACKER_COLORS).find(each =>
      trackers.every(tracker => tracker.color !== each),
    ) ?? TRACKER_COLORS.purple,
  );
  const form = useForm({
    initialValues: {deviceId: '', childName: '', color},
    schema: TrackerClaimSchema,
    submit: (claim): Promise<void> => claimTracker(claim).unwrap().then(leave),
  });
  const leave = useLeaveGuard(form.isDirty);

  return (
    <FormScreen
      title={t('trackers.add')}
      form={form}
      submitLabel={t('trackers.add')}>
      <TextField
        {...form.field('deviceId', t('trackerForm.deviceId'))}
        hint={t(
          form.values.deviceId === scannedId
            ? 'trackerForm.scanned'
            : 'trackerForm.deviceIdHint',
        )}
        inputMode="numeric"
        autoComplete="off"
      />
      <Scanner
        onDeviceId={deviceId => {
          setScannedId(deviceId);
          form.change({deviceId});
        }}
      />
      <ChildFields
        name={form.field('childName', t('trackerForm.childName'))}
        color={form.values.color}
        onColor={chosen => form.change({color: chosen})}
      />
    </FormScreen>
  );
};

export default AddTracker;
