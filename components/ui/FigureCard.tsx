import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme, type Accent } from '@/theme';
import { BigFigure } from './BigFigure';
import { Card } from './Card';
import { Column } from './Flex';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text, type Tone } from './Text';

interface Props {
  icon: IconName;
  accent?: Accent;
  /** A bar holds its place while it is undefined. */
  value: string | undefined;
  label: string;
  tone?: Tone;
  onPress?: () => void;
  /** Goes on the value. */
  testID?: string;
}

/** Lay these out in `<Grid min={150}>`. */
export function FigureCard({
  icon,
  accent = 'blue',
  value,
  label,
  tone,
  onPress,
  testID,
}: Props): ReactElement {
  const backgroundColor = useTheme().accent[accent].mark;
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={[styles.disc, { backgroundColor }]} />
      <IconTile icon={icon} accent={accent} />
      <Column gap="none">
        <BigFigure tone={tone} testID={testID}>
          {value}
        </BigFigure>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      </Column>
      <View style={[styles.rule, { backgroundColor }]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', gap: space.sm },
  disc: {
    position: 'absolute',
    top: -46,
    right: -38,
    width: 92,
    height: 92,
    borderRadius: radius.round,
    opacity: 0.08,
  },
  rule: { position: 'absolute', bottom: 0, left: space.lg, right: space.lg, height: 2 },
});
