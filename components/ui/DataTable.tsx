import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useStrings } from '@/hooks/useStrings';
import { kitStrings } from '@/locales/kit';
import { makeStyles, space, TARGET, useLayout, useTheme } from '@/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';
import { VirtualList, type VirtualListProps } from './VirtualList';

export interface TableColumn<Item> {
  key: string;
  title: string;
  /** Text, or something that is not a control, such as a badge. */
  cell: (item: Item) => ReactNode;
  /** Its share of the width. The default is 1. */
  flex?: number;
  /** A fixed width, instead of a share. */
  width?: number;
  /** Right-aligned digits. */
  numeric?: boolean;
  strong?: boolean;
  tone?: (item: Item) => Tone | undefined;
  sortable?: boolean;
}

export interface TableSort {
  key: string;
  descending: boolean;
}

interface Props<Item> extends Omit<VirtualListProps<Item>, 'renderRow' | 'header'> {
  columns: readonly TableColumn<Item>[];
  /** The same record as a list row, where there is no room for columns. */
  phoneRow: (item: Item) => Omit<ListRowProps, 'onPress'>;
  onPressRow?: (item: Item) => void;
  /** The table shows the order; the caller sorts the items. */
  sort?: TableSort;
  onSort?: (sort: TableSort) => void;
  /** Draws every row in place, for a short table on a scrolling page. */
  inline?: boolean;
}

const cellLayouts = new Map<string, ViewStyle>();

/** Each is registered once, as the web would otherwise convert it to CSS again for every cell. */
function cellLayout({
  width,
  flex = 1,
  numeric,
}: Pick<TableColumn<never>, 'width' | 'flex' | 'numeric'>): ViewStyle {
  const key = `${width} ${flex} ${numeric}`;
  if (!cellLayouts.has(key)) {
    const cell: ViewStyle = {
      ...(width ? { width } : { flex }),
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      justifyContent: numeric ? 'flex-end' : 'flex-start',
    };
    cellLayouts.set(key, StyleSheet.create({ cell }).cell);
  }
  return cellLayouts.get(key)!;
}

export function DataTable<Item>({
  columns,
  phoneRow,
  onPressRow,
  sort,
  onSort,
  inline,
  ...list
}: Props<Item>): ReactElement {
  const { wide } = useLayout();
  const header = wide && list.items.length > 0 ? <TableHeader {...{ columns, sort, onSort }} /> : undefined;
  const renderRow = (item: Item) => {
    const onPress = onPressRow && (() => onPressRow(item));
    const row = phoneRow(item);
    return wide ? (
      <TableRow {...{ item, columns, onPress }} testID={row.testID} />
    ) : (
      <ListRow {...row} onPress={onPress} />
    );
  };
  if (!inline) return <VirtualList {...list} header={header} renderRow={renderRow} />;
  const Frame = list.bare ? View : Card;
  return (
    <Frame {...(!list.bare && { flush: true })} testID={list.testID}>
      {header}
      {list.items.length === 0 && list.empty}
      {list.items.map((item) => (
        <View key={list.keyOf(item)}>{renderRow(item)}</View>
      ))}
      {list.footer}
    </Frame>
  );
}

function TableHeader<Item>({
  columns,
  sort,
  onSort,
}: Pick<Props<Item>, 'columns' | 'sort' | 'onSort'>): ReactElement {
  const t = useStrings(kitStrings);
  const styles = useStyles();
  const { color } = useTheme();
  return (
    <View style={[styles.line, styles.header]}>
      {columns.map((column) => {
        const current = sort?.key === column.key ? sort : undefined;
        const title = (
          <Text
            variant="label"
            tone={current ? 'blue' : 'muted'}
            align={column.numeric ? 'right' : undefined}
            style={styles.text}
          >
            {column.title}
          </Text>
        );
        if (!column.sortable || !onSort)
          return (
            <View key={column.key} style={cellLayout(column)}>
              {title}
            </View>
          );
        const order = current?.descending ? 'sortedDown' : 'sortedUp';
        return (
          <Touchable
            key={column.key}
            aria-label={t(current ? order : 'sortBy', { column: column.title })}
            onPress={() => onSort({ key: column.key, descending: current ? !current.descending : false })}
            style={[cellLayout(column), styles.sorter]}
          >
            {title}
            <Icon
              name={current ? (current.descending ? 'arrow-down' : 'arrow-up') : 'swap-vertical'}
              size={13}
              color={current ? color.brand : color.outline}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

interface RowProps<Item> {
  item: Item;
  columns: readonly TableColumn<Item>[];
  onPress?: () => void;
  testID?: string;
}

function TableRow<Item>({ item, columns, onPress, testID }: RowProps<Item>): ReactElement {
  const styles = useStyles();
  const cells = columns.map((column) => {
    const content = column.cell(item);
    const { numeric } = column;
    return (
      <View key={column.key} style={cellLayout(column)}>
        {typeof content === 'string' || typeof content === 'number' ? (
          <Text
            variant={column.strong ? 'strong' : 'body'}
            tone={column.tone?.(item)}
            numeric={numeric}
            numberOfLines={numeric ? undefined : 2}
            style={!numeric && styles.text}
          >
            {content}
          </Text>
        ) : (
          content
        )}
      </View>
    );
  });
  if (!onPress)
    return (
      <View style={[styles.line, styles.row]} testID={testID}>
        {cells}
      </View>
    );
  return (
    <Touchable
      onPress={onPress}
      style={[styles.line, styles.row]}
      hoverStyle={styles.hovered}
      testID={testID}
    >
      {cells}
    </Touchable>
  );
}

const useStyles = makeStyles(({ color }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: color.hairline,
  },
  header: { minHeight: TARGET, backgroundColor: color.inset },
  sorter: { minHeight: TARGET },
  row: { minHeight: 52, paddingVertical: 6 },
  text: { flexShrink: 1 },
  hovered: { backgroundColor: color.inset },
}));
