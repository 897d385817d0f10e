import { readSheet } from '@/api/sheets/read';
import { HEADER_ROWS, tooManyRows, type SheetRow } from '@/api/sheets/rows';
import type { ColumnUse, ImportReport } from '@/domain/contract/product-import';
import { fromCsvText } from '@/domain/csv';
import { LIMITS } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';
import { findHeader, matchColumns } from './columns';
import { asPlainRows, withTaxColumn } from './other-tills';

const SAMPLES = 3;
const LONGEST_SAMPLE = 120;

export interface ProductTable {
  headerFound: boolean;
  /** Empty where the file has none. */
  titles: string[];
  uses: ColumnUse[];
  rows: SheetRow[];
}

interface Choices {
  storeName: string;
  columns?: ColumnUse[];
  noHeader?: boolean;
}

const filledCells = ({ cells }: SheetRow): number => cells.filter((cell) => cell !== '').length;

export async function readProductTable(
  file: Buffer,
  { storeName, columns, noHeader }: Choices,
): Promise<ProductTable> {
  const all = file.length > 0 ? await readSheet(file, (rows) => findHeader(rows) >= 0) : [];
  const found = findHeader(all);
  // Unknown titles are taken to be the first row that is more than a heading.
  const at =
    found >= 0
      ? found
      : Math.max(
          0,
          all.slice(0, HEADER_ROWS).findIndex((row) => filledCells(row) > 1),
        );
  const titles = (all[at]?.cells ?? []).map((cell) =>
    noHeader ? '' : String(cell).slice(0, LONGEST_SAMPLE * 2),
  );
  const matched = withTaxColumn(titles, matchColumns(titles, storeName));
  const uses = columns ? titles.map((_, column) => columns[column] ?? '') : matched;

  // A printed list repeats its titles on each page.
  const isHeader = ({ cells }: SheetRow): boolean =>
    !noHeader && titles.every((title, column) => title === (cells[column] ?? ''));
  const rows = all.slice(noHeader ? at : at + 1).filter((row) => !isHeader(row));
  if (rows.length === 0) throw new Refusal('file_empty');
  if (rows.length > LIMITS.importRows) throw tooManyRows();
  return { headerFound: found >= 0, titles, uses, rows: asPlainRows(rows, titles, uses) };
}

export function describeColumns({ titles, uses, rows }: ProductTable): ImportReport['columns'] {
  const first = rows.slice(0, 100);
  return titles.map((title, column) => ({
    title,
    use: uses[column] ?? '',
    samples: first
      .map(({ cells }) => fromCsvText(String(cells[column] ?? '')).slice(0, LONGEST_SAMPLE))
      .filter(Boolean)
      .slice(0, SAMPLES),
  }));
}
