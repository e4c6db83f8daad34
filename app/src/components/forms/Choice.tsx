import {Picker} from '@react-native-picker/picker';
import {Platform, StyleSheet, View} from 'react-native';
import {colors, radius, shadow, space, TOUCH_TARGET} from '../../assets/theme';
import AppText from '../AppText';

type Props<Value> = {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
};

const Choice = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) => (
  <View style={styles.field}>
    <AppText look="label">{label}</AppText>
    <View style={styles.box}>
      <Picker
        accessibilityLabel={label}
        selectedValue={value}
        onValueChange={chosen => chosen === value || onChange(chosen)}
        style={[styles.picker, Platform.OS === 'web' && styles.inBrowser]}
        itemStyle={styles.wheel}>
        {options.map(option => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </View>
  </View>
);

const styles = StyleSheet.create({
  field: {gap: space.xs},
  box: {
    paddingHorizontal: space.s,
    borderRadius: radius.input,
    backgroundColor: colors.white,
    ...shadow,
  },
  picker: {color: colors.title},
  inBrowser: {
    minHeight: TOUCH_TARGET,
    borderWidth: 0,
    fontSize: 16,
    backgroundColor: colors.white,
  },
  wheel: {height: 120, fontSize: 16},
});

export default Choice;
