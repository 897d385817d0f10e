import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { ALL_STORES, StoreChip } from '@/components/account/StoreChip';
import { Screen } from '@/components/layout/Screen';
import { ChipStrip } from '@/components/ui/Chip';
import { PeriodChips } from '@/components/ui/PeriodChips';
import { Empty } from '@/components/ui/Placeholders';
import { SearchBox } from '@/components/ui/SearchBox';
import { Select } from '@/components/ui/Select';
import { id } from '@/domain/contract/fields';
import type { HistoryFilter } from '@/domain/contract/history';
import { LIMITS } from '@/domain/limits';
import { RECORD_TYPES } from '@/domain/records';
import { useOtherStores } from '@/hooks/useOtherStores';
import { usePeriodInAddress } from '@/hooks/usePeriodInAddress';
import { useServerData, useServerList } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { useWaitingRecords } from '@/hooks/useWaitingRecords';
import { commonStrings } from '@/locales/common';
import { historyStrings } from '@/locales/history';
import { fetchColleagues, fetchHistory } from '@/repositories/history';
import { useCan, useStoreId } from '@/stores/account';
import { RecordTable } from './RecordTable';

const ALL = 'all';
const TYPING_PAUSE_MS = 320;

function Filters({ filter }: { filter: HistoryFilter }): ReactElement {
  const t = useStrings(historyStrings);
  const seesOthers = useCan('viewOthersRecords');
  const staff =
    useServerData(['colleagues'], fetchColleagues, { enabled: seesOthers, live: false }).data ?? [];
  const choice = (name: 'type' | 'cashierId', all: string, options: { value: string; label: string }[]) => ({
    chip: true,
    options: [{ value: ALL, label: all }, ...options],
    value: filter[name] ?? ALL,
    onChange: (value: string) => router.setParams({ [name]: value }),
  });
  return (
    <ChipStrip>
      <Select
        label={t('type')}
        {...choice(
          'type',
          t('allTypes'),
          RECORD_TYPES.map((value) => ({ value, label: t(`type.${value}`) })),
        )}
      />
      {seesOthers && (
        <Select
          label={t('cashier')}
          {...choice(
            'cashierId',
            t('allStaff'),
            staff.map((user) => ({ value: user.id, label: user.displayName })),
          )}
        />
      )}
      <StoreChip storeId={filter.storeId} onChange={(storeId) => router.setParams({ storeId })} />
    </ChipStrip>
  );
}

/** Its filters are in the address, so that they outlast a visit to a sale and other screens can link to them. */
export function HistoryScreen(): ReactElement {
  const t = useStrings(historyStrings);
  const common = useStrings(commonStrings);
  const params = useLocalSearchParams();
  const period = usePeriodInAddress('today');
  const ownStoreId = useStoreId();
  const receiptNo = String(params.receiptNo ?? '');
  const [typed, setTyped] = useState(receiptNo);
  useEffect(() => {
    if (typed.trim() === receiptNo) return;
    const timer = setTimeout(
      () => router.setParams({ receiptNo: typed.trim() || undefined }),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [typed, receiptNo]);

  // A customer may bring a receipt from any day, cashier or store.
  const filter: HistoryFilter = receiptNo
    ? { receiptNo }
    : {
        from: period.value.from,
        to: period.value.to,
        storeId:
          params.storeId === ALL_STORES ? undefined : (id.safeParse(params.storeId).data ?? ownStoreId),
        cashierId: id.safeParse(params.cashierId).data,
        type: RECORD_TYPES.find((type) => type === params.type),
      };
  const stored = useServerList(['history', filter], (cursor) => fetchHistory({ ...filter, cursor }));
  useOtherStores(filter.storeId);
  const waiting = useWaitingRecords(filter, stored.data);

  return (
    <Screen title={common('section.history')} scroll={false}>
      <SearchBox
        label={t('findReceipt')}
        value={typed}
        onChangeText={setTyped}
        maxLength={LIMITS.barcodeLength}
      />
      {!receiptNo && <PeriodChips {...period} />}
      {!receiptNo && <Filters filter={filter} />}
      <RecordTable
        stored={stored}
        waiting={waiting}
        showStore={!filter.storeId}
        empty={
          <Empty
            icon="time-outline"
            accent="violet"
            title={t(receiptNo ? 'noReceipt' : 'empty')}
            message={t(receiptNo ? 'noReceiptHint' : 'emptyHint')}
          />
        }
      />
    </Screen>
  );
}
