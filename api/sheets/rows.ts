import { LIMITS } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';

/** A number is one that a workbook stored as such, so it has no marks to misread. */
export type Cell = string | number;

export interface SheetRow {
  /** As a spreadsheet shows it. */
  number: number;
  cells: Cell[];
}

/** Tells the sheet, or the separator, that gives the expected table from the others. */
export type IsWanted = (rows: SheetRow[]) => boolean;

/** How many filled rows may come before the data. */
export const HEADER_ROWS = 30;
export const MOST_COLUMNS = 256;
const MOST_CELLS = 5_000_000;
const MOST_SHARED_TEXTS = 20_000;
const EXCEL_LAST_ROW = 1_048_576;

export const tooManyRows = (): Refusal => new Refusal('file_too_many_rows', {}, { status: 413 });
export const unpacksTooLarge = (): Refusal => new Refusal('file_unpacks_too_large', {}, { status: 413 });

/** Keeps the rows that hold something, and stops a reader as soon as a limit is passed. */
export class RowCollector {
  readonly rows: SheetRow[] = [];
  private cellCount = 0;
  private readonly texts = new Map<string, string>();

  /** Units, categories and prices repeat, so a long file keeps one copy of each. */
  private shared(cell: Cell): Cell {
    if (typeof cell !== 'string') return cell;
    const text = cell.trim();
    const known = this.texts.get(text);
    if (known === undefined && this.texts.size < MOST_SHARED_TEXTS) this.texts.set(text, text);
    return known ?? text;
  }

  add(number: number, read: Cell[]): void {
    if (number > EXCEL_LAST_ROW) throw tooManyRows();
    const length = Math.min(read.length, MOST_COLUMNS);
    const cells = Array.from({ length }, (_, column) => this.shared(read[column] ?? ''));
    if (cells.every((cell) => cell === '')) return;
    if (this.rows.push({ number, cells }) > LIMITS.importRows + HEADER_ROWS) throw tooManyRows();
    this.cellCount += cells.length;
    if (this.cellCount > MOST_CELLS) throw unpacksTooLarge();
  }
}
