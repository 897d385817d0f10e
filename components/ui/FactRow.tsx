import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TARGET, useTheme, type Accent } from '@/theme';
import { Dot } from './Badge';
import { Icon } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string;
  hint?: string;
  /** Bold, for a total. */
  strong?: boolean;
  tone?: Tone;
  /** A legend dot before the label. */
  dot?: Accent;
  /** Opens the records behind the figure. */
  onPress?: () => void;
  /** Goes on the value. */
  testID?: string;
}

/** A label and its amount on one line. Stack them in `<Column gap="none">`. */
export function FactRow({ label, value, hint, strong, tone, dot, onPress, testID }: Props): ReactElement {
  const { color } = useTheme();
  const variant = strong ? 'strong' : 'body';
  const content = (
    <>
      {dot && <Dot accent={dot} size={9} />}
      <View style={styles.words}>
        <View style={styles.labelLine}>
          <Text variant={variant} tone={tone} style={styles.label}>
            {label}
          </Text>
          {onPress && <Icon name="chevron-forward" size={14} color={color.muted} />}
        </View>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <Text variant={variant} tone={tone} align="right" numeric style={styles.value} testID={testID}>
        {value}
      </Text>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.row, styles.target]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 5 },
  target: { minHeight: TARGET },
  words: { flex: 1 },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flexShrink: 1 },
  value: { maxWidth: '65%' },
});
