import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { space, useTheme, type Accent } from '@/theme';

interface Props {
  icon: IconName;
  accent: Accent;
  label: string;
  /** Makes it the larger tile, with a chevron. */
  hint?: string;
  onPress: () => void;
  testID?: string;
}

export function MenuTile({ icon, accent, label, hint, onPress, testID }: Props): ReactElement {
  const { color } = useTheme();
  return (
    <Card onPress={onPress} style={[styles.tile, !hint && styles.small]} testID={testID}>
      <IconTile icon={icon} accent={accent} size={hint ? 50 : 40} />
      <Column gap="none" grow>
        {/* A zero-width space lets "Income/Expense" wrap at its slash. */}
        <Text variant={hint ? 'heading' : 'label'}>{hint ? label : label.replace('/', '/\u200b')}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      {hint ? <Icon name="chevron-forward" size={17} color={color.muted} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center' },
  small: { minHeight: 68, padding: space.md, gap: space.sm },
});
