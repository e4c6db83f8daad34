import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radius, shadow, space} from '../../assets/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Tappable from '../Tappable';

type Props = {
  label: string;
  /** Read out in place of a label that is cut short. */
  fullLabel?: string;
  isChosen: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  hasTick?: boolean;
  style?: StyleProp<ViewStyle>;
};

const Chip = ({
  label,
  fullLabel,
  isChosen,
  role = 'checkbox',
  hasTick,
  style,
  onPress,
}: Props) => (
  <Tappable
    role={role}
    aria-checked={isChosen}
    aria-label={fullLabel}
    style={[styles.chip, isChosen && styles.chosen, style]}
    onPress={onPress}>
    {hasTick && isChosen && (
      <Icon name="check" size={18} color={colors.title} />
    )}
    <AppText
      look="label"
      centred
      color={colors.title}
      style={[styles.label, isChosen ? styles.bold : styles.regular]}>
      {label}
    </AppText>
  </Tappable>
);

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.small,
    backgroundColor: colors.white,
    ...shadow,
  },
  chosen: {backgroundColor: colors.amber},
  label: {flexShrink: 1},
  bold: {fontWeight: 'bold'},
  regular: {fontWeight: 'normal'},
});

export default Chip;
