import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space, useLayout } from '@/theme';

/** Payment's and the receipt's outside: content that scrolls, above a main button that stays in view. */
export function StepColumn({ action, children }: { action: ReactNode; children: ReactNode }): ReactElement {
  const { wide } = useLayout();
  return (
    <View style={styles.column}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.scroller, wide && styles.snug]}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: 560, alignSelf: 'center', gap: space.sm },
  // Room for the cards' shadows.
  scroller: { marginHorizontal: -space.lg },
  snug: { flexGrow: 0 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
