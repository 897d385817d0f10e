import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { AuditEntry } from '@/domain/contract/audit';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { useWhen } from '@/hooks/useWhen';
import { auditStrings } from '@/locales/audit';
import { commonStrings } from '@/locales/common';
import { makeStyles, space } from '@/theme';
import { wordChange } from './word-change';

const ICONS = {
  product: 'cube-outline',
  category: 'albums-outline',
  customer: 'people-outline',
  staff: 'id-card-outline',
  store: 'storefront-outline',
  settings: 'settings-outline',
  refusedItem: 'alert-circle-outline',
} as const;
const ACCENTS = {
  create: 'green',
  update: 'blue',
  archive: 'amber',
  restore: 'green',
  delete: 'red',
  invite: 'violet',
  password: 'violet',
} as const;

export function AuditRow({ entry }: { entry: AuditEntry }): ReactElement {
  const t = useStrings(auditStrings);
  const none = useStrings(commonStrings)('none');
  const styles = useStyles();
  const format = useFormat();
  const when = useWhen();
  const changes = entry.changes
    .map((change) => wordChange(change, format))
    .filter(({ from, to }) => from ?? to);
  const initial = changes.filter(({ to }) => to !== entry.label).map(({ field, to }) => `${field}: ${to}`);
  return (
    <Row gap="md" align="flex-start" style={styles.row} testID="audit-entry">
      <IconTile icon={ICONS[entry.entity]} accent={ACCENTS[entry.action]} />
      <Column gap="xs" grow>
        <Row align="flex-start">
          <Column grow>
            <Text variant="strong">{entry.label}</Text>
          </Column>
          <Badge accent={ACCENTS[entry.action]} label={t(`action.${entry.action}`)} />
        </Row>
        <Text variant="caption" tone="muted">
          {[t(`entity.${entry.entity}`), entry.userName, when(entry.at)].join(' · ')}
        </Text>
        {entry.action === 'create'
          ? initial.length > 0 && <Text variant="caption">{initial.join(' · ')}</Text>
          : changes.map(({ field, from = none, to = none }) => (
              <Text key={field} variant="label">
                {field}:{' '}
                <Text variant="label" tone="red">
                  {from}
                </Text>{' '}
                →{' '}
                <Text variant="label" tone="green">
                  {to}
                </Text>
              </Text>
            ))}
      </Column>
    </Row>
  );
}

const useStyles = makeStyles(({ color }) => ({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: color.hairline,
  },
}));
