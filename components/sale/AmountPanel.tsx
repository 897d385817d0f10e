import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Minor } from '@/domain/money';
import { useFormat } from '@/hooks/useFormat';
import { radius, space, useTheme, type Accent } from '@/theme';

interface Props {
  label: string;
  amount: Minor;
  accent: Accent;
  testID: string;
}

/** The change, or what is left to pay, large enough to read from across the counter. */
export function AmountPanel({ label, amount, accent, testID }: Props): ReactElement {
  const backgroundColor = useTheme().accent[accent].tint;
  return (
    <View role="status" style={[styles.panel, { backgroundColor }]}>
      <Text variant="heading" tone={accent}>
        {label}
      </Text>
      <Text variant="display" tone={accent} numeric testID={testID}>
        {useFormat().money(amount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.lg,
    borderRadius: radius.card,
  },
});
