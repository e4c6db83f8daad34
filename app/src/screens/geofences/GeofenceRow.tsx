import {
  geofenceStatus,
  type Geofence,
  type GeofenceStatus,
} from '@child-gps-tracker/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {geofenceApi} from '../../api/geofences';
import {colors, space} from '../../assets/theme';
import AppText from '../../components/AppText';
import Toggle from '../../components/forms/Toggle';
import type {IconName} from '../../components/Icon';
import Row from '../../components/Row';
import {useTicking} from '../../tasks/clock';
import {directionsText, geofenceStatusText} from '../../wording/geofence';
import {distanceText, line} from '../../wording/measures';
import {scheduleLines} from '../../wording/schedule';

const LOOKS: Record<GeofenceStatus['kind'], {icon: IconName; color: string}> = {
  inside: {icon: 'map-marker-check', color: colors.good},
  outside: {icon: 'map-marker-outline', color: colors.text},
  last_seen_inside: {icon: 'map-marker-question-outline', color: colors.muted},
  last_seen_outside: {icon: 'map-marker-question-outline', color: colors.muted},
  waiting: {icon: 'crosshairs-question', color: colors.muted},
  resumes: {icon: 'clock-outline', color: colors.muted},
  paused: {icon: 'pause-circle-outline', color: colors.muted},
  off: {icon: 'map-marker-off', color: colors.muted},
};

type Props = {geofence: Geofence; isOwner: boolean; onPress: () => void};

const GeofenceRow = ({geofence, isOwner, onPress}: Props) => {
  const {t} = useTranslation();
  const [change] = geofenceApi.useChangeGeofenceMutation();
  const {icon, color} =
    LOOKS[useTicking(now => geofenceStatus(geofence, now).kind)];
  const status = useTicking(now =>
    geofenceStatusText(geofenceStatus(geofence, now), now),
  );
  const {id, name, enabled, radiusM} = geofence;
  return (
    <Row
      icon={icon}
      title={name}
      onPress={onPress}
      // It moves only once the server has agreed, so it never shows "on" in vain.
      action={
        isOwner && (
          <Toggle
            label={t('geofences.switch', {name})}
            value={enabled}
            onChange={value => change({id, enabled: value})}
          />
        )
      }>
      <AppText look="label" color={color}>
        {status}
      </AppText>
      <View style={styles.facts}>
        {[
          line(distanceText(radiusM), directionsText(geofence)),
          ...scheduleLines(geofence),
        ].map((text, i) => (
          <AppText key={i} look="small" color={colors.text}>
            {text}
          </AppText>
        ))}
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  facts: {gap: 2, marginTop: space.xs},
});

export default GeofenceRow;
