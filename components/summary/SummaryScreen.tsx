import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { Notice } from '@/components/ui/Notice';
import { Empty, LoadFailure, Loading } from '@/components/ui/Placeholders';
import { StaleMarker } from '@/components/ui/StaleMarker';
import * as field from '@/domain/contract/fields';
import type { DailySummary } from '@/domain/contract/summary';
import { dayOf } from '@/domain/day';
import type { Section } from '@/domain/summary/section';
import { sectionsOf } from '@/domain/summary/sections';
import { useServerData } from '@/hooks/useServerData';
import { fetchDailySummary } from '@/repositories/summary';
import { till } from '@/services/device';
import { useStoreId } from '@/stores/account';
import { useQueue } from '@/stores/queue';
import { useOpenRegister, useReplica } from '@/stores/replica';
import { useLayout } from '@/theme';
import { DayStepper } from './DayStepper';
import { ExportChips } from './ExportChips';
import { Headline } from './Headline';
import { RecordsSheet, type CellAddress } from './RecordsSheet';
import { HoursCard, SectionCard } from './SectionCard';
import { useWording } from './useWording';

function Figures({ summary }: { summary: DailySummary }): ReactElement {
  const words = useWording();
  const [opened, setOpened] = useState<CellAddress>();
  const sections = useMemo(() => sectionsOf(summary, words), [summary, words]);
  const hours = sections.find(({ key }) => key === 'hours');
  const split = hours ? sections.indexOf(hours) : sections.length;
  const cards = (some: Section[]) => (
    <Grid min={340} maxColumns={2}>
      {some.map((section) => (
        <SectionCard key={section.key} section={section} onOpen={setOpened} />
      ))}
    </Grid>
  );
  return (
    <>
      {summary.salesCount === 0 ? (
        <Card>
          <Empty
            compact={sections.length > 0}
            icon="stats-chart-outline"
            title={words.common('noSales')}
            message={words.t('noSalesHint')}
          />
        </Card>
      ) : (
        <Headline summary={summary} onOpen={(line) => setOpened({ section: 'sales', line, column: 0 })} />
      )}
      {cards(sections.slice(0, split))}
      {hours && <HoursCard section={hours} onOpen={setOpened} />}
      {hours && cards(sections.slice(split + 1))}
      <RecordsSheet sections={sections} address={opened} onClose={() => setOpened(undefined)} />
    </>
  );
}

export function SummaryScreen(): ReactElement {
  const { t, common, format } = useWording();
  const params = useLocalSearchParams();
  const { wide } = useLayout();
  const ownStoreId = useStoreId();
  const settings = useReplica((replica) => replica.settings);
  const register = useOpenRegister();
  const today = useReplica(() => dayOf(till.now(), format.timeZone));
  const date = field.day.safeParse(params.date).data ?? today;
  const stores = settings?.stores ?? [];
  const allStores = params.stores === 'all';
  const storeId = allStores ? undefined : ownStoreId;
  const place = allStores ? common('allStores') : (stores.find(({ id }) => id === storeId)?.name ?? '');
  const waiting = useQueue(
    (queue) => queue.waiting.filter((item) => allStores || item.storeId === storeId).length,
  );
  const focused = useIsFocused();
  const { data, error, staleSince, refresh } = useServerData(
    ['daily-summary', date, storeId ?? 'all'],
    () => fetchDailySummary(date, storeId),
    {
      enabled: focused,
    },
  );

  const exports = data && <ExportChips summary={data} place={place} />;
  const stepper = (
    <DayStepper
      day={date}
      today={today}
      onChange={(day) => router.setParams({ date: day === today ? undefined : day })}
    />
  );
  return (
    <Screen
      title={common('section.summary')}
      subtitle={allStores ? place : undefined}
      actions={
        <>
          {stepper}
          {wide && exports}
        </>
      }
      onRefresh={refresh}
    >
      {staleSince ? <StaleMarker since={staleSince} onRetry={refresh} /> : null}
      {waiting > 0 && <Notice kind="warning" message={t('waiting', { count: waiting })} />}
      {(!wide || stores.length > 1 || register) && (
        <Row wrap>
          {stores.length > 1 && (
            <Chip
              label={common('allStores')}
              selected={allStores}
              onPress={() => router.setParams({ stores: allStores ? undefined : 'all' })}
            />
          )}
          {register && (
            <Chip
              icon="lock-closed-outline"
              label={t('closeRegister')}
              onPress={() => router.push('/register/close')}
            />
          )}
          {!wide && exports}
        </Row>
      )}
      {data?.ownOnly && <Notice message={t('ownOnly')} />}
      {data ? (
        <Figures key={date + storeId} summary={data} />
      ) : error ? (
        <LoadFailure error={error} onRetry={refresh} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
