import { saleInput, type SaleInput } from '@/domain/contract/sales';
import type { StaffUser } from '@/domain/contract/staff';
import { moneyText } from '@/domain/money';
import { paidBy, type MoneyMethod, type PaymentLine } from '@/domain/payments';
import { can } from '@/domain/permissions';
import type { QueueItem } from './item';

export function saleIn(item: QueueItem): SaleInput | undefined {
  return item.kind === 'sale' ? saleInput.safeParse(item.body).data : undefined;
}

export function customerIdIn({ kind, path, body }: QueueItem): string | undefined {
  if (kind === 'collection') return path.split('/')[2];
  return typeof body.customerId === 'string' ? body.customerId : undefined;
}

/** The part of the payment that a manager would change: a sale's credit, or else all of it. */
export function changeableAmount(item: QueueItem): number {
  return paidBy('credit', saleIn(item)?.payments ?? []) || item.amount;
}

/** The fields of the body to replace, for that part to be paid by another method. */
export function paidInsteadBy(item: QueueItem, method: MoneyMethod): Record<string, unknown> {
  const sale = saleIn(item);
  if (!sale) return { method };
  const kept =
    paidBy('credit', sale.payments) > 0 ? sale.payments.filter((line) => line.method !== 'credit') : [];
  const lines: PaymentLine[] = [...kept, { method, amount: changeableAmount(item) }];
  return { payments: lines.map((line) => ({ ...line, amount: moneyText(line.amount) })) };
}

/** Tills are shared, so an item's contents are only for its maker and the managers of its store. */
export function mayRead({ id, role, storeIds }: StaffUser, item: QueueItem): boolean {
  if (item.makerId === id || can(role, 'useEveryStore')) return true;
  return can(role, 'settleQueue') && storeIds.includes(item.storeId);
}
