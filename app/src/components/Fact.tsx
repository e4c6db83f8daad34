import {StyleSheet, View} from 'react-native';
import {space} from '../assets/theme';
import AppText from './AppText';

/** A name and its value. Nothing where there is no value. */
const Fact = ({
  label,
  value,
  color,
}: {
  label: string;
  value?: string | false | null;
  color?: string;
}) =>
  value ? (
    <View style={styles.fact}>
      <AppText look="small" style={styles.label}>
        {label}
      </AppText>
      <AppText selectable color={color} style={styles.value}>
        {value}
      </AppText>
    </View>
  ) : null;

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.s,
  },
  label: {minWidth: 80},
  value: {flexGrow: 1, flexShrink: 1, flexBasis: 140},
});

export default Fact;
