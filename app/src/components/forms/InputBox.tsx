import type {ReactNode} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {colors, radius, shadow, space} from '../../assets/theme';
import Icon, {type IconName} from '../Icon';

export type InputBoxProps = TextInputProps & {
  icon?: IconName;
  trailing?: ReactNode;
  isWrong?: boolean;
};

const InputBox = ({icon, trailing, isWrong, ...rest}: InputBoxProps) => (
  <View style={[styles.box, isWrong && styles.wrong]}>
    {icon && (
      <View style={styles.icon}>
        <Icon name={icon} />
      </View>
    )}
    <TextInput
      placeholderTextColor={colors.stale}
      aria-invalid={isWrong}
      style={styles.input}
      {...rest}
    />
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colors.white,
    borderRadius: radius.input,
    backgroundColor: colors.white,
    ...shadow,
  },
  wrong: {borderColor: colors.danger},
  icon: {paddingLeft: space.m},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: space.m,
    borderRadius: radius.input,
    fontSize: 16,
    color: colors.title,
    outlineColor: colors.navy,
  },
});

export default InputBox;
