import {useState, type ReactNode} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {colors, radius, shadow, space} from '../../assets/theme';
import Icon, {type IconName} from '../Icon';

export type InputBoxProps = TextInputProps & {
  icon?: IconName;
  trailing?: ReactNode;
  isWrong?: boolean;
};

const InputBox = ({icon, trailing, isWrong, ...rest}: InputBoxProps) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isWrong && styles.wrong,
        isFocused && styles.focused,
      ]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} />
        </View>
      )}
      <TextInput
        placeholderTextColor={colors.stale}
        aria-invalid={isWrong}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...rest}
      />
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: radius.input,
    backgroundColor: colors.white,
    ...shadow,
  },
  wrong: {borderColor: colors.danger},
  focused: {borderColor: colors.navy},
  icon: {paddingLeft: space.m},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: space.m,
    fontSize: 16,
    color: colors.title,
    // The box shows the focus, in place of a browser's ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

export default InputBox;
