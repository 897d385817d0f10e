import { sumOf } from './fixed-point';
import { moneyText, type Minor } from './money';
import { Refusal } from './refusal';

/** Methods that move money now. Credit only moves a customer's balance. */
export const MONEY_METHODS = ['cash', 'card', 'transfer'] as const;
export const METHODS = [...MONEY_METHODS, 'credit'] as const;
export type MoneyMethod = (typeof MONEY_METHODS)[number];
export type Method = (typeof METHODS)[number];

export interface PaymentLine {
  method: Method;
  amount: Minor;
}

export function paidBy(method: Method, lines: readonly PaymentLine[]): Minor {
  return sumOf(lines, (line) => (line.method === method ? line.amount : 0));
}

/** Turns what was handed over into what is stored as paid, and the change. Only cash may exceed the total. */
export function settlePayments(
  total: Minor,
  tendered: readonly PaymentLine[],
): { payments: PaymentLine[]; change: Minor } {
  const change = sumOf(tendered, (line) => line.amount) - total;
  if (change < 0) throw new Refusal('payments_short', { amount: moneyText(-change) });
  if (change > paidBy('cash', tendered)) throw new Refusal('only_cash_exceeds');

  let unreturned = change;
  const payments = tendered.map(({ method, amount }) => {
    const returned = method === 'cash' ? Math.min(amount, unreturned) : 0;
    unreturned -= returned;
    return { method, amount: amount - returned };
  });
  return { payments: payments.filter((line) => line.amount > 0), change };
}

export function requireWithinCreditLimit(
  customer: { balance: Minor; creditLimit: Minor | null },
  credit: Minor,
): void {
  if (credit > 0 && customer.creditLimit !== null && customer.balance + credit > customer.creditLimit) {
    throw new Refusal('credit_limit_exceeded');
  }
}
