import {StyleSheet, View} from 'react-native';
import AppText from '../AppText';
import DateTimeInput, {type DateTimeInputProps} from './DateTimeInput';

/** Shares a row with others of its kind, and wraps where they do not fit. */
const DateTimeField = (props: DateTimeInputProps) => (
  <View style={[styles.field, props.mode === 'date' && styles.wide]}>
    <AppText look="small">{props.label}</AppText>
    <DateTimeInput {...props} />
  </View>
);

const styles = StyleSheet.create({
  field: {flexGrow: 1, flexBasis: 120, gap: 2},
  wide: {flexBasis: 160},
});

export default DateTimeField;
