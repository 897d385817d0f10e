import type { FigureQuery } from '@/domain/contract/summary';
import type { Format } from '@/domain/format';
import type { Minor } from '@/domain/money';
import type { Method } from '@/domain/payments';
import type { Milli, Unit } from '@/domain/quantity';
import { commonStrings } from '@/locales/common';
import { summaryStrings } from '@/locales/summary';
import { translator, type TranslatorOf } from '@/locales/translate';

export interface Cell {
  value: { money: Minor } | { quantity: Milli; unit: Unit } | number;
  /** Shows a plus before an amount above zero. */
  signed?: boolean;
  /** The records behind it. With `negated`, the cell shows their sum as money going out. */
  records?: FigureQuery;
  negated?: boolean;
  /** A count, an average or a rounded share has no records of its own, and opens those of this total. */
  basis?: { label: string; cell: Cell };
}

export type Mood = 'green' | 'amber' | 'red' | 'blue';

export interface Line {
  key: string;
  label: string;
  hint?: string;
  /** One per column. A line with a single cell has it in the first. */
  cells: Cell[];
  total?: boolean;
  mood?: Mood;
  method?: Method;
}

/** One part of the Daily summary. The screen, the printout and the CSV are all drawn from these. */
export interface Section {
  key: string;
  title: string;
  notes?: string[];
  verdict?: { label: string; mood: Mood };
  columns?: string[];
  lines: Line[];
}

export interface Wording {
  format: Format;
  t: TranslatorOf<typeof summaryStrings>;
  common: TranslatorOf<typeof commonStrings>;
}

export function wordingOf(format: Format): Wording {
  const { language } = format;
  return { format, t: translator(summaryStrings, language), common: translator(commonStrings, language) };
}

export const moneyCell = (money: Minor, records?: FigureQuery): Cell => ({ value: { money }, records });
export const outgoingCell = (money: Minor, records: FigureQuery): Cell => ({
  ...moneyCell(0 - money, records),
  negated: true,
});

/** The total whose records a cell opens, if it opens any. */
export const totalBehind = (cell: Cell | undefined): Cell | undefined =>
  cell?.basis?.cell ?? (cell?.records && cell);

export function isZero({ value }: Cell): boolean {
  return (typeof value === 'number' ? value : 'money' in value ? value.money : value.quantity) === 0;
}

export function cellText({ value, signed }: Cell, format: Format): string {
  if (typeof value === 'number') return format.count(value);
  if ('quantity' in value) return format.quantity(value.quantity, value.unit);
  return signed ? format.signedMoney(value.money) : format.money(value.money);
}
