import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DataTable, type TableColumn } from '@/components/ui/DataTable';
import { Row } from '@/components/ui/Flex';
import { Pending } from '@/components/ui/Placeholders';
import { StaleMarker } from '@/components/ui/StaleMarker';
import { TitleCell } from '@/components/ui/TitleCell';
import type { HistoryItem } from '@/domain/contract/history';
import { joinWords } from '@/domain/words';
import { useFormat } from '@/hooks/useFormat';
import type { ServerData } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import type { ListedRecord } from '@/hooks/useWaitingRecords';
import { useWhen } from '@/hooks/useWhen';
import { commonStrings } from '@/locales/common';
import { historyStrings } from '@/locales/history';
import { useReplica } from '@/stores/replica';
import { RecordFlags } from './RecordFlags';
import { RecordSheet } from './RecordSheet';
import { KIND_LOOK, useRecordWords } from './record-words';

interface Props {
  stored: ServerData<HistoryItem[]> & { hasMore: boolean; loadMore(): void };
  waiting: ListedRecord[];
  empty: ReactElement;
  showStore?: boolean;
}

/** Transactions of any kind, with this till's waiting ones on top. */
export function RecordTable({ stored, waiting, empty, showStore }: Props): ReactElement {
  const t = useStrings(historyStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const when = useWhen();
  const words = useRecordWords();
  const stores = useReplica((replica) => replica.settings?.stores);
  const [shown, setShown] = useState<HistoryItem>();

  const who = (record: HistoryItem) =>
    joinWords(record.userName, showStore && stores?.find(({ id }) => id === record.storeId)?.name);
  const titleOf = (record: HistoryItem) => joinWords(t(`kind.${record.kind}`), words.subject(record));
  const toneOf = (record: HistoryItem) => (record.amount < 0 ? 'red' : undefined);
  const columns: TableColumn<ListedRecord>[] = [
    { key: 'at', title: common('date'), width: 140, cell: (record) => when(record.at) },
    {
      key: 'details',
      title: t('details'),
      flex: 3,
      cell: (record) => (
        <Row grow wrap gap="xs" justify="space-between">
          <TitleCell title={titleOf(record)} subtitle={who(record)} />
          <RecordFlags record={record} />
        </Row>
      ),
    },
    { key: 'methods', title: common('paymentMethod'), cell: words.methods },
    {
      key: 'amount',
      title: common('amount'),
      width: 140,
      numeric: true,
      strong: true,
      tone: toneOf,
      cell: (record) => format.money(record.amount),
    },
  ];
  const open = (record: ListedRecord) => {
    if (record.waiting) router.push('/queue');
    else if (record.saleId) router.push(`/history/${record.saleId}`);
    else setShown(record);
  };
  const missing = <Pending error={stored.error} onRetry={stored.refresh} />;

  return (
    <>
      <StaleMarker since={stored.staleSince} onRetry={stored.refresh} />
      <DataTable<ListedRecord>
        items={[...waiting, ...(stored.data ?? [])]}
        keyOf={(record) => record.id}
        columns={columns}
        phoneRow={(record) => ({
          ...KIND_LOOK[record.kind],
          title: titleOf(record),
          subtitle: joinWords(when(record.at), words.methods(record), who(record)),
          value: format.money(record.amount),
          valueTone: toneOf(record),
          detail: <RecordFlags stacked record={record} />,
          testID: 'record',
        })}
        onPressRow={open}
        onLoadMore={stored.hasMore ? stored.loadMore : undefined}
        empty={stored.data && empty}
        footer={stored.data ? undefined : missing}
      />
      {shown && <RecordSheet record={shown} onClose={() => setShown(undefined)} />}
    </>
  );
}
