import { apportion, scale, sumOf } from './fixed-point';
import type { Minor } from './money';
import { paidBy, type PaymentLine } from './payments';
import { quantityText, requireFitsUnit, type Milli, type Unit } from './quantity';
import { conflict, Refusal } from './refusal';

export interface RefundableLine {
  id: string;
  nameSnapshot: string;
  unit: Unit;
  quantity: Milli;
  netTotal: Minor;
  returnedQuantity: Milli;
}

export interface RefundableSale<Line extends RefundableLine> {
  lines: readonly Line[];
  /** As stored, so without the change. */
  payments: readonly PaymentLine[];
  refunds: readonly { payments: readonly PaymentLine[] }[];
}

export interface ReturnedLine {
  lineId: string;
  quantity: Milli;
}

export interface RefundPlan<Line> {
  lines: { line: Line; quantity: Milli; amount: Minor }[];
  total: Minor;
  payments: PaymentLine[];
}

export function quantityLeft(line: RefundableLine): Milli {
  return line.quantity - line.returnedQuantity;
}

/** What a void brings back. */
export function everythingLeft(lines: readonly RefundableLine[]): ReturnedLine[] {
  return lines
    .map((line) => ({ lineId: line.id, quantity: quantityLeft(line) }))
    .filter(({ quantity }) => quantity > 0);
}

/** The part of a line's figure that comes back now. The running total is rounded, so the parts add up to it. */
export function shareReturned(figure: Minor, line: RefundableLine, quantity: Milli): Minor {
  const upTo = (returned: Milli): Minor => scale(figure, returned, line.quantity);
  return upTo(line.returnedQuantity + quantity) - upTo(line.returnedQuantity);
}

function requireReturnable(line: RefundableLine, quantity: Milli): void {
  const name = line.nameSnapshot;
  requireFitsUnit(quantity, { name, unit: line.unit });
  if (quantity > quantityLeft(line)) {
    throw new Refusal('return_too_many', { name, left: quantityText(quantityLeft(line)) });
  }
}

/** A line that is named twice counts once, with both quantities. */
function quantitiesByLine(
  lines: readonly RefundableLine[],
  wanted: readonly ReturnedLine[],
): Map<string, Milli> {
  const byId = new Map(lines.map((line) => [line.id, line]));
  const quantities = new Map<string, Milli>();
  for (const { lineId, quantity } of wanted) {
    const line = byId.get(lineId);
    if (!line) throw new Refusal('line_not_in_sale');
    const together = (quantities.get(lineId) ?? 0) + quantity;
    requireReturnable(line, together);
    quantities.set(lineId, together);
  }
  return quantities;
}

/** What a return refunds, and how: in the sale's own methods, in proportion to what each has left. */
export function planRefund<Line extends RefundableLine>(
  sale: RefundableSale<Line>,
  wanted: readonly ReturnedLine[],
): RefundPlan<Line> {
  if (everythingLeft(sale.lines).length === 0) throw conflict('nothing_left_to_refund');
  const quantities = quantitiesByLine(sale.lines, wanted);
  const lines = sale.lines.flatMap((line) => {
    const quantity = quantities.get(line.id);
    return quantity ? [{ line, quantity, amount: shareReturned(line.netTotal, line, quantity) }] : [];
  });
  if (lines.length === 0) throw new Refusal('return_empty');

  const total = sumOf(lines, (line) => line.amount);
  const refunded = sale.refunds.flatMap((refund) => refund.payments);
  const paidIn = [...new Set(sale.payments.map((payment) => payment.method))];
  const shares = apportion(
    total,
    paidIn.map((method) => paidBy(method, sale.payments) - paidBy(method, refunded)),
  );
  const payments = paidIn.map((method, index) => ({ method, amount: shares[index] ?? 0 }));
  return { lines, total, payments: payments.filter((payment) => payment.amount > 0) };
}
