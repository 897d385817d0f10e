import type { ReactElement, ReactNode } from 'react';
import type { Accent } from '@/theme';
import { Column, Row } from './Flex';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  title: string;
  hint?: string;
  icon?: IconName;
  accent?: Accent;
  /** A badge or a small button at the far end. */
  trailing?: ReactNode;
}

export function SectionTitle({ title, hint, icon, accent, trailing }: Props): ReactElement {
  return (
    <Row gap="md">
      {icon && <IconTile icon={icon} accent={accent} />}
      <Column gap="none" grow>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}
