import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout, useTheme } from '@/theme';
import { Text } from './Text';

/** A keyboard shortcut, shown only on wide screens. It binds nothing. */
export function KeyHint({ keys, color }: { keys: string; color?: string }): ReactElement | null {
  const theme = useTheme();
  const shade = color ?? theme.color.muted;
  if (!useLayout().wide) return null;
  return (
    <Text aria-hidden variant="tiny" style={[styles.key, { color: shade, borderColor: shade }]}>
      {keys}
    </Text>
  );
}

const styles = StyleSheet.create({
  key: { borderWidth: 1, borderRadius: 6, paddingHorizontal: 5, paddingVertical: 1, flexShrink: 0 },
});
