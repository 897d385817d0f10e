import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Loading } from './Placeholders';

export interface VirtualListProps<Item> extends Pick<
  FlashListProps<Item>,
  'extraData' | 'refreshing' | 'onRefresh' | 'testID'
> {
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
  loadingMore?: boolean;
  /** Without the card around it. */
  bare?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** Draws only the rows in view. It fills its parent, so it belongs in `<Screen scroll={false}>`. */
export function VirtualList<Item>({
  items,
  keyOf,
  renderRow,
  header,
  footer,
  empty,
  onLoadMore,
  loadingMore,
  bare,
  ...rest
}: VirtualListProps<Item>): ReactElement {
  const list = (
    <>
      {header}
      <FlashList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderRow(item, index)}
        ListEmptyComponent={empty}
        ListFooterComponent={loadingMore ? <Loading compact /> : footer}
        onEndReached={loadingMore ? undefined : onLoadMore}
        onEndReachedThreshold={1}
        // Left on, the list follows its old first row through a new sort or filter.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        {...rest}
      />
    </>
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
