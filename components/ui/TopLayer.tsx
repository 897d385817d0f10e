import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';

/** A column over the screen that lets touches through, centred in what lies to the right of `left`. */
export function TopLayer({ left, children }: { left: number; children: ReactNode }): ReactElement {
  return (
    <View style={[styles.layer, { left }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  column: { flex: 1, width: '100%', maxWidth: 480, pointerEvents: 'box-none' },
});
