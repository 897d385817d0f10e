import { distinctCodes } from '@/api/products/barcodes';
import type { Cell, SheetRow } from '@/api/sheets/rows';
import * as field from '@/domain/contract/fields';
import type { ImportField } from '@/domain/contract/product-import';
import type { ProductFields } from '@/domain/contract/products';
import { LIMITS } from '@/domain/limits';
import { readVatRate } from '@/domain/product-form';
import type { Milli, Unit } from '@/domain/quantity';
import { explain, Refusal } from '@/domain/refusal';
import type { Language } from '@/locales/strings';
import {
  readAmountOf,
  readCodes,
  readId,
  readName,
  readPrice,
  readUnit,
  readYesNo,
  VARIABLE_PRICE,
} from './cells';
import type { ProductTable } from './table';

const SPREADSHEET_ERROR =
  /^#(N\/A|YOK|(REF|VALUE|NUM|NULL|DIV\/0|BAŞV|DEĞER|SAYI|SAYI\/0|BOŞ)!|(NAME|AD)\?)$/;
const LONGEST_CELL = 2000;

/** What a row says. An empty cell says nothing, and so leaves an existing product's value alone. */
export interface Draft {
  row: number;
  id?: string;
  barcodes: string[];
  category?: string;
  fields: Partial<Omit<ProductFields, 'barcodes' | 'categoryId' | 'criticalLevel'>>;
  /** Quantities wait for the unit, which may come from the existing product. */
  quantitiesIn(unit: Unit): { stock?: Milli; criticalLevel?: Milli };
}

class CellFault extends Error {
  constructor(
    readonly title: string,
    cause: unknown,
  ) {
    super(title, { cause });
  }
}

const isZodError = (error: unknown): boolean => error instanceof Error && 'issues' in error;

/** Words why a row was refused. Anything else is our own fault, and is thrown on. */
export function explainRowFault(error: unknown, language: Language): string {
  if (error instanceof CellFault) return `${error.title}: ${explainRowFault(error.cause, language)}`;
  if (error instanceof Refusal || isZodError(error)) return explain(error, language);
  throw error;
}

function readCell<Value>(
  table: ProductTable,
  cells: Cell[],
  column: number,
  read: (cell: Cell) => Value,
): Value | undefined {
  const cell = cells[column] ?? '';
  if (cell === '') return undefined;
  try {
    if (String(cell).length > LONGEST_CELL) throw new Refusal('too_long', { limit: LONGEST_CELL });
    if (SPREADSHEET_ERROR.test(String(cell))) throw new Refusal('cell_error', { text: cell });
    return read(cell);
  } catch (error) {
    throw new CellFault(table.titles[column] || `#${column + 1}`, error);
  }
}

export function identityOf(table: ProductTable, { cells }: SheetRow): Pick<Draft, 'id' | 'barcodes'> {
  const id = readCell(table, cells, table.uses.indexOf('id'), readId);
  const codes = table.uses.flatMap((use, column) =>
    use === 'barcode'
      ? (readCell(table, cells, column, (cell) => readCodes(cell, id !== undefined)) ?? [])
      : [],
  );
  if (codes.length > LIMITS.barcodesPerProduct) throw new Refusal('too_many_barcodes');
  return { id, barcodes: distinctCodes(codes) };
}

export function draftOf(table: ProductTable, row: SheetRow): Draft {
  const { cells } = row;
  if (cells.slice(table.titles.length).some((cell) => cell !== '')) throw new Refusal('row_too_wide');
  const read = <Value>(use: ImportField, reader: (cell: Cell) => Value): Value | undefined =>
    readCell(table, cells, table.uses.indexOf(use), reader);

  const price = cells[table.uses.indexOf('salePrice')];
  const variable = String(price).toLowerCase() === VARIABLE_PRICE;
  const fields: Draft['fields'] = {};
  const take = <Name extends keyof Draft['fields']>(name: Name, value: Draft['fields'][Name]): void => {
    if (value !== undefined) fields[name] = value;
  };
  take('name', read('name', readName));
  take('unit', read('unit', readUnit) ?? (read('byWeight', readYesNo) ? 'kg' : undefined));
  take('salePrice', variable ? undefined : read('salePrice', readPrice));
  take('costPrice', read('costPrice', readPrice));
  take(
    'vatRate',
    read('vatRate', (cell) => readVatRate(String(cell))),
  );
  take('askPrice', variable || read('askPrice', readYesNo));
  const { id, barcodes } = identityOf(table, row);
  return {
    row: row.number,
    id,
    barcodes,
    category: read('category', readName),
    fields,
    quantitiesIn: (unit) => ({
      stock: read('stock', (cell) => readAmountOf(cell, unit, price)),
      criticalLevel: read('criticalLevel', (cell) =>
        field.quantityFromZero.out.parse(readAmountOf(cell, unit, price)),
      ),
    }),
  };
}
