import { scale, toDecimalText } from './fixed-point';
import { ONE, type Milli } from './quantity';

/** Money as an integer of minor units: 2500 is 25.00. */
export type Minor = number;

export const MONEY_PLACES = 2;

export function moneyText(amount: Minor): string {
  return toDecimalText(amount, MONEY_PLACES);
}

export function amountFor(quantity: Milli, unitPrice: Minor): Minor {
  return scale(unitPrice, quantity, ONE);
}

/** `hundredths` is the percentage with two decimals: 1250 is 12.5%. */
export function percentOf(amount: Minor, hundredths: number): Minor {
  return scale(amount, hundredths, 10_000);
}

/** Prices include VAT, so this is the part of the amount that is tax. */
export function vatWithin(amount: Minor, ratePercent: number): Minor {
  return scale(amount, ratePercent, 100 + ratePercent);
}
