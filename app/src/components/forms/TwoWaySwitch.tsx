import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../assets/theme';
import AppText from '../AppText';
import Tappable from '../Tappable';

type Props<Value> = {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
};

const TwoWaySwitch = <Value,>({options, value, onChange}: Props<Value>) => (
  <View role="radiogroup" style={styles.track}>
    {options.map(option => (
      <Tappable
        key={option.label}
        role="radio"
        aria-checked={option.value === value}
        style={[styles.half, option.value === value && styles.chosen]}
        onPress={() => onChange(option.value)}>
        <AppText
          look="label"
          centred
          color={option.value === value ? colors.white : colors.text}>
          {option.label}
        </AppText>
      </Tappable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.small,
    backgroundColor: colors.track,
  },
  half: {flex: 1, paddingHorizontal: space.xs, borderRadius: radius.small},
  chosen: {backgroundColor: colors.navy},
});

export default TwoWaySwitch;
