import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/theme';
import AppText from '../AppText';
import InputBox, {type InputBoxProps} from './InputBox';
import Problem from './Problem';

export type TextFieldProps = InputBoxProps & {
  label: string;
  hint?: string;
  problem?: string;
};

const TextField = ({label, hint, problem, ...rest}: TextFieldProps) => (
  <View style={styles.field}>
    <AppText look="label">{label}</AppText>
    <InputBox aria-label={label} isWrong={Boolean(problem)} {...rest} />
    <Problem text={problem} />
    {hint && !problem ? <AppText look="small">{hint}</AppText> : null}
  </View>
);

const styles = StyleSheet.create({
  field: {gap: space.xs},
});

export default TextField;
