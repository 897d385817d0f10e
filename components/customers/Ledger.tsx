import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReverseSheet, type Reversible } from '@/components/cash/ReverseSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Empty, Pending } from '@/components/ui/Placeholders';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StaleMarker } from '@/components/ui/StaleMarker';
import type { LedgerEntry } from '@/domain/contract/customers';
import { joinWords } from '@/domain/words';
import { useFormat } from '@/hooks/useFormat';
import { useServerList } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { useWhen } from '@/hooks/useWhen';
import { commonStrings } from '@/locales/common';
import { customerStrings } from '@/locales/customers';
import { historyStrings } from '@/locales/history';
import { fetchLedger } from '@/repositories/customers';
import { customerIdIn } from '@/services/queue/contents';
import { useCan } from '@/stores/account';
import { useQueue } from '@/stores/queue';
import { space, TARGET } from '@/theme';

function reversibleIn({ kind, refId, storeId, method, ...entry }: LedgerEntry): Reversible | undefined {
  if (kind !== 'collection' && kind !== 'payout') return undefined;
  if (!refId || !storeId || !method || entry.reversed || entry.isReversal) return undefined;
  return { id: refId, kind, storeId, sessionId: entry.sessionId, amount: entry.amount, methods: [method] };
}

function LedgerRow({
  entry,
  onReverse,
}: {
  entry: LedgerEntry;
  onReverse: (record: Reversible) => void;
}): ReactElement {
  const t = useStrings(customerStrings);
  const names = useStrings(historyStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const when = useWhen();
  const mayReverse = useCan('manageCash');
  const reversible = reversibleIn(entry);
  const action = reversible && (
    <IconButton icon="arrow-undo-outline" label={names('reverse')} onPress={() => onReverse(reversible)} />
  );
  const flag = (entry.isReversal && names('reversal')) || (entry.reversed && names('reversed'));
  return (
    <ListRow
      title={joinWords(
        t(`ledger.${entry.kind}`),
        entry.receiptNo,
        entry.method && common(`method.${entry.method}`),
        flag,
      )}
      subtitle={joinWords(when(entry.at), entry.note, entry.userName)}
      value={format.signedMoney(entry.amount)}
      valueTone={entry.amount < 0 ? 'green' : undefined}
      detail={t('runningBalance', { amount: format.money(entry.balanceAfter) })}
      onPress={entry.receiptNo ? () => router.push(`/history/${entry.refId}`) : undefined}
      trailing={mayReverse && <View style={styles.action}>{action}</View>}
      testID="ledger-entry"
    />
  );
}

export function Ledger({ customerId }: { customerId: string }): ReactElement {
  const t = useStrings(customerStrings);
  const { data, error, staleSince, refresh, hasMore, loadMore } = useServerList(
    ['ledger', customerId],
    (cursor) => fetchLedger(customerId, cursor),
  );
  const waiting = useQueue((queue) =>
    queue.stalled ? queue.waiting.filter((item) => customerIdIn(item) === customerId).length : 0,
  );
  const [reversing, setReversing] = useState<Reversible>();
  return (
    <>
      <SectionTitle title={t('ledger')} />
      <StaleMarker since={staleSince} onRetry={refresh} />
      {waiting > 0 && (
        <Notice
          kind="warning"
          message={t('waiting', { count: waiting })}
          onPress={() => router.push('/queue')}
        />
      )}
      <Card flush>
        {!data && <Pending error={error} onRetry={refresh} />}
        {data?.length === 0 && (
          <Empty compact icon="book-outline" title={t('ledgerEmpty')} message={t('ledgerEmptyHint')} />
        )}
        {data?.map((entry) => (
          <LedgerRow key={entry.id} entry={entry} onReverse={setReversing} />
        ))}
        {hasMore && <Button look="text" label={t('older')} onPress={loadMore} />}
      </Card>
      {reversing && <ReverseSheet record={reversing} onClose={() => setReversing(undefined)} />}
    </>
  );
}

// Every row keeps the button's room, so that the amounts line up.
const styles = StyleSheet.create({
  action: { width: TARGET, marginLeft: -space.md, marginRight: -space.sm },
});
