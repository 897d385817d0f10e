import type { Cell, SheetRow } from '@/api/sheets/rows';
import type { ColumnUse } from '@/domain/contract/product-import';
import { VARIABLE_PRICE } from './cells';
import { squash } from './columns';

const THREE_DECIMALS = /^-?\d+\.\d{3}$/;
const LOYVERSE_TAX = /^tax\b.*\(([\d.]+)%\)$/i;

/** Both tills write ten pieces as 10.000, which anyone else may mean as ten thousand. */
function readDecimalPoints(rows: SheetRow[], uses: ColumnUse[]): void {
  uses.forEach((use, column) => {
    if (use !== 'stock' && use !== 'criticalLevel') return;
    for (const { cells } of rows)
      if (THREE_DECIMALS.test(String(cells[column]))) cells[column] = Number(cells[column]);
  });
}

/** An item's variants share its handle, and only the first carries the name. Its components are rows with no SKU. */
function flattenLoyverse(rows: SheetRow[], titles: Cell[], uses: ColumnUse[]): SheetRow[] {
  const keys = titles.map(squash);
  const where = (test: (column: number) => boolean): number[] => keys.map((_, column) => column).filter(test);
  const [handle, sku] = [keys.indexOf('handle'), keys.indexOf('sku')];
  const [name, price, vat] = [uses.indexOf('name'), uses.indexOf('salePrice'), uses.indexOf('vatRate')];
  const options = where((column) => /^option\dvalue$/.test(keys[column]!));
  const taxes = where((column) => LOYVERSE_TAX.test(String(titles[column])));
  const inherited = [
    ...taxes,
    ...where((column) => ['name', 'category', 'byWeight'].includes(uses[column]!)),
  ];
  const defaultPrice = keys.indexOf('defaultprice');
  const isBlank = (cell: Cell = ''): boolean => cell === '';
  let item: Cell[] = [];

  return rows.filter(({ cells }) => {
    if (!isBlank(cells[handle]) && cells[handle] === item[handle]) {
      if (isBlank(cells[sku]) && isBlank(cells[name])) return false;
      for (const column of inherited) cells[column] ||= item[column] ?? '';
    } else {
      item = [...cells];
    }
    const variant = options.map((column) => cells[column]).filter((value) => !isBlank(value));
    if (variant.length > 0 && !isBlank(cells[name])) cells[name] = `${cells[name]} (${variant.join(' / ')})`;
    if (price >= 0 && isBlank(cells[price])) cells[price] = cells[defaultPrice] || VARIABLE_PRICE;
    if (taxes.includes(vat)) {
      const charged = taxes.filter((column) => squash(cells[column] ?? '') === 'y');
      cells[vat] = charged.reduce(
        (rate, column) => rate + Number(LOYVERSE_TAX.exec(String(titles[column]))![1]),
        0,
      );
    }
    return true;
  });
}

/** Loyverse has a yes-or-no column for each tax. The first stands for them all. */
export function withTaxColumn(titles: Cell[], uses: ColumnUse[]): ColumnUse[] {
  const first = titles.findIndex((title) => LOYVERSE_TAX.test(String(title)));
  return first < 0 || uses.includes('vatRate') ? uses : uses.with(first, 'vatRate');
}

/** Rewrites a Loyverse or opensourcepos item file as one plain row per product. Any other file is left alone. */
export function asPlainRows(rows: SheetRow[], titles: Cell[], uses: ColumnUse[]): SheetRow[] {
  const keys = titles.map(squash);
  const loyverse = keys.includes('handle') && keys.includes('sku');
  if (loyverse || keys.includes('allowaltdescription')) readDecimalPoints(rows, uses);
  return loyverse ? flattenLoyverse(rows, titles, uses) : rows;
}
