import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { ALL_STORES, StoreChip } from '@/components/account/StoreChip';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FigureCard } from '@/components/ui/FigureCard';
import { Column, Row } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { Hero } from '@/components/ui/Hero';
import { IconButton } from '@/components/ui/IconButton';
import { PeriodChips } from '@/components/ui/PeriodChips';
import { Empty, Pending } from '@/components/ui/Placeholders';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Select } from '@/components/ui/Select';
import { StaleMarker } from '@/components/ui/StaleMarker';
import { useCsvExport } from '@/components/ui/useCsvExport';
import { id } from '@/domain/contract/fields';
import { REPORT_KEYS, type DayRow, type ReportKey, type ReportOf } from '@/domain/contract/reports';
import type { Period } from '@/domain/periods';
import { reportCsv } from '@/domain/reports/export';
import { reportWordingOf, type ReportWording } from '@/domain/reports/wording';
import { useFormat } from '@/hooks/useFormat';
import { usePeriodInAddress } from '@/hooks/usePeriodInAddress';
import { useServerData } from '@/hooks/useServerData';
import { fetchReport } from '@/repositories/reports';
import { useReplica } from '@/stores/replica';
import { useLayout } from '@/theme';
import { ReportTable, ROWS_SHOWN } from './ReportTable';
import { SalesChart } from './SalesChart';
import { viewOf, type ReportView } from './views';

interface FindingsProps {
  name: ReportKey;
  report: ReportOf<ReportKey>;
  view: ReportView;
  period: Period;
  words: ReportWording;
}

function Findings({ name, report, view, period, words }: FindingsProps): ReactElement {
  const { own, common, format } = words;
  const { phone } = useLayout();
  if (report.rowCount === 0) {
    const titles: Partial<Record<ReportKey, string>> = {
      stockValue: own('noStock'),
      registers: own('noSessions'),
    };
    return (
      <Card>
        <Empty
          icon="pie-chart-outline"
          title={titles[name] ?? common('noSales')}
          message={own(name === 'stockValue' ? 'noStockHint' : 'emptyHint')}
        />
      </Card>
    );
  }
  return (
    <>
      <Grid min={130} maxColumns={phone ? 2 : 4}>
        {view.cards.map((card) => (
          <FigureCard key={card.label} {...card} />
        ))}
      </Grid>
      {name === 'salesByDay' && <SalesChart rows={report.data as DayRow[]} {...period} />}
      <SectionTitle title={own(`name.${name}`)} hint={own(`about.${name}`, { day: format.day(period.to) })} />
      <ReportTable table={view} rowCount={report.rowCount} />
    </>
  );
}

/** A report is too costly to follow each sale, and a browser has no pull to refresh. */
function RefreshButton({ label, refresh }: { label: string; refresh: () => Promise<unknown> }): ReactElement {
  const [busy, setBusy] = useState(false);
  const press = () => {
    setBusy(true);
    void refresh().finally(() => setBusy(false));
  };
  return <IconButton icon="refresh" label={label} busy={busy} onPress={press} />;
}

/** Its choices are in the address, so that a report can be bookmarked. */
export function ReportsScreen(): ReactElement {
  const format = useFormat();
  const words = useMemo(() => reportWordingOf(format), [format]);
  const { own, common } = words;
  const { phone } = useLayout();
  const params = useLocalSearchParams();
  const period = usePeriodInAddress('week');
  const stores = useReplica((replica) => replica.settings?.stores) ?? [];
  const { exportCsv, exporting } = useCsvExport();

  const name = REPORT_KEYS.find((key) => key === params.report) ?? 'salesByDay';
  const { from, to } = period.value;
  const storeId = id.safeParse(params.storeId).data;
  const query = { from, to, storeId };
  // The chart needs every day.
  const limit = name === 'salesByDay' ? undefined : ROWS_SHOWN;
  const { data, error, staleSince, refresh } = useServerData(
    ['report', name, query],
    () => fetchReport(name, { ...query, limit }),
    { enabled: useIsFocused(), live: false },
  );
  const view = useMemo(() => data && viewOf(name, data, words), [name, data, words]);

  const title = own(`name.${name}`);
  const store = stores.length === 1 ? stores[0] : stores.find((one) => one.id === storeId);
  const place = store?.name ?? common('allStores');
  const days = [...new Set(name === 'stockValue' ? [to] : [from, to])];
  const reportChoice = {
    label: own('report'),
    options: REPORT_KEYS.map((value) => ({ value, label: own(`name.${value}`) })),
    value: name,
    onChange: (report: ReportKey) => router.setParams({ report }),
  };
  const saveCsv = () =>
    exportCsv([title, ...days, place].join(' '), async () => {
      // With every row already here, the file matches the screen and needs no network.
      const whole = data && data.rowCount === data.data.length ? data : await fetchReport(name, query);
      return reportCsv(name, whole.data, words);
    });

  return (
    <Screen
      title={common('section.reports')}
      subtitle={place}
      actions={
        <>
          <RefreshButton label={own('refresh')} refresh={refresh} />
          <Chip
            icon="download-outline"
            label={common('csv')}
            disabled={exporting || !data?.rowCount}
            onPress={saveCsv}
          />
        </>
      }
      hero={
        <Hero
          lead={view?.headline.label ?? title}
          figure={view?.headline.value ?? (error ? '—' : undefined)}
          caption={days.map((day) => format.day(day)).join(' – ')}
          testID="report-total"
        />
      }
      onRefresh={refresh}
    >
      <Row wrap align="flex-start">
        {phone ? (
          <Select chip icon="pie-chart-outline" {...reportChoice} />
        ) : (
          <Column grow>
            <ChipRow wrap {...reportChoice} />
          </Column>
        )}
        <StoreChip
          storeId={storeId}
          onChange={(chosen) => router.setParams({ storeId: chosen === ALL_STORES ? undefined : chosen })}
        />
      </Row>
      <PeriodChips {...period} />
      <StaleMarker since={staleSince} onRetry={refresh} />
      {data && view ? (
        <Findings name={name} report={data} view={view} period={period.value} words={words} />
      ) : (
        <Pending error={error} onRetry={refresh} />
      )}
    </Screen>
  );
}
