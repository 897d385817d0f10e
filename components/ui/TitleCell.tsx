import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type Tone } from './Text';

interface Props {
  title: string;
  subtitle?: string | null;
  subtitleTone?: Tone;
}

/** A record's name in a table, with a smaller line under it. */
export function TitleCell({ title, subtitle, subtitleTone = 'muted' }: Props): ReactElement {
  return (
    <View style={styles.cell}>
      <Text variant="strong" numberOfLines={2}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" tone={subtitleTone} numberOfLines={2}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ cell: { flexShrink: 1 } });
