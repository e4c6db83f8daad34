import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {pressedLook, TOUCH_TARGET} from '../assets/theme';

type Props = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** Large enough for a thumb, and shows that it was pressed. */
const Tappable = ({style, ...rest}: Props) => (
  <Pressable
    role="button"
    style={({pressed}) => [
      styles.target,
      style,
      pressed && pressedLook,
      rest.disabled && styles.disabled,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  disabled: {opacity: 0.4},
});

export default Tappable;
