import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type Accent } from '@/theme';

/** Parts of a whole. It is decoration: put a FactRow with a `dot` for each part under it. */
export function ShareBar({ parts }: { parts: readonly { value: number; accent: Accent }[] }): ReactElement {
  const theme = useTheme();
  const shown = parts.filter(({ value }) => value > 0);
  return (
    <View aria-hidden style={[styles.bar, shown.length === 0 && { backgroundColor: theme.color.inset }]}>
      {shown.map(({ value, accent }, index) => (
        <View
          key={index}
          style={[styles.part, { flexGrow: value, backgroundColor: theme.accent[accent].mark }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, flexDirection: 'row', gap: 3, borderRadius: radius.round },
  part: { flexBasis: 6, borderRadius: radius.round },
});
