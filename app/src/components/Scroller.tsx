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
    contentContainerStyle={[styles.content, contentContainerStyle]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.m,
    paddingHorizontal: space.l,
    paddingTop: space.xs,
    paddingBottom: space.l,
  },
});

/** The same spacing, for a `FlatList`. */
export const listContent = styles.content;

export default Scroller;
