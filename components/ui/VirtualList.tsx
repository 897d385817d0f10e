import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { ListOfCell, VirtualListCell } from './VirtualListCell';

export interface VirtualListProps<Item> extends Pick<FlashListProps<Item>, 'extraData' | 'testID'> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled, so they must keep no state of their own. */
  renderRow: (item: Item, index: number) => ReactElement;
  /** Stays above the rows. */
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  /** Called near the end. Leave it out once there is no more. */
  onLoadMore?: () => void;
  /** Without the card around it. */
  bare?: boolean;
  /** Names the search or filter that gave the items. Another one starts from the top. */
  topic?: string;
  ref?: Ref<FlashListRef<Item>>;
}

// FlashList lays out every item, and draws two more screens of rows. Until the user scrolls, a search needs neither.
const UNSCROLLED_ITEMS = 200;
const UNSCROLLED_DRAW_DISTANCE = 1;
const DRAW_DISTANCE = 250;

/** Draws only the rows in view. It fills its parent, so it belongs in `<Screen scroll={false}>`. */
export function VirtualList<Item>({
  items,
  keyOf,
  renderRow,
  header,
  footer,
  empty,
  onLoadMore,
  bare,
  topic = '',
  ref,
  ...rest
}: VirtualListProps<Item>): ReactElement {
  const scroller = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => scroller.current!, []);
  const [scrolledIn, setScrolledIn] = useState<string>();
  const scrolled = scrolledIn === topic;
  const data = useMemo(() => (scrolled ? items : items.slice(0, UNSCROLLED_ITEMS)), [items, scrolled]);
  useEffect(() => {
    if (scrolledIn !== undefined && !scrolled)
      scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrolledIn, scrolled]);

  const list = (
    <ListOfCell value={scroller}>
      {header}
      <FlashList
        ref={scroller}
        data={data}
        drawDistance={scrolled ? DRAW_DISTANCE : UNSCROLLED_DRAW_DISTANCE}
        onScroll={({ nativeEvent }) => setScrolledIn(nativeEvent.contentOffset.y > 0 ? topic : undefined)}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderRow(item, index)}
        CellRendererComponent={VirtualListCell}
        ListEmptyComponent={empty}
        ListFooterComponent={footer}
        onEndReached={onLoadMore}
        onEndReachedThreshold={1}
        // Left on, the list follows its old first row through a new sort or filter.
        maintainVisibleContentPosition={{ disabled: true }}
        // So that a keyboard can scroll rows that cannot be pressed.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        {...rest}
      />
    </ListOfCell>
  );
  return bare ? (
    <View style={styles.fill}>{list}</View>
  ) : (
    <Card flush style={styles.fill}>
      {list}
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
