import {Fragment, useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet, type ScrollView} from 'react-native';
import {space} from '../assets/theme';
import type {ListProps} from './List';
import Scroller from './Scroller';

const ROWS_AT_ONCE = 25;

/**
 * Adds rows as its end comes near. After a fast scroll, react-native-web's
 * `FlatList` can stop adding them, and older alerts would seem not to exist.
 */
const List = <Item,>({
  items,
  keyOf,
  renderRow,
  empty,
  footer,
  onEndReached,
  contentContainerStyle,
  ...rest
}: ListProps<Item>) => {
  const scroller = useRef<ScrollView>(null);
  const end = useRef<HTMLDivElement>(null);
  const [count, setCount] = useState(ROWS_AT_ONCE);
  const hasMore = count < items.length;
  const onNearEnd = useEffectEvent(() =>
    hasMore ? setCount(count + ROWS_AT_ONCE) : onEndReached?.(),
  );

  // A new observer reports at once, so rows keep coming while the end stays near.
  useEffect(() => {
    const observer = new IntersectionObserver(
      reports => reports.at(-1)?.isIntersecting && onNearEnd(),
      {
        root: scroller.current?.getScrollableNode() as unknown as Element,
        rootMargin: '50%',
      },
    );
    observer.observe(end.current!);
    return () => observer.disconnect();
  }, [count, items]);

  return (
    <Scroller
      ref={scroller}
      contentContainerStyle={[styles.rows, contentContainerStyle]}
      {...rest}>
      {items.slice(0, count).map(item => (
        <Fragment key={keyOf(item)}>{renderRow(item)}</Fragment>
      ))}
      {items.length === 0 && empty}
      {!hasMore && footer}
      <div ref={end} style={styles.end} />
    </Scroller>
  );
};

const styles = StyleSheet.create({
  rows: {gap: space.s},
  // Takes back the gap before it.
  end: {marginTop: -space.s},
});

export default List;
