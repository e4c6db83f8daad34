import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {format} from 'date-fns';
import {Platform, StyleSheet} from 'react-native';
import {colors, radius, shadow, space} from '../../assets/theme';
import AppText from '../AppText';
import Tappable from '../Tappable';

export type DateTimeInputProps = {
  label: string;
  /** Changes that part of `value`, in the device's zone, and keeps the other. */
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
  minimumDate?: Date;
  maximumDate?: Date;
};

const DateTimeInput = ({label, onChange, ...rest}: DateTimeInputProps) => {
  const picker = {
    ...rest,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        accessibilityLabel={label}
        display="compact"
        style={styles.compact}
        {...picker}
      />
    );
  }
  const text = format(
    rest.value,
    rest.mode === 'date' ? 'EEE d MMM yyyy' : 'HH:mm',
  );
  return (
    <Tappable
      aria-label={`${label}: ${text}`}
      style={styles.box}
      onPress={() => DateTimePickerAndroid.open({...picker, is24Hour: true})}>
      <AppText look="strong">{text}</AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  compact: {alignSelf: 'flex-start'},
  box: {
    paddingHorizontal: space.m,
    borderRadius: radius.small,
    backgroundColor: colors.white,
    ...shadow,
  },
});

export default DateTimeInput;
