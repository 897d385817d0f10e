import { salesApi, type SaleInput } from '@/domain/contract/sales';
import type { Minor } from '@/domain/money';
import { paidBy } from '@/domain/payments';
import { till } from '@/services/device';

/** Resolves once the sale stands. One with a credit line first gives the server a moment to refuse it. */
export async function recordSale(body: SaleInput, total: Minor): Promise<void> {
  const item = till.itemFor('sale', salesApi.create, { body }, total);
  await (paidBy('credit', body.payments) > 0 ? till.queue.addAndAwait(item) : till.queue.add(item));
}
