import Slider from '@react-native-community/slider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space, TOUCH_TARGET} from '../../assets/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';

type Props = {
  label: string;
  /** The values that can be chosen, rising. They need not be evenly spaced. */
  steps: readonly number[];
  /** May lie between two steps, and stays there until it is moved. */
  value: number;
  valueText: string;
  /** Left out where the value is only shown. */
  onChange?: (value: number) => void;
};

export const stepsFrom = (first: number, last: number, step = 1) =>
  Array.from(
    {length: Math.floor((last - first) / step) + 1},
    (_, i) => first + i * step,
  );

const SliderField = ({label, steps, value, valueText, onChange}: Props) => {
  const {t} = useTranslation();
  const below = steps.filter(step => step < value).length;
  const lower = steps[below - 1];
  const higher = steps.find(step => step > value);
  // Counted from 1, because the slider takes a value of 0 for no value.
  const notch = Math.min(below + 1, steps.length);
  const choose = (step?: number) => step !== undefined && onChange?.(step);
  return (
    <View>
      <View style={styles.heading}>
        <AppText look="strong">{label}</AppText>
        <AppText look="title" color={colors.navy}>
          {valueText}
        </AppText>
      </View>
      {onChange && (
        <View style={styles.controls}>
          <IconButton
            icon="minus-circle"
            size={28}
            label={t('common.decrease', {label})}
            disabled={lower === undefined}
            onPress={() => choose(lower)}
          />
          <Slider
            aria-label={label}
            aria-valuemin={1}
            aria-valuemax={steps.length}
            aria-valuenow={notch}
            aria-valuetext={valueText}
            style={styles.slider}
            minimumValue={1}
            maximumValue={steps.length}
            step={1}
            value={notch}
            tapToSeek
            onValueChange={chosen =>
              Math.round(chosen) === notch ||
              choose(steps[Math.round(chosen) - 1])
            }
            minimumTrackTintColor={colors.amber}
            maximumTrackTintColor={colors.bar}
            thumbTintColor={colors.amber}
          />
          <IconButton
            icon="plus-circle"
            size={28}
            label={t('common.increase', {label})}
            disabled={higher === undefined}
            onPress={() => choose(higher)}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -space.s,
  },
  slider: {flex: 1, height: TOUCH_TARGET},
});

export default SliderField;
