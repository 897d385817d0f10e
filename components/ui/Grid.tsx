import { Children, createContext, isValidElement, useState, type ReactElement, type ReactNode } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { space } from '@/theme';

/** Lets a card know that it should fill its cell's height. */
export const InGridCell = createContext(false);

interface Props {
  /** The narrowest that a cell may be. */
  min: number;
  maxColumns?: number;
  /** Keeps empty columns, so that a few cells are no wider than many. */
  keepColumns?: boolean;
  gap?: number;
  children: ReactNode;
}

/** As many equal columns as fit. Cells of one row are equally tall. */
export function Grid({
  min,
  maxColumns = Infinity,
  keepColumns,
  gap = space.md,
  children,
}: Props): ReactElement {
  const [width, setWidth] = useState(() => Dimensions.get('window').width - 2 * space.lg);
  const cells = Children.toArray(children).filter(isValidElement);
  const fitting = Math.floor((width + gap) / (min + gap));
  const columns = Math.max(1, Math.min(fitting, maxColumns, keepColumns ? Infinity : cells.length));
  const cell = { width: `${Math.floor(100_000 / columns) / 1000}%`, padding: gap / 2 } as const;
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={[styles.grid, { margin: -gap / 2 }]}>
        {cells.map((child) => (
          <View key={child.key} style={cell}>
            <InGridCell value>{child}</InGridCell>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
