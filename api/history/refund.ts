import type { Actor } from '@/api/auth/actor';
import { postToLedger } from '@/api/customers/ledger';
import type { Tx } from '@/api/db/database';
import { newId } from '@/api/db/ids';
import { insertRows } from '@/api/db/statement';
import type { Tables } from '@/api/db/tables';
import { requireOpenSession } from '@/api/cash/drawer';
import { moveStock } from '@/api/stock/move';
import { once } from '@/api/sync/once';
import type { RefundOutcome, SaleDetail } from '@/domain/contract/history';
import { paidBy, type PaymentLine } from '@/domain/payments';
import { everythingLeft, planRefund, shareReturned, type ReturnedLine } from '@/domain/refunds';
import { loadSaleFor } from './sales';

type RefundRow = Tables['refunds'];

interface RefundRequest {
  clientRef: string;
  note?: string;
  /** Without them, the sale is voided. */
  lines?: ReturnedLine[];
}

const kindOf = (request: RefundRequest): RefundRow['kind'] => (request.lines ? 'return' : 'void');

async function payBack(
  tx: Tx,
  refund: RefundRow,
  customerId: string | null,
  payments: PaymentLine[],
): Promise<void> {
  const { saleId, storeId, sessionId, userId, note, at } = refund;
  const shared = {
    saleId,
    storeId,
    sessionId,
    userId,
    customerId,
    at,
    refundId: refund.id,
    reversesId: null,
  };
  await insertRows(
    tx.db,
    'payments',
    payments.map((payment) => ({ id: newId(), kind: 'refund', late: 0, ...shared, ...payment })),
  );
  const credit = paidBy('credit', payments);
  if (credit === 0 || !customerId) return;
  await postToLedger(tx, {
    customerId,
    type: 'credit_sale',
    amount: -credit,
    refId: saleId,
    note,
    userId,
    at,
  });
}

async function storeRefund(
  tx: Tx,
  id: string,
  userId: string,
  sale: SaleDetail,
  request: RefundRequest,
): Promise<void> {
  const { storeId } = sale;
  const stored = await tx.db
    .selectFrom('saleLines')
    .select(['position', 'cost'])
    .where('saleId', '=', sale.id)
    .orderBy('position')
    .execute();
  const lines = sale.lines.map((line, index) => ({ ...line, ...stored[index]! }));
  const plan = planRefund({ ...sale, lines }, request.lines ?? everythingLeft(lines));
  const session = await requireOpenSession(tx.db, storeId);

  const refund: RefundRow = {
    id,
    saleId: sale.id,
    kind: kindOf(request),
    storeId,
    sessionId: session.id,
    userId,
    total: plan.total,
    note: request.note ?? '',
    at: tx.now,
  };
  const returned = plan.lines.map(({ line, quantity, amount }) => ({
    refundId: id,
    position: line.position,
    productId: line.productId,
    quantity,
    amount,
    cost: shareReturned(line.cost, line, quantity),
    vatRate: line.vatRate,
  }));
  await insertRows(tx.db, 'refunds', [refund]);
  await insertRows(tx.db, 'refundLines', returned);
  await payBack(tx, refund, sale.customerId, plan.payments);
  await moveStock(
    tx,
    { storeId, userId, refId: sale.id },
    returned.map(({ productId, quantity, amount, cost }) => ({
      productId,
      delta: quantity,
      reason: refund.kind,
      revenue: 0 - amount,
      cost: 0 - cost,
      at: refund.at,
    })),
  );
}

export async function refundSale(
  tx: Tx,
  actor: Actor,
  saleId: string,
  request: RefundRequest,
): Promise<RefundOutcome> {
  const before = await loadSaleFor(tx.db, actor, saleId);

  async function load(id: string): Promise<RefundOutcome> {
    const sale = await loadSaleFor(tx.db, actor, saleId);
    return { sale, refunds: sale.refunds.find((refund) => refund.id === id)!.payments };
  }

  return once(tx, actor, {
    clientRef: request.clientRef,
    kind: `${kindOf(request)}:${saleId}`,
    storeId: before.storeId,
    create: (id) => storeRefund(tx, id, actor.id, before, request).then(() => load(id)),
    load,
  });
}
