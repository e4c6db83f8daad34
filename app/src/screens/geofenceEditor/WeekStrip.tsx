import {
  MINUTES_PER_DAY,
  weekSpans,
  type WindowTimes,
} from '@child-gps-tracker/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {colors, space} from '../../assets/theme';
import AppText from '../../components/AppText';
import {WEEKDAYS, weekdayText, windowText} from '../../wording/schedule';

/** The week, midnight to midnight a day. An overnight window runs on into the next. */
const WeekStrip = ({windows}: {windows: WindowTimes[]}) => {
  const {t} = useTranslation();
  const spans = windows.flatMap(weekSpans);
  return (
    <View
      role="img"
      aria-label={t('schedule.week', {
        summary: windows.map(windowText).join('; '),
      })}
      style={styles.week}>
      {WEEKDAYS.map(day => (
        <View key={day} style={styles.day}>
          <View style={styles.bar}>
            <Svg
              width="100%"
              height="100%"
              viewBox={`${(day - 1) * MINUTES_PER_DAY} 0 ${MINUTES_PER_DAY} 1`}
              preserveAspectRatio="none">
              {spans.map(({from, until}, i) => (
                <Rect
                  key={i}
                  x={from}
                  width={until - from}
                  height={1}
                  fill={colors.navy}
                />
              ))}
            </Svg>
          </View>
          <AppText look="small" centred maxFontSizeMultiplier={1.4}>
            {weekdayText(day, 'EEEEEE')}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  week: {flexDirection: 'row', gap: space.xs},
  day: {flex: 1, gap: 2},
  bar: {
    height: 12,
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: colors.bar,
  },
});

export default WeekStrip;
