import { apportion, sumOf } from './fixed-point';
import { LIMITS } from './limits';
import { amountFor, type Minor } from './money';
import type { Milli } from './quantity';
import { Refusal } from './refusal';

export interface LineToPrice {
  quantity: Milli;
  unitPrice: Minor;
  lineDiscount?: Minor;
}

export interface SaleTotals {
  subtotal: Minor;
  discountTotal: Minor;
  total: Minor;
}

export type PricedLine<Line> = Line & {
  lineDiscount: Minor;
  lineTotal: Minor;
  /** The line total less its share of the cart discount. Returns, VAT and profit use this. */
  netTotal: Minor;
};

export function lineTotalOf(line: LineToPrice): Minor {
  const gross = amountFor(line.quantity, line.unitPrice);
  if (gross > LIMITS.amount) throw new Refusal('amount_too_large');
  const lineTotal = gross - (line.lineDiscount ?? 0);
  if (lineTotal < 0) throw new Refusal('line_discount_too_large');
  return lineTotal;
}

export function priceSale<Line extends LineToPrice>(
  lines: readonly Line[],
  cartDiscount: Minor = 0,
): SaleTotals & { lines: PricedLine<Line>[] } {
  const priced = lines.map((line) => {
    const lineTotal = lineTotalOf(line);
    // On Node 20, a spread followed by new keys costs fifteen times as much.
    return Object.assign({}, line, { lineDiscount: line.lineDiscount ?? 0, lineTotal, netTotal: lineTotal });
  });
  const lineDiscounts = sumOf(priced, (line) => line.lineDiscount);
  const subtotal = sumOf(priced, (line) => line.lineTotal) + lineDiscounts;
  const discountTotal = lineDiscounts + cartDiscount;
  if (subtotal > LIMITS.amount) throw new Refusal('amount_too_large');
  if (discountTotal > subtotal) throw new Refusal('cart_discount_too_large');

  const shares = apportion(
    cartDiscount,
    priced.map((line) => line.lineTotal),
  );
  priced.forEach((line, index) => (line.netTotal -= shares[index] ?? 0));
  return { lines: priced, subtotal, discountTotal, total: subtotal - discountTotal };
}
