import type { Language } from '@/locales/strings';
import { fromDecimalText } from './fixed-point';
import { LIMITS } from './limits';
import { MONEY_PLACES, moneyText, type Minor } from './money';
import { fitsUnit, QUANTITY_PLACES, quantityText, type Milli, type Unit } from './quantity';
import { Refusal } from './refusal';

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Turns a number as people type it, with either decimal mark, into an integer of 10^-places. */
function readTyped(typed: string, places: number, threeDigitsAreDecimals: boolean): number {
  const text = typed.trim().replace(/\s/g, ' ').replace('−', '-');
  const digits = text.replace(/^[+-]/, '');
  if (!threeDigitsAreDecimals && THOUSANDS_OR_DECIMALS.test(digits)) {
    throw new Refusal('number_ambiguous', { text, plain: text.replace(/[.,]/, '') });
  }
  const plain = PLAIN.exec(digits);
  const grouped = plain ? null : GROUPED.exec(digits);
  if (!/\d/.test(digits) || !(plain ?? grouped)) throw new Refusal('number_unreadable', { text });

  const whole = (plain?.[1] ?? grouped?.[1] ?? '').replace(/\D/g, '');
  const fraction = (plain?.[2] ?? grouped?.[3] ?? '').replace(/0+$/, '');
  if (fraction.length > places) throw new Refusal('number_too_precise', { text, places });
  return fromDecimalText(`${text.startsWith('-') ? '-' : ''}0${whole}.${fraction}`, places);
}

export function readMoney(typed: string): Minor {
  const amount = readTyped(typed, MONEY_PLACES, false);
  if (Math.abs(amount) > LIMITS.amount) throw new Refusal('amount_too_large');
  return amount;
}

export function readQuantity(typed: string, unit: Unit): Milli {
  const quantity = readTyped(typed, QUANTITY_PLACES, unit !== 'piece');
  if (Math.abs(quantity) > LIMITS.quantity) throw new Refusal('quantity_too_large');
  if (!fitsUnit(quantity, unit)) throw new Refusal('whole_pieces');
  return quantity;
}

const withMark = (text: string, language: Language): string =>
  language === 'tr' ? text.replace('.', ',') : text;

/** Text for a field. It has no thousands marks, so it reads back as itself. */
export function prefillMoney(amount: Minor, language: Language): string {
  return withMark(moneyText(amount), language);
}

export function prefillQuantity(quantity: Milli, language: Language): string {
  return withMark(quantityText(quantity), language);
}
