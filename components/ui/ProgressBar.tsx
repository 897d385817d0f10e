import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type Accent } from '@/theme';

interface Props {
  label: string;
  value: number;
  max: number;
  accent?: Accent;
}

export function ProgressBar({ label, value, max, accent = 'blue' }: Props): ReactElement {
  const theme = useTheme();
  const percent = max > 0 ? Math.round(Math.min(1, Math.max(0, value / max)) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: theme.color.hairline }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: theme.accent[accent].mark }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 7, borderRadius: radius.round } });
