import { useState, type ReactElement } from 'react';
import { RecordTable } from '@/components/history/RecordTable';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { PeriodChips } from '@/components/ui/PeriodChips';
import { Empty } from '@/components/ui/Placeholders';
import { BLANK_RECORD, entryAsRecord, type EntryKind } from '@/domain/records';
import { categoryKey } from '@/domain/search';
import { usePeriodInAddress } from '@/hooks/usePeriodInAddress';
import { useServerList } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { useWaitingRecords } from '@/hooks/useWaitingRecords';
import { cashStrings } from '@/locales/cash';
import { commonStrings } from '@/locales/common';
import { fetchCashEntries } from '@/repositories/cash';
import { useCan, useStoreId, useUser } from '@/stores/account';
import { useOpenRegister, useReplica } from '@/stores/replica';
import { useLayout } from '@/theme';
import { EntrySheet } from './EntrySheet';
import { RegisterNeeded } from './RegisterNeeded';

const CATEGORIES_OFFERED = 8;

export function CashScreen(): ReactElement {
  const t = useStrings(cashStrings);
  const common = useStrings(commonStrings);
  const { phone } = useLayout();
  const [adding, setAdding] = useState<EntryKind[]>();
  const period = usePeriodInAddress('week');
  const filter = { storeId: useStoreId(), from: period.value.from, to: period.value.to };
  const entries = useServerList(['cash-entries', filter], (cursor) =>
    fetchCashEntries({ ...filter, cursor }),
  );
  const records = entries.data?.map((entry) => ({
    ...BLANK_RECORD,
    ...entry,
    ...entryAsRecord(entry),
    isReversal: entry.reversesId !== null,
  }));
  const waiting = useWaitingRecords(filter, records).filter((record) => record.category !== null);

  const ready = useReplica((replica) => replica.ready);
  const register = useOpenRegister();
  const user = useUser();
  const mayAdd = useCan('manageCash') || register?.openedBy === user.id;
  const categoriesFor = (kind: EntryKind): string[] => {
    const used = [...waiting, ...(records ?? [])].filter((record) => record.kind === kind);
    const names = used.flatMap((record) => record.category ?? []);
    return [...new Map(names.map((name) => [categoryKey(name), name])).values()].slice(0, CATEGORIES_OFFERED);
  };

  return (
    <Screen title={common('section.cash')} scroll={false}>
      <Row>
        <Button
          grow={phone}
          size="small"
          icon="add"
          label={t('add')}
          disabled={!ready || !mayAdd}
          onPress={() => setAdding(['expense', 'income'])}
        />
        <Button
          grow={phone}
          size="small"
          look="pale"
          icon="lock-closed-outline"
          label={t('safeMove')}
          disabled={!register || !mayAdd}
          onPress={() => setAdding(['toSafe', 'fromSafe'])}
        />
      </Row>
      {ready && !register && <RegisterNeeded message={t(mayAdd ? 'closedForSafe' : 'closedForCashier')} />}
      {register && !mayAdd && <Notice message={t('notYourSession')} />}
      <PeriodChips {...period} />
      <RecordTable
        stored={{ ...entries, data: records }}
        waiting={waiting}
        empty={
          <Empty icon="swap-vertical-outline" accent="green" title={t('empty')} message={t('emptyHint')} />
        }
      />
      {adding && (
        <EntrySheet kinds={adding} categoriesFor={categoriesFor} onClose={() => setAdding(undefined)} />
      )}
    </Screen>
  );
}
