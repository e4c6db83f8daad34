import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../../assets/theme';

/** A row of controls that wraps on a narrow screen or with large text. */
const Wrap = ({style, ...rest}: ViewProps) => (
  <View style={[styles.wrap, style]} {...rest} />
);

const styles = StyleSheet.create({
  wrap: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
});

export default Wrap;
