import type { ReactElement } from 'react';
import { FigureCard } from '@/components/ui/FigureCard';
import { Grid } from '@/components/ui/Grid';
import { Hero } from '@/components/ui/Hero';
import { Touchable } from '@/components/ui/Touchable';
import type { DailySummary } from '@/domain/contract/summary';
import { sessionsOpenedOn, verdictOf } from '@/domain/summary/drawer-sections';
import { changeOnWeekBefore } from '@/domain/summary/sections';
import { joinWords } from '@/domain/words';
import { useLayout } from '@/theme';
import type { CellAddress } from './RecordsSheet';
import { useWording } from './useWording';

interface Props {
  summary: DailySummary;
  onOpen: (cell: CellAddress) => void;
  onOpenCash: () => void;
}

export function Headline({ summary, onOpen, onOpenCash }: Props): ReactElement {
  const words = useWording();
  const { t, format } = words;
  const { phone } = useLayout();
  const { salesCount, returns, difference } = summary;
  const netSales = format.money(summary.netSales);
  const change = changeOnWeekBefore(summary, words);
  const returned = t('returnsCounted', { count: returns.count });
  const opener = (section: string, line: string) => () => onOpen({ section, line, column: 0 });
  if (phone) {
    const lead = joinWords(t('netSales'), t('salesCounted', { count: salesCount }), returned);
    return (
      <Touchable onPress={opener('sales', 'netSales')}>
        <Hero lead={lead} figure={netSales} caption={change} testID="net-sales" />
      </Touchable>
    );
  }
  return (
    <Grid min={130} maxColumns={4}>
      <FigureCard
        icon="wallet-outline"
        value={netSales}
        label={joinWords(t('netSales'), change)}
        onPress={opener('sales', 'netSales')}
        testID="net-sales"
      />
      <FigureCard
        icon="receipt-outline"
        accent="violet"
        value={format.count(salesCount)}
        label={t('average', { amount: format.money(summary.averageBasket) })}
        onPress={opener('sales', 'salesCount')}
        testID="sales-count"
      />
      <FigureCard
        icon="arrow-undo-outline"
        accent="amber"
        value={format.money(returns.total)}
        label={returned}
        onPress={opener('headline', 'refunds')}
        testID="returns-total"
      />
      {sessionsOpenedOn(summary, format.timeZone).length > 0 && (
        <FigureCard
          icon="cash-outline"
          accent={verdictOf(difference, words).mood}
          value={difference === null ? format.money(summary.expectedCash) : format.signedMoney(difference)}
          label={t(difference === null ? 'expectedCash' : 'cashDifference')}
          onPress={onOpenCash}
          testID="day-cash"
        />
      )}
    </Grid>
  );
}
