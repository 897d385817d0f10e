import { useState, type ReactElement } from 'react';
import { ReverseSheet } from '@/components/cash/ReverseSheet';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Dialog';
import { FactRow } from '@/components/ui/FactRow';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { HistoryItem } from '@/domain/contract/history';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { historyStrings } from '@/locales/history';
import { useCan } from '@/stores/account';
import { RecordFlags } from './RecordFlags';
import { KIND_LOOK, useRecordWords } from './record-words';

/** One collection or cash entry, which a manager can reverse. */
export function RecordSheet({ record, onClose }: { record: HistoryItem; onClose: () => void }): ReactElement {
  const t = useStrings(historyStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const words = useRecordWords();
  const [reversing, setReversing] = useState(false);
  const reversible = useCan('manageCash') && !record.reversed && !record.isReversal;
  if (reversing) return <ReverseSheet record={record} onClose={onClose} />;

  const outsideDrawer = record.methods.includes('cash') && record.sessionId === null;
  return (
    <Sheet
      title={t(`kind.${record.kind}`)}
      hint={words.subject(record)}
      {...KIND_LOOK[record.kind]}
      onClose={onClose}
      footer={
        reversible && (
          <Button
            grow
            look="outline"
            icon="arrow-undo-outline"
            label={t('reverse')}
            onPress={() => setReversing(true)}
          />
        )
      }
    >
      <RecordFlags record={record} />
      <Column gap="none">
        <FactRow strong label={common('amount')} value={format.signedMoney(record.amount)} />
        <FactRow
          label={common('paymentMethod')}
          value={words.methods(record)}
          hint={outsideDrawer ? t('outsideDrawer') : undefined}
        />
        <FactRow label={common('date')} value={format.dateTime(record.at)} />
        <FactRow label={t('by')} value={record.userName} />
      </Column>
      {record.note ? <Text tone="muted">{record.note}</Text> : null}
    </Sheet>
  );
}
