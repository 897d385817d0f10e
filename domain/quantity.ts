import { toDecimalText } from './fixed-point';
import { Refusal } from './refusal';

/** A quantity as an integer of thousandths: 750 is 0.750 kg, and 3000 is 3 pieces. */
export type Milli = number;

export const QUANTITY_PLACES = 3;
export const ONE: Milli = 1000;

export const UNITS = ['piece', 'kg', 'litre'] as const;
export type Unit = (typeof UNITS)[number];

/** "3" for whole amounts and "0.750" for the rest. */
export function quantityText(quantity: Milli): string {
  return toDecimalText(quantity, QUANTITY_PLACES).replace(/\.000$/, '');
}

export function fitsUnit(quantity: Milli, unit: Unit): boolean {
  return unit !== 'piece' || quantity % ONE === 0;
}

export function requireFitsUnit(quantity: Milli, product: { name: string; unit: Unit }): void {
  if (!fitsUnit(quantity, product.unit)) throw new Refusal('sold_by_piece', { name: product.name });
}
