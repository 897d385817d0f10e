import type { Sale, SaleLine } from './contract/sales';
import { vatWithin, type Minor } from './money';
import { paidBy, type PaymentLine } from './payments';

export type ReceiptLine = Pick<
  SaleLine,
  'nameSnapshot' | 'unit' | 'quantity' | 'unitPrice' | 'lineDiscount' | 'lineTotal' | 'netTotal' | 'vatRate'
>;

/** What a receipt shows. A stored sale is one, and a till makes one without the server. */
export interface Receipt extends Pick<
  Sale,
  'receiptNo' | 'storeId' | 'customerId' | 'createdAt' | 'status' | 'cartDiscount' | 'total' | 'change'
> {
  lines: readonly ReceiptLine[];
  /** As stored, so without the change. */
  payments: readonly PaymentLine[];
}

export function vatByRate(lines: readonly ReceiptLine[]): { rate: number; vat: Minor }[] {
  const totals = new Map<number, Minor>();
  for (const { vatRate, netTotal } of lines) totals.set(vatRate, (totals.get(vatRate) ?? 0) + netTotal);
  return [...totals]
    .filter(([rate]) => rate > 0)
    .sort(([a], [b]) => a - b)
    .map(([rate, total]) => ({ rate, vat: vatWithin(total, rate) }));
}

/** What the customer handed over: the cash includes the change. */
export function tenderedOf({ payments, change }: Pick<Receipt, 'payments' | 'change'>): PaymentLine[] {
  const cash = paidBy('cash', payments) + change;
  const others = payments.filter(({ method }) => method !== 'cash');
  return cash > 0 ? [...others, { method: 'cash', amount: cash }] : others;
}
