import type { ReactElement } from 'react';
import { joinWords } from '@/components/history/record-words';
import { FigureCard } from '@/components/ui/FigureCard';
import { Grid } from '@/components/ui/Grid';
import { Hero } from '@/components/ui/Hero';
import type { DailySummary } from '@/domain/contract/summary';
import { sessionsOpenedOn, verdictOf } from '@/domain/summary/drawer-sections';
import { changeOnWeekBefore } from '@/domain/summary/sections';
import { useLayout } from '@/theme';
import { useWording } from './useWording';

export function Headline({
  summary,
  onOpen,
}: {
  summary: DailySummary;
  onOpen: (line: string) => void;
}): ReactElement {
  const words = useWording();
  const { t, format } = words;
  const { phone } = useLayout();
  const { salesCount, returns, difference } = summary;
  const netSales = format.money(summary.netSales);
  const change = changeOnWeekBefore(summary, words);
  const returned = t('returnsCounted', { count: returns.count });
  if (phone) {
    const lead = joinWords(t('netSales'), t('salesCounted', { count: salesCount }), returned);
    return <Hero lead={lead} figure={netSales} caption={change} testID="net-sales" />;
  }
  return (
    <Grid min={130} maxColumns={4}>
      <FigureCard
        icon="wallet-outline"
        value={netSales}
        label={joinWords(t('netSales'), change)}
        onPress={() => onOpen('netSales')}
        testID="net-sales"
      />
      <FigureCard
        icon="receipt-outline"
        accent="violet"
        value={format.count(salesCount)}
        label={t('average', { amount: format.money(summary.averageBasket) })}
        onPress={() => onOpen('grossSales')}
        testID="sales-count"
      />
      <FigureCard
        icon="arrow-undo-outline"
        accent="amber"
        value={format.money(returns.total)}
        label={returned}
      />
      {sessionsOpenedOn(summary, format.timeZone).length > 0 && (
        <FigureCard
          icon="cash-outline"
          accent={verdictOf(difference, words).mood}
          value={difference === null ? format.money(summary.expectedCash) : format.signedMoney(difference)}
          label={t(difference === null ? 'expectedCash' : 'cashDifference')}
          testID="day-cash"
        />
      )}
    </Grid>
  );
}
