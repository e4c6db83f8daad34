import {isStale} from '@child-gps-tracker/core';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../assets/theme';
import AppText from '../../components/AppText';
import BatteryIcon from '../../components/BatteryIcon';
import Row from '../../components/Row';
import {selectIsConnected} from '../../store/connection';
import {useAppSelector, useTracker} from '../../store/hooks';
import {useTicking} from '../../tasks/clock';
import {percentText} from '../../wording/measures';
import {trackerSummary} from '../../wording/tracker';

type Props = {id: string; onOpen: (id: string) => void};

const TrackerRow = ({id, onOpen}: Props) => {
  const {t} = useTranslation();
  const tracker = useTracker(id);
  const isConnected = useAppSelector(selectIsConnected);
  const summary = useTicking(now =>
    tracker ? trackerSummary(tracker, now, isConnected) : '',
  );
  const isGrey = useTicking(now => isStale(tracker?.lastFixAt ?? null, now));
  if (!tracker) {
    return null;
  }
  const {childName, color, lastBattery} = tracker;
  const ground = {backgroundColor: isGrey ? colors.stale : color};
  return (
    <Row
      title={childName}
      detail={summary}
      onPress={() => onOpen(id)}
      leading={
        <View aria-hidden style={[styles.avatar, ground]}>
          <AppText look="strong" color={colors.white} allowFontScaling={false}>
            {[...childName][0]?.toUpperCase()}
          </AppText>
        </View>
      }
      trailing={
        lastBattery !== null && (
          <View
            role="img"
            aria-label={t('trackers.battery', {
              level: percentText(lastBattery),
            })}
            style={styles.battery}>
            <BatteryIcon level={lastBattery} />
            <AppText look="small" color={colors.text}>
              {percentText(lastBattery)}
            </AppText>
          </View>
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  avatar: {
    width: 38,
    height: 38,
    borderRadius: 19,
    alignItems: 'center',
    justifyContent: 'center',
  },
  battery: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
});

// It reads its own tracker, so another's update does not redraw it.
export default memo(TrackerRow);
