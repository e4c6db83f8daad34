import type {Ref} from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
} from 'react-native';
import {space} from '../assets/theme';
import {usePullToRefresh} from './usePullToRefresh';

type Props = ScrollViewProps & {
  onPull?: () => Promise<unknown>;
  ref?: Ref<ScrollView>;
};

const Scroller = ({onPull, contentContainerStyle, ...rest}: Props) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    // So that a keyboard can scroll it even when it holds no control.
    tabIndex={Platform.OS === 'web' ? 0 : undefined}
    refreshControl={usePullToRefresh(onPull)}
    contentContainerStyle={[
      styles.margins,
      styles.spaced,
      contentContainerStyle,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  spaced: {gap: space.m},
  margins: {
    flexGrow: 1,
    paddingHorizontal: space.l,
    paddingTop: space.xs,
    paddingBottom: space.l,
  },
});

/** The same margins, for what takes a scroller's place. */
export const contentMargins = styles.margins;

export default Scroller;
