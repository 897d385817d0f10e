import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { KIND_LOOK } from '@/components/history/record-words';
import { Sheet } from '@/components/ui/Dialog';
import { FactRow } from '@/components/ui/FactRow';
import { Column } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { Empty, Pending } from '@/components/ui/Placeholders';
import { StaleMarker } from '@/components/ui/StaleMarker';
import { VirtualList } from '@/components/ui/VirtualList';
import type { FigureQuery, FigureRecord } from '@/domain/contract/summary';
import { SAFE_CATEGORY } from '@/domain/drawer';
import { cellText, totalBehind, type Section } from '@/domain/summary/section';
import { joinWords } from '@/domain/words';
import { useServerList } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { useWhen } from '@/hooks/useWhen';
import { historyStrings } from '@/locales/history';
import { queueStrings } from '@/locales/queue';
import { fetchFigureRecords } from '@/repositories/summary';
import { useWording } from './useWording';

/** A cell is held by its place, so that the sheet's total stays as live as its list. */
export interface CellAddress {
  section: string;
  line: string;
  column: number;
}

interface ListProps {
  query: FigureQuery;
  negated?: boolean;
  onLeave: () => void;
}

function RecordRow({
  record,
  negated,
  onLeave,
}: Omit<ListProps, 'query'> & { record: FigureRecord }): ReactElement {
  const { t, format } = useWording();
  const when = useWhen();
  const history = useStrings(historyStrings);
  const queue = useStrings(queueStrings);
  const { kind, saleId, category } = record;
  const value = format.money(negated ? 0 - record.amount : record.amount);
  if (kind === 'others')
    return <ListRow icon="people-outline" accent="grey" title={t('others')} value={value} />;

  const queued = kind === 'register' || kind === 'cashEntry';
  const subject = record.receiptNo ?? record.customerName ?? (category !== SAFE_CATEGORY && category);
  const showSale = () => {
    onLeave();
    router.push(`/history/${saleId}`);
  };
  return (
    <ListRow
      {...(queued ? ({ icon: 'alert-circle-outline', accent: 'red' } as const) : KIND_LOOK[kind])}
      title={joinWords(queued ? queue(`kind.${kind}`) : history(`kind.${kind}`), subject)}
      subtitle={joinWords(when(record.at), record.userName, record.note)}
      value={value}
      detail={record.late ? history('late') : undefined}
      chevron={saleId !== null}
      onPress={saleId ? showSale : undefined}
      testID="figure-record"
    />
  );
}

function RecordList({ query, ...row }: ListProps): ReactElement {
  const { t } = useWording();
  const list = useServerList(['figure-records', query], (cursor) => fetchFigureRecords(query, cursor));
  if (!list.data) return <Pending error={list.error} onRetry={list.refresh} />;
  return (
    <VirtualList
      bare
      items={list.data}
      keyOf={(record) => record.id}
      renderRow={(record) => <RecordRow record={record} {...row} />}
      header={<StaleMarker since={list.staleSince} onRetry={list.refresh} />}
      empty={<Empty compact icon="receipt-outline" title={t('noRecords')} />}
      onLoadMore={list.hasMore ? list.loadMore : undefined}
    />
  );
}

interface Props {
  sections: Section[];
  address: CellAddress | undefined;
  onClose: () => void;
}

export function RecordsSheet({ sections, address, onClose }: Props): ReactElement | null {
  const { common, format } = useWording();
  const section = sections.find(({ key }) => key === address?.section);
  const line = section?.lines.find(({ key }) => key === address?.line);
  const cell = address && line?.cells[address.column];
  const behind = totalBehind(cell);
  if (!address || !section || !line || !cell || !behind?.records) return null;
  const column = line.cells.length > 1 && section.columns?.[address.column];
  const total = (
    <Column grow gap="none">
      <FactRow
        strong
        label={cell.basis?.label ?? common('total')}
        value={cellText(behind, format)}
        testID="figure-total"
      />
      {cell.basis && <FactRow label={column || line.label} value={cellText(cell, format)} />}
    </Column>
  );
  return (
    <Sheet
      title={line.label}
      hint={joinWords(section.title, column)}
      scroll={false}
      footer={total}
      onClose={onClose}
    >
      <RecordList query={behind.records} negated={behind.negated} onLeave={onClose} />
    </Sheet>
  );
}
