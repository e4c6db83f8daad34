import type {ReactElement} from 'react';
import {FlatList, StyleSheet, View, type ScrollViewProps} from 'react-native';
import {space} from '../assets/theme';
import {contentMargins} from './Scroller';
import {usePullToRefresh} from './usePullToRefresh';

export type ListProps<Item> = Pick<
  ScrollViewProps,
  'style' | 'contentContainerStyle'
> & {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  empty?: ReactElement;
  footer?: ReactElement | null;
  onPull: () => Promise<unknown>;
  onEndReached?: () => void;
};

// Rows out of sight are placed by their measured heights. A `gap` is not part
// of those, and would leave the list stuck short of its last rows.
const Separator = () => <View style={styles.separator} />;

/** Rows of cards, as many as there may be. */
const List = <Item,>({
  items,
  keyOf,
  renderRow,
  empty,
  footer,
  onPull,
  contentContainerStyle,
  ...rest
}: ListProps<Item>) => (
  <FlatList
    data={items}
    keyExtractor={keyOf}
    renderItem={({item}) => renderRow(item)}
    initialNumToRender={14}
    ItemSeparatorComponent={Separator}
    ListEmptyComponent={empty}
    ListFooterComponent={footer}
    ListFooterComponentStyle={footer ? styles.footer : undefined}
    refreshControl={usePullToRefresh(onPull)}
    contentContainerStyle={[contentMargins, contentContainerStyle]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  separator: {height: space.s},
  footer: {marginTop: space.s},
});

export default List;
