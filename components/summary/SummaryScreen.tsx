import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ALL_STORES, StoreChip } from '@/components/account/StoreChip';
import { Screen } from '@/components/layout/Screen';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Pending } from '@/components/ui/Placeholders';
import { StaleMarker } from '@/components/ui/StaleMarker';
import * as field from '@/domain/contract/fields';
import { dayOf, type Day } from '@/domain/day';
import { useOtherStores } from '@/hooks/useOtherStores';
import { useServerData } from '@/hooks/useServerData';
import { useToday } from '@/hooks/useToday';
import { fetchDailySummary } from '@/repositories/summary';
import { useStoreId } from '@/stores/account';
import { useQueue } from '@/stores/queue';
import { useOpenRegister, useReplica } from '@/stores/replica';
import { useLayout } from '@/theme';
import { DayStepper } from './DayStepper';
import { ExportChips } from './ExportChips';
import { Figures } from './Figures';
import { useWording } from './useWording';

export function SummaryScreen(): ReactElement {
  const { t, common, format } = useWording();
  const params = useLocalSearchParams();
  const { wide } = useLayout();
  const ownStoreId = useStoreId();
  const settings = useReplica((replica) => replica.settings);
  const register = useOpenRegister();
  const today = useToday();
  const date = field.day.safeParse(params.date).data ?? today;
  const stores = settings?.stores ?? [];
  const allStores = params.storeId === ALL_STORES;
  const storeId = allStores ? undefined : (field.id.safeParse(params.storeId).data ?? ownStoreId);
  const elsewhere = storeId !== ownStoreId;
  useOtherStores(storeId);
  const place = allStores ? common('allStores') : (stores.find(({ id }) => id === storeId)?.name ?? '');
  const waiting = useQueue(
    (queue) => queue.waiting.filter((item) => allStores || item.storeId === storeId).length,
  );
  const focused = useIsFocused();
  const { data, error, staleSince, refresh } = useServerData(
    ['daily-summary', date, storeId ?? ALL_STORES],
    () => fetchDailySummary(date, storeId),
    {
      enabled: focused,
    },
  );

  const exports = data && <ExportChips summary={data} place={place} />;
  const showDay = (day: Day) => router.setParams({ date: day === today ? undefined : day });
  // A shop that closes after midnight lands here, and wants the evening before.
  const latest = data?.sessions.at(-1);
  const openedOn = latest && dayOf(latest.openedAt, format.timeZone);
  const eveningBefore = openedOn !== date && openedOn;
  const mayClose = register && (allStores || !elsewhere);
  return (
    <Screen
      title={common('section.summary')}
      subtitle={elsewhere ? place : undefined}
      actions={
        <>
          <DayStepper day={date} today={today} onChange={showDay} />
          {wide && exports}
        </>
      }
      onRefresh={refresh}
    >
      <StaleMarker since={staleSince} onRetry={refresh} />
      {waiting > 0 && <Notice kind="warning" message={t('waiting', { count: waiting })} />}
      {(!wide || stores.length > 1 || mayClose) && (
        <ChipStrip>
          <StoreChip
            storeId={storeId}
            onChange={(chosen) => router.setParams({ storeId: chosen === ownStoreId ? undefined : chosen })}
          />
          {mayClose && (
            <Chip
              icon="lock-closed-outline"
              label={t('closeRegister')}
              onPress={() => router.push('/register/close')}
            />
          )}
          {!wide && exports}
        </ChipStrip>
      )}
      {data?.ownOnly && <Notice message={t('ownOnly')} />}
      {eveningBefore && (
        <Notice
          icon="moon-outline"
          message={t('carriedOver', { day: format.day(eveningBefore, 'short') })}
          onPress={() => showDay(eveningBefore)}
        />
      )}
      {data ? <Figures key={date + storeId} summary={data} /> : <Pending error={error} onRetry={refresh} />}
    </Screen>
  );
}
