import {StyleSheet} from 'react-native';
import {colors, shadow, TOUCH_TARGET} from '../assets/theme';
import Icon, {type IconName} from './Icon';
import Tappable from './Tappable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  size?: number;
  disabled?: boolean;
  /** On a white disc, to stand out from a map. */
  raised?: boolean;
};

const IconButton = ({icon, label, color, size, raised, ...rest}: Props) => (
  <Tappable
    aria-label={label}
    style={[styles.button, raised && styles.raised]}
    {...rest}>
    <Icon name={icon} color={color} size={size} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: {alignItems: 'center'},
  raised: {
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.white,
    ...shadow,
  },
});

export default IconButton;
