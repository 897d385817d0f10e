import type { ReportedProduct, ReportKey, RowOf } from '@/domain/contract/reports';
import type { CsvCell, CsvRows } from '@/domain/csv';
import { wallClock, type Instant } from '@/domain/day';
import { CASH_FLOWS } from '@/domain/drawer';
import type { Minor } from '@/domain/money';
import { productName, type ReportWording } from './wording';

type Column<Row> = [title: string, cell: (row: Row) => CsvCell];

const money = (amount: Minor | null): CsvCell => (amount === null ? null : { money: amount });

function amounts<const Key extends string>(
  titleOf: (key: NoInfer<Key>) => string,
  keys: readonly Key[],
): Column<Record<Key, Minor>>[] {
  return keys.map((key) => [titleOf(key), (row) => money(row[key])]);
}

function productColumns(words: ReportWording): Column<ReportedProduct>[] {
  const { own, common } = words;
  return [
    [common('product'), (row) => productName(row, words)],
    [own('barcode'), (row) => row.barcode && { code: row.barcode }],
    [common('category'), (row) => row.category],
    [own('unit'), (row) => common(`unit.${row.unit}`)],
    [common('quantity'), ({ quantity }) => ({ quantity })],
  ];
}

const COLUMNS: { [Key in ReportKey]: (words: ReportWording) => Column<RowOf<Key>>[] } = {
  salesByDay: ({ t, own, common }) => [
    [common('date'), (row) => row.date],
    [t('salesCount'), (row) => row.salesCount],
    ...amounts(t, ['grossSales', 'discounts']),
    [own('returnCount'), (row) => row.returns.count - row.voids.count],
    [t('returns'), (row) => money(row.returns.total - row.voids.total)],
    [own('voidCount'), (row) => row.voids.count],
    [t('voids'), (row) => money(row.voids.total)],
    ...amounts(t, ['netSales', 'averageBasket', 'costOfGoods', 'grossProfit']),
  ],

  topProducts: (words) => [
    ...productColumns(words),
    ...amounts(words.t, ['netSales', 'costOfGoods', 'grossProfit']),
  ],

  stockValue: (words) => [
    ...productColumns(words),
    ...amounts(words.own, ['costPrice', 'salePrice', 'costValue', 'saleValue']),
  ],

  registers({ t, own, common, format }) {
    // Spreadsheets read this form as a time in any language.
    const time = (at: Instant | null): CsvCell =>
      at === null ? null : wallClock(at, format.timeZone).toISOString().slice(0, 16).replace('T', ' ');
    return [
      [common('store'), (row) => row.storeName],
      [own('opened'), (row) => time(row.openedAt)],
      [own('openedBy'), (row) => row.openedByName],
      [own('closed'), (row) => time(row.closedAt)],
      [own('closedBy'), (row) => row.closedByName],
      [t('openingFloat'), (row) => money(row.openingFloat)],
      ...CASH_FLOWS.map((flow): Column<RowOf<'registers'>> => [t(flow), (row) => money(row.flows[flow])]),
      [t('expected'), (row) => money(row.expectedCash)],
      [t('counted'), (row) => money(row.countedCash)],
      [t('difference'), (row) => money(row.difference)],
      [common('note'), (row) => row.note],
    ];
  },

  staff: ({ t, own }) => [
    [own('cashier'), (row) => row.name],
    [t('salesCount'), (row) => row.salesCount],
    ...amounts(t, ['grossSales', 'discounts']),
    [own('returnCount'), (row) => row.returns.count],
    [t('returns'), (row) => money(row.returns.total)],
    [own('voidCount'), (row) => row.voids.count],
    [t('voids'), (row) => money(row.voids.total)],
    ...amounts(t, ['netSales', 'averageBasket']),
  ],
};

/** One header and the rows, with no title or total, so that a spreadsheet can sort and sum it as it is. */
export function reportCsv<Key extends ReportKey>(
  key: Key,
  rows: RowOf<Key>[],
  words: ReportWording,
): CsvRows {
  const columns = COLUMNS[key](words);
  return [columns.map(([title]) => title), ...rows.map((row) => columns.map(([, cell]) => cell(row)))];
}
