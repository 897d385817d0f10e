import type { DailySummary, Figure, FigureQuery, Takings } from '@/domain/contract/summary';
import { weekBefore as sameTimeAWeekBefore } from '@/domain/day';
import { scale } from '@/domain/fixed-point';
import type { Minor } from '@/domain/money';
import { METHODS, MONEY_METHODS } from '@/domain/payments';
import { drawerSections } from './drawer-sections';
import { moneyCell, outgoingCell, type Cell, type Line, type Section, type Wording } from './section';

type Filter = Partial<FigureQuery>;
type LineName = Parameters<Wording['t']>[0];

interface Context extends Wording {
  summary: DailySummary;
  of(figure: Figure, filter?: Filter): FigureQuery;
  line(key: LineName, cell: Cell, rest?: Partial<Line>): Line;
}

/** "▲ 8% on the Wednesday before", or nothing if that day had no takings to compare with. */
export function changeOnWeekBefore(
  { netSales, weekBefore }: DailySummary,
  { t, format }: Wording,
): string | undefined {
  if (weekBefore.netSales <= 0) return undefined;
  const percent = scale(netSales - weekBefore.netSales, 100, weekBefore.netSales);
  return t(weekBefore.soFar ? 'changeSoFar' : 'change', {
    change: `${percent < 0 ? '▼' : '▲'} ${format.percent(Math.abs(percent))}`,
    weekday: format.day(weekBefore.date, 'weekday'),
  });
}

function salesSection(context: Context): Section {
  const { summary, t, format, of, line } = context;
  const { returns, voids, weekBefore, costOfGoods, grossProfit } = summary;
  const counted = (count: number): Partial<Line> => (count > 0 ? { hint: t('records', { count }) } : {});
  const basis = { label: t('grossSales'), cell: moneyCell(summary.grossSales, of('sales')) };
  const lines = [
    line('salesCount', { value: summary.salesCount, basis }),
    line('averageBasket', { ...moneyCell(summary.averageBasket), basis }),
    line('discounts', moneyCell(summary.discounts, of('discounts')), { hint: t('discountsHint') }),
    line('grossSales', basis.cell),
    line(
      'returns',
      outgoingCell(returns.total - voids.total, of('returns')),
      counted(returns.count - voids.count),
    ),
    line('voids', outgoingCell(voids.total, of('voids')), counted(voids.count)),
    line('netSales', moneyCell(summary.netSales, of('netSales')), { total: true }),
  ];
  if (costOfGoods !== undefined && grossProfit !== undefined) {
    lines.push(
      line('costOfGoods', outgoingCell(costOfGoods, of('costOfGoods'))),
      line('grossProfit', moneyCell(grossProfit, of('grossProfit')), { total: true }),
    );
  }
  const hint = changeOnWeekBefore(summary, context);
  if (hint) {
    const { date, netSales, soFar } = weekBefore;
    const until = soFar ? sameTimeAWeekBefore(summary.computedAt, format.timeZone) : undefined;
    const cell = moneyCell(netSales, of('netSales', { date, until }));
    lines.push(line(soFar ? 'weekBeforeSoFar' : 'weekBefore', cell, { hint }));
  }
  return { key: 'sales', title: t('sales'), lines };
}

function methodsSection({ summary, t, common, of, line }: Context): Section {
  return {
    key: 'methods',
    title: t('methods'),
    columns: [t('sales'), t('refunds')],
    lines: [
      ...METHODS.map((method) => ({
        key: method,
        method,
        label: common(`method.${method}`),
        cells: [
          moneyCell(summary.salesByMethod[method], of('sales', { method })),
          outgoingCell(summary.returns.byMethod[method], of('refunds', { method })),
        ],
      })),
      line('netSales', moneyCell(summary.netSales, of('netSales')), { total: true }),
      line('collections', moneyCell(summary.collections, of('collections'))),
      line('income', moneyCell(summary.income, of('income'))),
      line('expenses', outgoingCell(summary.expenses, of('expenses'))),
    ],
  };
}

function hoursSection({ summary: { hours }, t, format, of }: Context): Section {
  const trading = hours.filter((hour) => hour.count > 0);
  const [first, last] = [trading[0]?.start ?? Infinity, trading.at(-1)?.start ?? 0];
  return {
    key: 'hours',
    title: t('hours'),
    lines: hours
      .filter(({ start }) => start >= first && start <= last)
      .map(({ start, end, count, total }) => ({
        key: String(start),
        label: `${format.time(start)}–${format.time(end)}`,
        hint: t('salesCounted', { count }),
        cells: [moneyCell(total, of('sales', { hour: start }))],
      })),
  };
}

