import type {PropsWithChildren} from 'react';
import {Platform, Pressable, StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {colors, space, TOUCH_TARGET} from '../../assets/theme';

type Props = PropsWithChildren<{
  label: string;
  value: boolean;
  /** Left out where the switch is only shown. */
  onChange?: (value: boolean) => void;
}>;

const TRACK = {false: colors.stale, true: colors.navy};
// Browsers colour the thumb through a prop of their own, and let the switch be sized.
const ON_WEB = Platform.OS === 'web' && {
  activeThumbColor: colors.white,
  style: {width: 48, height: 24},
};

/** A switch, with its children beside it. A tap anywhere on the two flips it. */
const Toggle = ({label, value, onChange, children}: Props) => (
  <View style={styles.row}>
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={!onChange}
      style={StyleSheet.absoluteFill}
      onPress={() => onChange?.(!value)}
    />
    {children && <View style={styles.beside}>{children}</View>}
    <Switch
      aria-label={label}
      value={value}
      disabled={!onChange}
      onValueChange={onChange}
      trackColor={TRACK}
      thumbColor={colors.white}
      {...ON_WEB}
    />
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 2,
  },
  beside: {flex: 1, gap: 2, pointerEvents: 'none'},
});

export default Toggle;
