import {
  isOvernight,
  MINUTES_PER_DAY,
  minutesInto,
  type WindowTimes,
} from '@child-gps-tracker/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../assets/theme';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/forms/Chip';
import MinuteField from '../../components/forms/MinuteField';
import Problem from '../../components/forms/Problem';
import ToggleField from '../../components/forms/ToggleField';
import Wrap from '../../components/forms/Wrap';
import IconButton from '../../components/IconButton';
import {WEEKDAYS, weekdayText, windowText} from '../../wording/schedule';
import {PRESETS} from './draft';

const PRESET_NAMES = Object.keys(PRESETS) as (keyof typeof PRESETS)[];
/** Where seven thumb-sized chips do not fit in a row, it breaks before the weekend. */
const DAY_GROUPS = [WEEKDAYS.slice(0, 5), WEEKDAYS.slice(5)];
const USUAL_GRACE_MINUTES = 30;

type Props = {
  number: number;
  window: WindowTimes;
  childName: string;
  problemOf: (field: keyof WindowTimes, label: string) => string | undefined;
  onChange: (window: WindowTimes) => void;
  /** Left out for the only window. */
  onRemove?: () => void;
};

const firstExpectedBy = (window: WindowTimes) =>
  (window.startMinute +
    Math.min(USUAL_GRACE_MINUTES, minutesInto(window, window.endMinute))) %
  MINUTES_PER_DAY;

const WindowCard = ({
  number,
  window,
  childName,
  problemOf,
  onChange,
  onRemove,
}: Props) => {
  const {t} = useTranslation();
  const {weekdays, startMinute, endMinute, expectedByMinute} = window;
  const change = (part: Partial<WindowTimes>) => onChange({...window, ...part});
  const flip = (day: number) =>
    change({
      weekdays: WEEKDAYS.filter(
        each => weekdays.includes(each) !== (each === day),
      ),
    });

  return (
    <Card
      role="group"
      aria-label={t('schedule.window', {number})}
      style={styles.card}>
      <View style={styles.heading}>
        <AppText look="strong" style={styles.summary}>
          {windowText(window)}
        </AppText>
        {onRemove && (
          <IconButton
            icon="close"
            color={colors.muted}
            label={t('schedule.removeWindow', {number})}
            onPress={onRemove}
          />
        )}
      </View>
      <Wrap style={styles.chips}>
        {PRESET_NAMES.map(name => (
          <Chip
            key={name}
            role="radio"
            label={t(`schedule.presets.${name}`)}
            isChosen={
              JSON.stringify(PRESETS[name]) ===
              JSON.stringify({weekdays, startMinute, endMinute})
            }
            style={styles.preset}
            onPress={() => change(PRESETS[name])}
          />
        ))}
      </Wrap>
      <Wrap style={styles.chips}>
        {DAY_GROUPS.map(days => (
          <View key={days[0]} style={[styles.days, {flexGrow: days.length}]}>
            {days.map(day => (
              <Chip
                key={day}
                label={weekdayText(day, 'EEEEEE')}
                fullLabel={weekdayText(day, 'EEEE')}
                isChosen={weekdays.includes(day)}
                onPress={() => flip(day)}
              />
            ))}
          </View>
        ))}
      </Wrap>
      <Problem text={problemOf('weekdays', t('schedule.days'))} />
      <Wrap>
        <MinuteField
          label={t('time.from')}
          minute={startMinute}
          onChange={minute => change({startMinute: minute})}
        />
        <MinuteField
          label={t('time.to')}
          minute={endMinute}
          onChange={minute => change({endMinute: minute})}
        />
      </Wrap>
      <Problem text={problemOf('endMinute', t('schedule.endTime'))} />
      {isOvernight(window) && (
        <AppText look="label" color={colors.navy}>
          {t('schedule.overnight')}
        </AppText>
      )}
      <ToggleField
        label={t('schedule.expected')}
        hint={t('schedule.expectedHint', {name: childName})}
        value={expectedByMinute !== null}
        onChange={isOn =>
          change({expectedByMinute: isOn ? firstExpectedBy(window) : null})
        }
      />
      {expectedByMinute !== null && (
        <Wrap>
          <MinuteField
            label={t('schedule.expectedTime')}
            minute={expectedByMinute}
            onChange={minute => change({expectedByMinute: minute})}
          />
        </Wrap>
      )}
      <Problem
        text={problemOf('expectedByMinute', t('schedule.expectedTime'))}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingHorizontal: space.s + 2},
  heading: {flexDirection: 'row', alignItems: 'center'},
  summary: {flex: 1},
  chips: {gap: space.xs},
  days: {flexDirection: 'row', gap: space.xs},
  preset: {flexBasis: '40%'},
});

export default WindowCard;
