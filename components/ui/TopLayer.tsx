import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A centred column over the screen that lets touches through. */
export function TopLayer({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.layer}>{children}</View>;
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignSelf: 'center',
    width: '90%',
    maxWidth: 480,
    pointerEvents: 'box-none',
  },
});
