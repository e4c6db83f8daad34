import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Button as PaperButton} from 'react-native-paper';
import {colors, radius, space} from '../assets/theme';
import Icon, {type IconName} from './Icon';

const LOOKS = {
  main: {mode: 'contained', buttonColor: colors.navy, textColor: colors.white},
  danger: {
    mode: 'contained',
    buttonColor: colors.danger,
    textColor: colors.white,
  },
  outlined: {mode: 'outlined', textColor: colors.navy},
  plain: {mode: 'text', textColor: colors.navy},
  onRed: {
    mode: 'contained',
    buttonColor: colors.white,
    textColor: colors.danger,
  },
  outlinedOnRed: {
    mode: 'outlined',
    textColor: colors.white,
    theme: {colors: {outline: colors.white}},
  },
} as const;

type Props = {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** Shows a spinner, and takes no second press. */
  busy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const iconNamed = (name: IconName) => (props: {color: string}) => (
  <Icon name={name} size={20} color={props.color} />
);

const Button = ({
  label,
  look = 'main',
  icon,
  busy,
  onPress,
  style,
  ...rest
}: Props) => (
  <PaperButton
    {...LOOKS[look]}
    icon={icon && iconNamed(icon)}
    loading={busy}
    onPress={() => busy || onPress()}
    style={[styles.button, style]}
    contentStyle={styles.content}
    labelStyle={[styles.label, icon && styles.besideIcon]}
    maxFontSizeMultiplier={1.6}
    {...rest}>
    {label}
  </PaperButton>
);

const styles = StyleSheet.create({
  button: {borderRadius: radius.card},
  content: {minHeight: 48},
  label: {
    flexShrink: 1,
    marginHorizontal: space.m,
    fontSize: 16,
    fontWeight: 'bold',
    lineHeight: undefined,
  },
  besideIcon: {marginLeft: space.xl},
});

export default Button;
