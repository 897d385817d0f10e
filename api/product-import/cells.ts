import type { Cell } from '@/api/sheets/rows';
import { isGtin } from '@/domain/barcodes';
import * as field from '@/domain/contract/fields';
import { fromCsvText } from '@/domain/csv';
import type { Minor } from '@/domain/money';
import { fitsUnit, ONE, type Milli, type Unit } from '@/domain/quantity';
import { Refusal } from '@/domain/refusal';
import { readMoney, readQuantity } from '@/domain/typed-number';
import { squash } from './columns';

/** Loyverse's word for a price that is asked at the till. */
export const VARIABLE_PRICE = 'variable';

const CURRENCY = /^(-?)(?:[₺$€£]|TL|TRY|USD|EUR|GBP)\s*|\s?(?:[₺$€£]|TL|TRY|USD|EUR|GBP)$/gi;
const SCIENTIFIC = /^\d(?:[.,]\d+E\+?|E\+)\d+$/i;
/** Excel keeps 15 digits of a number. */
const EXACT_IN_EXCEL = 1e15;

/** A word of another alphabet, taken for Latin text, is nothing but accented letters. */
const isGarbled = (word: string): boolean =>
  /^[À-ÿĞİŞğış]{3,}$/.test(word) && word.replace(/[ÇĞİÖŞÜçğıöşü]/g, '').length > 1;

const wordsFor = <Value>(lists: [Value, string][]): Map<string, Value> =>
  new Map(lists.flatMap(([value, words]) => words.split(' ').map((word) => [word, value] as const)));

const UNIT_WORDS = wordsFor<Unit>([
  [
    'piece',
    'piece pieces pc pcs each ea unit units item pack box bottle adet ad adt tane paket pk kutu koli sise',
  ],
  ['kg', 'kg kgs kilo kilogram kilograms'],
  ['litre', 'litre litres liter liters l lt ltr'],
]);
const YES_NO_WORDS = wordsFor([
  [true, 'yes y true 1 x evet e dogru'],
  [false, 'no n false 0 hayir h yanlis'],
]);

export function readName(cell: Cell): string {
  const name = field.name.parse(fromCsvText(String(cell)));
  if (name.split(/\P{L}+/u).some(isGarbled)) throw new Refusal('cell_garbled', { text: name });
  return name;
}

export function readId(cell: Cell): string {
  const id = field.id.safeParse(cell).data;
  if (!id) throw new Refusal('cell_id', { text: cell });
  return id;
}

export function readUnit(cell: Cell): Unit {
  const unit = UNIT_WORDS.get(squash(cell));
  if (!unit) throw new Refusal('cell_unit', { text: cell });
  return unit;
}

export function readYesNo(cell: Cell): boolean {
  const answer = YES_NO_WORDS.get(squash(cell));
  if (answer === undefined) throw new Refusal('cell_yes_no', { text: cell });
  return answer;
}

/** A formula's result has more decimals than the sheet shows, so a stored number is rounded. */
const rounded = (value: number, factor: number): number =>
  Math.round(Number((value * factor).toPrecision(15)));

export function readPrice(cell: Cell): Minor {
  const amount = typeof cell === 'number' ? rounded(cell, 100) : readMoney(cell.replace(CURRENCY, '$1'));
  return field.moneyFromZero.out.parse(amount);
}

/** `price` is the row's price as written. A weight of 1.250 beside a price of 12,50 may well be thousands. */
export function readAmountOf(cell: Cell, unit: Unit, price: Cell = ''): Milli {
  if (typeof cell === 'string') {
    const mark = /^-?[1-9]\d{0,2}([.,])\d{3}$/.exec(cell)?.[1];
    const priceMark = typeof price === 'string' ? /([.,])\d{1,2}(?!.*\d)/.exec(price)?.[1] : undefined;
    return readQuantity(cell, mark && priceMark && mark !== priceMark ? 'piece' : unit);
  }
  const quantity = field.signedQuantity.out.parse(rounded(cell, ONE));
  if (!fitsUnit(quantity, unit)) throw new Refusal('whole_pieces');
  return quantity;
}

function codeFromNumber(value: number): string {
  if (value >= EXACT_IN_EXCEL)
    throw new Refusal('cell_code_damaged', { text: value.toExponential(2).toUpperCase() });
  // A UPC typed into a number cell has lost its leading zero, and would never scan without it.
  return String(value).length === 11 && isGtin(`0${value}`) ? `0${value}` : String(value);
}

/** `asWritten` is for our own export, where a cell is exactly one code, however odd. */
export function readCodes(cell: Cell, asWritten: boolean): string[] {
  if (typeof cell === 'number') return [codeFromNumber(cell)];
  if (/^\d{1,20}$/.test(cell)) return [cell];
  if (SCIENTIFIC.test(cell)) throw new Refusal('cell_code_damaged', { text: cell });
  const text = field.text.parse(fromCsvText(cell));
  if (asWritten) return [field.barcode.parse(text)];

  // A number format adds marks and decimals, and an apostrophe is how people keep leading zeros.
  const bare = text.replace(/^'(?=\d+$)/, '').replace(/^(\d{8,})[.,]0{1,2}$/, '$1');
  const digits = bare.replace(/[\s.,]/g, '');
  const listed = bare.split(/[\s,;|/]+/).filter(Boolean);
  if (listed.length > 0 && listed.every((code) => /^\d{5,}$/.test(code)))
    return listed.map((code) => field.barcode.parse(code));
  if (isGtin(digits)) return [digits];
  return bare.split(/[|\n]/).map((code) => field.barcode.parse(code));
}
