import type { IconName } from '@/components/ui/Icon';
import type { ReportKey, ReportOf } from '@/domain/contract/reports';
import { dayOf } from '@/domain/day';
import type { Format } from '@/domain/format';
import type { Minor } from '@/domain/money';
import { productName, type ReportWording } from '@/domain/reports/wording';
import { verdictOf } from '@/domain/summary/drawer-sections';
import { joinWords } from '@/domain/words';
import type { Accent } from '@/theme';
import { ROWS_SHOWN, type Table, type TableRow } from './ReportTable';

/** A report as the screen shows it. */
export interface ReportView extends Table {
  headline: { label: string; value: string };
  cards: { icon: IconName; accent: Accent; label: string; value: string }[];
}

type Figure = TableRow['figures'][number];

const amount = (format: Format, value: Minor, strong?: boolean): Figure => ({
  text: format.money(value),
  tone: value < 0 ? 'red' : undefined,
  strong,
});
const phoneAmount = (format: Format, value: Minor): TableRow['phone'] => ({
  value: format.money(value),
  valueTone: amount(format, value).tone,
});

const LOOK = {
  count: { icon: 'receipt-outline', accent: 'violet' },
  basket: { icon: 'basket-outline', accent: 'blue' },
  refunds: { icon: 'arrow-undo-outline', accent: 'amber' },
  profit: { icon: 'trending-up-outline', accent: 'green' },
  products: { icon: 'cube-outline', accent: 'violet' },
  prices: { icon: 'pricetag-outline', accent: 'blue' },
  short: { icon: 'arrow-down-outline', accent: 'red' },
  over: { icon: 'arrow-up-outline', accent: 'amber' },
} as const;