function goodsSections({ summary, t, common, format, of }: Context): Section[] {
  const netSalesWith = (value: Cell['value'], total: Minor, filter: Filter): Cell[] => {
    const cell = moneyCell(total, of('netSales', filter));
    return [cell, { value, basis: { label: t('netSales'), cell } }];
  };
  return [
    {
      key: 'topProducts',
      title: t('topProducts'),
      columns: [t('netSales'), common('quantity')],
      lines: summary.topProducts.map(({ id, name, total, quantity, unit }) => ({
        key: id,
        label: name,
        cells: netSalesWith({ quantity, unit }, total, { productId: id }),
      })),
    },
    {
      key: 'vatRates',
      title: t('vatRates'),
      columns: [t('netSales'), t('vat')],
      lines: summary.vatRates.map(({ rate, total, vat }) => ({
        key: String(rate),
        label: format.percent(rate),
        cells: netSalesWith({ money: vat }, total, { vatRate: rate }),
      })),
    },
  ];
}

function takingsSection({ t, of }: Context, key: 'cashiers' | 'stores', rows: Takings[]): Section {
  return {
    key,
    title: t(key),
    columns: [t('sales'), t('discounts'), t('voids'), t('returns')],
    lines: rows.map(({ id, name, salesCount, grossSales, discounts, voids, returns }) => {
      const whose = key === 'stores' ? { storeId: id } : { cashierId: id };
      return {
        key: id,
        label: name,
        hint: t('salesCounted', { count: salesCount }),
        cells: [
          moneyCell(grossSales, of('sales', whose)),
          moneyCell(discounts, of('discounts', whose)),
          outgoingCell(voids.total, of('voids', whose)),
          outgoingCell(returns.total, of('returns', whose)),
        ],
      };
    }),
  };
}

function moneySections({ summary, t, common, of, line }: Context): Section[] {
  const byCategory = (
    figure: 'income' | 'expenses',
    rows: { category: string; total: Minor }[],
  ): Section => ({
    key: figure,
    title: t(figure),
    lines: rows.map(({ category, total }) => ({
      key: category,
      label: category,
      cells: [moneyCell(total, of(figure, { category }))],
    })),
  });
  return [
    {
      key: 'collections',
      title: t('collections'),
      lines: MONEY_METHODS.filter((method) => summary.collectionsByMethod[method] !== 0).map((method) => ({
        key: method,
        method,
        label: common(`method.${method}`),
        cells: [moneyCell(summary.collectionsByMethod[method], of('collections', { method }))],
      })),
    },
    byCategory('income', summary.incomeByCategory),
    byCategory('expenses', summary.expensesByCategory),
    {
      key: 'safe',
      title: t('safe'),
      lines: (['toSafe', 'fromSafe'] as const)
        .filter((move) => summary[move] !== 0)
        .map((move) => line(move, moneyCell(summary[move], of(move)))),
    },
  ];
}

function attentionSection({ summary, t, of, line }: Context): Section {
  const lines = (['unsettled', 'late', 'takenAfterClosing'] as const)
    .filter((figure) => summary[figure].count > 0)
    .map((figure) => {
      const { count, total } = summary[figure];
      const hint = `${t('records', { count })} · ${t(`${figure}Hint`)}`;
      return line(figure, moneyCell(total, of(figure)), {
        hint,
        mood: figure === 'unsettled' ? 'red' : 'amber',
      });
    });
  return { key: 'attention', title: t('attention'), lines };
}

/** The sections that have something to say, in reading order. */
export function sectionsOf(summary: DailySummary, words: Wording): Section[] {
  const { date, storeId, ownOnly, cashiers, stores } = summary;
  const context: Context = {
    ...words,
    summary,
    of: (figure, filter) => ({ figure, date, storeId: storeId ?? undefined, ...filter }),
    line: (key, cell, rest) => ({ key, label: words.t(key), cells: [cell], ...rest }),
  };
  const traded = summary.salesCount + summary.returns.count > 0;
  return [
    ...(traded ? [methodsSection(context)] : []),
    ...drawerSections(summary, words),
    attentionSection(context),
    hoursSection(context),
    ...(traded ? [salesSection(context)] : []),
    ...goodsSections(context),
    takingsSection(context, 'stores', storeId ? [] : stores),
    takingsSection(context, 'cashiers', ownOnly ? [] : cashiers),
    ...moneySections(context),
  ].filter((section) => section.lines.length > 0);
}
