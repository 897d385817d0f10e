import type { Language } from '@/locales/strings';
import type { Minor } from './money';
import type { Milli } from './quantity';
import { prefillMoney, prefillQuantity } from './typed-number';

/** `code` is a barcode or phone number, which a spreadsheet would otherwise round or strip of zeros. */
export type CsvCell =
  string | number | null | undefined | { money: Minor } | { quantity: Milli } | { code: string };
export type CsvRows = readonly (readonly CsvCell[])[];

const BYTE_ORDER_MARK = '\ufeff';
// Text that only looks escaped is escaped again, so that `fromCsvText` gives back exactly what was written.
const FORMULA_START = /^'*(\s*[=+\-@]|[\t\r])/;

const asText = (text: string): string => (FORMULA_START.test(text) ? `'${text}` : text);

/** Undoes what `toCsv` adds to keep a spreadsheet from changing text or a code. */
export function fromCsvText(cell: string): string {
  if (cell.startsWith("'") && FORMULA_START.test(cell)) return cell.slice(1);
  return /^="([^"]*)"$/.exec(cell)?.[1] ?? cell;
}

function cellText(cell: CsvCell, language: Language): string {
  if (cell === null || cell === undefined) return '';
  if (typeof cell === 'string') return asText(cell);
  if (typeof cell === 'number') return language === 'tr' ? String(cell).replace('.', ',') : String(cell);
  if ('money' in cell) return prefillMoney(cell.money, language);
  if ('quantity' in cell) return prefillQuantity(cell.quantity, language);
  return /^\d+$/.test(cell.code) ? `="${cell.code}"` : asText(cell.code);
}

/** A file that Excel opens correctly in the given language. */
export async function toCsv(rows: CsvRows, language: Language): Promise<string> {
  const { default: papa } = await import('papaparse');
  const cells = rows.map((row) => row.map((cell) => cellText(cell, language)));
  return BYTE_ORDER_MARK + papa.unparse(cells, { delimiter: language === 'tr' ? ';' : ',' });
}
