import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Flex';
import { useStrings } from '@/hooks/useStrings';
import type { ListedRecord } from '@/hooks/useWaitingRecords';
import { historyStrings } from '@/locales/history';
import type { Accent } from '@/theme';

type Flagged = Partial<
  Pick<ListedRecord, 'waiting' | 'status' | 'late' | 'sessionId' | 'stalePrice' | 'isReversal' | 'reversed'>
>;

/** Whatever is unusual about a record. */
export function RecordFlags({
  record,
  stacked,
}: {
  record: Flagged;
  stacked?: boolean;
}): ReactElement | null {
  const t = useStrings(historyStrings);
  const { status } = record;
  const flags: [string, Accent][] = [];
  if (record.waiting) flags.push([t('waiting'), 'amber']);
  if (status && status !== 'completed')
    flags.push([t(`status.${status}`), status === 'voided' ? 'red' : 'violet']);
  if (record.late) flags.push([t(record.sessionId ? 'late' : 'afterClosing'), 'amber']);
  if (record.stalePrice) flags.push([t('stalePrice'), 'amber']);
  if (record.isReversal) flags.push([t('reversal'), 'grey']);
  if (record.reversed) flags.push([t('reversed'), 'grey']);
  if (flags.length === 0) return null;

  const badges = flags.map(([label, accent]) => <Badge key={label} label={label} accent={accent} />);
  return stacked ? (
    <Column gap="xs" align="flex-end">
      {badges}
    </Column>
  ) : (
    <Row wrap gap="xs" style={{ flexShrink: 1 }}>
      {badges}
    </Row>
  );
}
