import {isPinned, type Alert, type AlertType} from '@child-gps-tracker/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors} from '../assets/theme';
import {useUnits} from '../store/hooks';
import {useTicking} from '../tasks/clock';
import {alertDetail, alertHeadline} from '../wording/alert';
import {line} from '../wording/measures';
import {clockText, dayText} from '../wording/time';
import AppText from './AppText';
import type {IconName} from './Icon';
import Row from './Row';

const ICONS: Record<AlertType, IconName> = {
  sos: 'alarm-light',
  geofence_enter: 'location-enter',
  geofence_exit: 'location-exit',
  geofence_absent: 'clock-alert-outline',
  speed: 'speedometer',
  battery: 'battery-alert-variant-outline',
  offline: 'signal-off',
};

type Props = {
  alert: Alert;
  onPress?: () => void;
  action?: ReactNode;
  note?: string | false;
};

const AlertRow = ({alert, note, ...rest}: Props) => {
  const {t} = useTranslation();
  const units = useUnits();
  const day = useTicking(now => dayText(alert.occurredAt, now));
  const detail = useTicking(now => alertDetail(alert, now));
  const sosColor = isPinned(alert) ? colors.white : colors.dangerText;
  const color = alert.type === 'sos' ? sosColor : undefined;
  return (
    <Row
      icon={ICONS[alert.type]}
      title={alertHeadline(alert, units)}
      detail={line(
        `${day} ${clockText(alert.occurredAt)}`,
        alert.rungAt === null && t('alert.quiet'),
      )}
      color={color}
      style={isPinned(alert) && styles.pinned}
      {...rest}>
      {detail && (
        <AppText look="small" color={color}>
          {detail}
        </AppText>
      )}
      {note && (
        <AppText look="small" color={color}>
          {note}
        </AppText>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  pinned: {backgroundColor: colors.danger},
});

export default AlertRow;
