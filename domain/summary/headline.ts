import type { DailySummary } from '@/domain/contract/summary';
import { dayCashSection } from './drawer-sections';
import { moneyCell, type Section, type Wording } from './section';

export const HEADLINE_CASH = 'headlineCash';

/** What the cards at the top of the screen open, where no listed section has that very total. */
export function headlineSections(summary: DailySummary, words: Wording): Section[] {
  const { date, storeId, returns } = summary;
  const refunds = moneyCell(returns.total, { figure: 'refunds', date, storeId: storeId ?? undefined });
  return [
    {
      key: 'headline',
      title: words.t('sales'),
      lines: [{ key: 'refunds', label: words.t('returnsAndVoids'), cells: [refunds] }],
    },
    { ...dayCashSection(summary, words), key: HEADLINE_CASH },
  ];
}