const VIEWS: { [Key in ReportKey]: (report: ReportOf<Key>, words: ReportWording) => ReportView } = {
  salesByDay: ({ data, totals }, { t, own, common, format }) => ({
    headline: { label: t('netSales'), value: format.money(totals.netSales) },
    cards: [
      { ...LOOK.count, label: t('salesCount'), value: format.count(totals.salesCount) },
      { ...LOOK.basket, label: t('averageBasket'), value: format.money(totals.averageBasket) },
      { ...LOOK.refunds, label: t('returnsAndVoids'), value: format.money(totals.returns.total) },
      { ...LOOK.profit, label: t('grossProfit'), value: format.money(totals.grossProfit) },
    ],
    headings: [common('date'), t('sales'), t('returnsAndVoids'), t('netSales'), t('grossProfit')],
    rows: data
      .slice(-ROWS_SHOWN)
      .reverse()
      .map((row) => ({
        key: row.date,
        title: format.day(row.date),
        subtitle: format.day(row.date, 'weekday'),
        figures: [
          { text: format.count(row.salesCount) },
          amount(format, row.returns.total),
          amount(format, row.netSales, true),
          amount(format, row.grossProfit),
        ],
        phone: {
          ...phoneAmount(format, row.netSales),
          subtitle: joinWords(format.day(row.date, 'weekday'), t('salesCounted', { count: row.salesCount })),
          detail: own('profitOf', { amount: format.money(row.grossProfit) }),
        },
      })),
  }),

  topProducts({ data, totals, rowCount }, words) {
    const { t, own, common, format } = words;
    return {
      headline: { label: t('netSales'), value: format.money(totals.netSales) },
      cards: [
        { ...LOOK.products, label: own('productsSold'), value: format.count(rowCount) },
        { ...LOOK.profit, label: t('grossProfit'), value: format.money(totals.grossProfit) },
      ],
      headings: [common('product'), common('quantity'), t('netSales'), t('grossProfit')],
      rows: data.map((row) => ({
        key: row.productId,
        title: productName(row, words),
        subtitle: joinWords(row.category, row.barcode),
        figures: [
          { text: format.quantity(row.quantity, row.unit) },
          amount(format, row.netSales, true),
          amount(format, row.grossProfit),
        ],
        phone: {
          ...phoneAmount(format, row.netSales),
          subtitle: own('sold', { quantity: format.quantity(row.quantity, row.unit) }),
          detail: own('profitOf', { amount: format.money(row.grossProfit) }),
        },
      })),
    };
  },

  stockValue({ data, totals, rowCount }, words) {
    const { own, common, format } = words;
    return {
      headline: { label: own('costValue'), value: format.money(totals.costValue) },
      cards: [
        { ...LOOK.products, label: own('productsInStock'), value: format.count(rowCount) },
        { ...LOOK.prices, label: own('saleValue'), value: format.money(totals.saleValue) },
      ],
      headings: [common('product'), common('quantity'), own('costPrice'), own('costValue'), own('saleValue')],
      rows: data.map((row) => ({
        key: row.productId,
        title: productName(row, words),
        subtitle: joinWords(row.category, row.barcode),
        figures: [
          { text: format.quantity(row.quantity, row.unit) },
          amount(format, row.costPrice),
          amount(format, row.costValue, true),
          amount(format, row.saleValue),
        ],
        phone: {
          ...phoneAmount(format, row.costValue),
          subtitle: `${format.quantity(row.quantity, row.unit)} × ${format.money(row.costPrice)}`,
          detail: own('sellsFor', { amount: format.money(row.saleValue) }),
        },
      })),
    };
  },

  registers({ data, totals }, words) {
    const { t, own, format } = words;
    return {
      headline: { label: t('cashDifference'), value: format.signedMoney(totals.difference) },
      cards: [
        { ...LOOK.short, label: own('short'), value: format.money(totals.short) },
        { ...LOOK.over, label: own('over'), value: format.money(totals.over) },
      ],
      headings: [own('session'), t('openingFloat'), t('expected'), t('counted'), t('difference')],
      rows: data.map((row) => {
        const { openedAt, closedAt, countedCash } = row;
        const { label, mood } = verdictOf(row.difference, words);
        const sameDay = dayOf(openedAt, format.timeZone) === dayOf(closedAt ?? openedAt, format.timeZone);
        const until = closedAt === null ? '' : ` – ${(sameDay ? format.time : format.dateTime)(closedAt)}`;
        return {
          key: row.id,
          title: format.dateTime(openedAt) + until,
          subtitle: joinWords(row.storeName, ...new Set([row.openedByName, row.closedByName])),
          figures: [
            amount(format, row.openingFloat),
            amount(format, row.expectedCash),
            { text: countedCash === null ? '—' : format.money(countedCash) },
            { text: label, tone: mood, strong: true },
          ],
          phone: {
            value: label,
            valueTone: mood,
            detail: countedCash === null ? undefined : `${t('counted')} ${format.money(countedCash)}`,
            remark: `${t('expected')} ${format.money(row.expectedCash)}`,
          },
        };
      }),
    };
  },

  staff: ({ data, totals }, { t, own, format }) => ({
    headline: { label: t('netSales'), value: format.money(totals.netSales) },
    cards: [
      { ...LOOK.count, label: t('salesCount'), value: format.count(totals.salesCount) },
      { ...LOOK.basket, label: t('averageBasket'), value: format.money(totals.averageBasket) },
      { ...LOOK.prices, label: t('discounts'), value: format.money(totals.discounts) },
      { ...LOOK.refunds, label: own('voidCount'), value: format.count(totals.voids.count) },
    ],
    headings: [own('cashier'), t('sales'), t('averageBasket'), t('voids'), t('netSales')],
    rows: data.map((row) => ({
      key: row.id,
      title: row.name,
      figures: [
        { text: format.count(row.salesCount) },
        amount(format, row.averageBasket),
        { text: format.count(row.voids.count) },
        amount(format, row.netSales, true),
      ],
      phone: {
        ...phoneAmount(format, row.netSales),
        subtitle: joinWords(
          t('salesCounted', { count: row.salesCount }),
          own('voidsCounted', { count: row.voids.count }),
        ),
        detail: own('averageOf', { amount: format.money(row.averageBasket) }),
      },
    })),
  }),
};

export function viewOf<Key extends ReportKey>(
  key: Key,
  report: ReportOf<Key>,
  words: ReportWording,
): ReportView {
  return VIEWS[key](report, words);
}
