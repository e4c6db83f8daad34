import {TrackerChangeSchema} from '@child-gps-tracker/core';
import {useTranslation} from 'react-i18next';
import {trackerApi} from '../../api/trackers';
import FormScreen from '../../components/forms/FormScreen';
import {useForm} from '../../components/forms/useForm';
import {useLeaveGuard} from '../../components/forms/useLeaveGuard';
import {withTracker, type WithTracker} from '../../components/withTracker';
import type {ScreenProps} from '../../routes';
import ChildFields from './ChildFields';

const EditTracker = ({
  tracker: {id, childName, color},
}: WithTracker<ScreenProps<'EditTracker'>>) => {
  const {t} = useTranslation();
  const [changeTracker] = trackerApi.useChangeTrackerMutation();
  const form = useForm({
    initialValues: {childName, color},
    schema: TrackerChangeSchema,
    submit: (change): Promise<void> =>
      changeTracker({id, ...change})
        .unwrap()
        .then(leave),
  });
  const leave = useLeaveGuard(form.isDirty);

  return (
    <FormScreen title={t('trackerForm.editTitle')} form={form}>
      <ChildFields
        name={form.field('childName', t('trackerForm.childName'))}
        color={form.values.color}
        onColor={chosen => form.change({color: chosen})}
      />
    </FormScreen>
  );
};

export default withTracker(EditTracker);
