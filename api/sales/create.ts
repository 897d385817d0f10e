import { makerOf, type Actor } from '@/api/auth/actor';
import { postToLedger, requireCustomer } from '@/api/customers/ledger';
import type { Tx } from '@/api/db/database';
import { newId } from '@/api/db/ids';
import { insertRows } from '@/api/db/statement';
import { bit, type Tables } from '@/api/db/tables';
import { placeRecord } from '@/api/registers/placement';
import { moveStock } from '@/api/stock/move';
import { once } from '@/api/sync/once';
import type { Sale, SaleInput } from '@/domain/contract/sales';
import { sumOf } from '@/domain/fixed-point';
import { LIMITS } from '@/domain/limits';
import { amountFor } from '@/domain/money';
import { paidBy, requireWithinCreditLimit, settlePayments, type PaymentLine } from '@/domain/payments';
import { Refusal } from '@/domain/refusal';
import { priceSale, type PricedLine } from '@/domain/totals';
import { loadSale, presentSale } from './load';
import { isFormerPrice, withProducts, type SoldProduct } from './products';

type SaleRow = Tables['sales'];
type Line = PricedLine<SaleInput['lines'][number] & { product: SoldProduct }>;

function lineRow(saleId: string, { product, ...line }: Line, position: number): Tables['saleLines'] {
  const cost = amountFor(line.quantity, product.costPrice);
  if (cost > LIMITS.amount) throw new Refusal('amount_too_large');
  return {
    saleId,
    position,
    id: newId(),
    productId: product.id,
    nameSnapshot: product.name,
    unit: product.unit,
    quantity: line.quantity,
    unitPrice: line.unitPrice,
    lineDiscount: line.lineDiscount,
    lineTotal: line.lineTotal,
    netTotal: line.netTotal,
    cost,
    vatRate: product.vatRate,
  };
}

function paymentRow(sale: SaleRow, { method, amount }: PaymentLine): Tables['payments'] {
  return {
    id: newId(),
    kind: 'sale',
    storeId: sale.storeId,
    sessionId: sale.sessionId,
    saleId: sale.id,
    refundId: null,
    customerId: sale.customerId,
    method,
    amount,
    reversesId: null,
    userId: sale.cashierId,
    at: sale.createdAt,
    late: sale.late,
  };
}

async function chargeAccount(tx: Tx, sale: SaleRow, amount: number): Promise<void> {
  const customer = sale.customerId ? await requireCustomer(tx.db, sale.customerId) : undefined;
  if (amount === 0) return;
  if (!customer) throw new Refusal('credit_needs_customer', {}, { field: 'customerId' });
  requireWithinCreditLimit(customer, amount);
  await postToLedger(tx, {
    customerId: customer.id,
    type: 'credit_sale',
    amount,
    refId: sale.id,
    note: '',
    userId: sale.cashierId,
    at: sale.createdAt,
  });
}

/** Prices the sale again, trusting no total from the till, and writes everything that it changes. */
async function storeSale(tx: Tx, id: string, input: SaleInput, cashierId: string): Promise<Sale> {
  const { storeId } = input;
  const { sessionId, at, late } = await placeRecord(tx, {
    storeId,
    sessionId: input.sessionId,
    at: input.createdAt,
  });
  const priced = priceSale(await withProducts(tx, input.lines, at), input.cartDiscount);
  let stalePrice = false;
  for (const { product, unitPrice } of priced.lines) {
    if (await isFormerPrice(tx, product, unitPrice)) stalePrice = true;
  }
  const settled = settlePayments(priced.total, input.payments);

  const lines = priced.lines.map((line, position) => lineRow(id, line, position));
  const sale: SaleRow = {
    id,
    clientRef: input.clientRef,
    receiptNo: input.receiptNo?.toUpperCase() ?? `S-${tx.version}`,
    storeId,
    sessionId,
    cashierId,
    customerId: input.customerId ?? null,
    subtotal: priced.subtotal,
    cartDiscount: input.cartDiscount ?? 0,
    discountTotal: priced.discountTotal,
    total: priced.total,
    cost: sumOf(lines, (line) => line.cost),
    change: settled.change,
    createdAt: at,
    receivedAt: tx.now,
    late,
    stalePrice: bit(stalePrice),
  };
  const payments = settled.payments.map((payment) => paymentRow(sale, payment));

  await chargeAccount(tx, sale, paidBy('credit', settled.payments));
  await insertRows(tx.db, 'sales', [sale]);
  await insertRows(tx.db, 'saleLines', lines);
  await insertRows(tx.db, 'payments', payments);
  await moveStock(
    tx,
    { storeId, userId: cashierId, refId: id },
    lines.map(({ productId, quantity, netTotal, cost }) => ({
      productId,
      delta: -quantity,
      reason: 'sale',
      revenue: netTotal,
      cost,
      at,
    })),
  );
  return presentSale(sale, lines, payments, []);
}

export async function createSale(tx: Tx, actor: Actor, input: SaleInput): Promise<Sale> {
  const makerId = await makerOf(tx.db, actor, input.madeBy);
  return once(tx, actor, {
    clientRef: input.clientRef,
    kind: 'sale',
    storeId: input.storeId,
    makerId,
    create: (id) => storeSale(tx, id, input, makerId),
    load: (id) => loadSale(tx.db, id),
  });
}
