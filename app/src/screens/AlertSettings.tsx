import {
  AlertSettingSchema,
  BATTERY_THRESHOLD,
  SPEED_LIMIT_KMH,
  speedIn,
  speedToKmh,
  type AlertSetting,
  type Units,
} from '@child-gps-tracker/core';
import {useTranslation} from 'react-i18next';
import {trackerApi} from '../api/trackers';
import {colors} from '../assets/theme';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import SliderField, {stepsFrom} from '../components/forms/SliderField';
import ToggleField from '../components/forms/ToggleField';
import {useForm} from '../components/forms/useForm';
import {useLeaveGuard} from '../components/forms/useLeaveGuard';
import Icon from '../components/Icon';
import NotLoaded from '../components/NotLoaded';
import Row from '../components/Row';
import Screen from '../components/Screen';
import Scroller from '../components/Scroller';
import {showDone} from '../components/toasts';
import {withTracker, type WithTracker} from '../components/withTracker';
import type {ScreenProps} from '../routes';
import {useUnits} from '../store/hooks';
import {percentText, speedText} from '../wording/measures';

const BATTERY_STEPS = stepsFrom(BATTERY_THRESHOLD.min, BATTERY_THRESHOLD.max);

/** In km/h, one for each whole number in the user's units. The form holds km/h, so nothing creeps. */
const speedSteps = (units: Units) =>
  stepsFrom(
    speedIn(units, SPEED_LIMIT_KMH.min),
    speedIn(units, SPEED_LIMIT_KMH.max),
  ).map(speed => speedToKmh(units, speed));

const SettingForm = ({
  title,
  setting,
  isOwner,
}: {
  title: string;
  setting: AlertSetting;
  isOwner: boolean;
}) => {
  const {t} = useTranslation();
  const units = useUnits();
  const [save] = trackerApi.useSaveAlertSettingMutation();
  const form = useForm({
    initialValues: setting,
    schema: AlertSettingSchema,
    async submit(change): Promise<void> {
      await save({id: setting.trackerId, ...change}).unwrap();
      showDone(t('common.saved'));
      leave();
    },
  });
  const leave = useLeaveGuard(form.isDirty);
  const {speedEnabled, speedLimitKmh, batteryEnabled, batteryThreshold} =
    form.values;
  const set = (name: keyof AlertSetting) =>
    isOwner
      ? (value: boolean | number) => form.change({[name]: value})
      : undefined;

  return (
    <Screen
      title={title}
      footer={
        isOwner && (
          <Button
            label={t('common.save')}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        )
      }>
      <Scroller>
        <Row
          leading={<Icon name="alarm-light" color={colors.danger} />}
          title={t('alertSettings.sos')}
          detail={t('alertSettings.sosHint')}
          trailing={<Icon name="lock" color={colors.muted} />}
        />
        <Card>
          <ToggleField
            label={t('alertSettings.speed')}
            hint={t('alertSettings.speedHint')}
            value={speedEnabled}
            onChange={set('speedEnabled')}
          />
          {speedEnabled && (
            <SliderField
              label={t('alertSettings.speedLimit')}
              steps={speedSteps(units)}
              value={speedLimitKmh}
              valueText={speedText(speedLimitKmh, units)}
              onChange={set('speedLimitKmh')}
            />
          )}
        </Card>
        <Card>
          <ToggleField
            label={t('alertSettings.battery')}
            hint={t('alertSettings.batteryHint')}
            value={batteryEnabled}
            onChange={set('batteryEnabled')}
          />
          {batteryEnabled && (
            <SliderField
              label={t('alertSettings.batteryThreshold')}
              steps={BATTERY_STEPS}
              value={batteryThreshold}
              valueText={percentText(batteryThreshold)}
              onChange={set('batteryThreshold')}
            />
          )}
        </Card>
        {!isOwner && (
          <AppText look="small" centred>
            {t('alertSettings.readOnly')}
          </AppText>
        )}
      </Scroller>
    </Screen>
  );
};

const AlertSettings = ({
  tracker,
}: WithTracker<ScreenProps<'AlertSettings'>>) => {
  const {t} = useTranslation();
  const {data, error, refetch} = trackerApi.useAlertSettingQuery(tracker.id);
  const title = t('alertSettings.title', {name: tracker.childName});
  return data ? (
    <SettingForm
      title={title}
      setting={data}
      isOwner={tracker.role === 'owner'}
    />
  ) : (
    <Screen title={title}>
      <Scroller>
        <NotLoaded error={error} onRetry={refetch} />
      </Scroller>
    </Screen>
  );
};

export default withTracker(AlertSettings);
