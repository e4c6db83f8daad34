import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radius, shadow, space} from '../assets/theme';

const Card = ({style, ...rest}: ViewProps) => (
  <View style={[styles.card, style]} {...rest} />
);

const styles = StyleSheet.create({
  card: {
    gap: space.s,
    padding: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadow,
  },
});

export default Card;
