import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type Accent } from '@/theme';
import { Text } from './Text';

export function Dot({ accent, size = 8 }: { accent: Accent; size?: number }): ReactElement {
  const backgroundColor = useTheme().accent[accent].mark;
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}

interface Props {
  label: string;
  accent?: Accent;
  testID?: string;
}

export function Badge({ label, accent = 'grey', testID }: Props): ReactElement {
  const backgroundColor = useTheme().accent[accent].tint;
  return (
    // The outer row keeps the pill to its own width in a column.
    <View style={styles.holder}>
      <View style={[styles.badge, { backgroundColor }]} testID={testID}>
        <Dot accent={accent} size={6} />
        <Text variant="caption" tone={accent} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: radius.round,
  },
  label: { fontWeight: '800', flexShrink: 1 },
});
