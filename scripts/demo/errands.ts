import { createEntry } from '@/api/cash/entries';
import { collect } from '@/api/customers/collections';
import { requireCustomer } from '@/api/customers/ledger';
import type { Tx } from '@/api/db/database';
import { newId } from '@/api/db/ids';
import { refundSale } from '@/api/history/refund';
import { saveDelivery } from '@/api/stock/sheets';
import { currentLevel } from '@/api/stock/timeline';
import type { CashEntryInput } from '@/domain/contract/cash';
import type { Sale } from '@/domain/contract/sales';
import { ONE } from '@/domain/quantity';
import type { Shift } from './selling';
import { fullLevelOf } from './set-up';

const LIRA = 100;

/** Something other than a sale, done straight after the sale given. */
type Errand = (tx: Tx, shift: Shift, sale: Sale) => Promise<unknown>;

async function receiveDelivery(tx: Tx, { shop, storeId }: Shift): Promise<void> {
  const lines = [];
  for (const product of shop.products.filter(({ ends }) => !ends)) {
    const level = await currentLevel(tx.db, { storeId, productId: product.id });
    const quantity = Math.floor((fullLevelOf(product) - level.quantity) / ONE) * ONE;
    if (quantity > 0) lines.push({ productId: product.id, quantity });
  }
  await saveDelivery(tx, shop.manager, { clientRef: newId(), storeId, lines });
}

async function collectHalfADebt(tx: Tx, { shop, cashier, sessionId, random }: Shift): Promise<void> {
  const { id, balance } = await requireCustomer(tx.db, random.pick(shop.customerIds));
  const amount = Math.floor(balance / 2 / LIRA) * LIRA;
  const method = random.pick(['cash', 'cash', 'card', 'transfer'] as const);
  if (amount > 0) await collect(tx, cashier, id, { clientRef: newId(), sessionId, amount, method });
}

const returnALine: Errand = (tx, { shop }, { id, lines: [line] }) =>
  refundSale(tx, shop.manager, id, {
    clientRef: newId(),
    note: 'Changed their mind',
    lines: [{ lineId: line!.id, quantity: line!.quantity }],
  });

const voidTheSale: Errand = (tx, { shop }, { id }) =>
  refundSale(tx, shop.manager, id, { clientRef: newId(), note: 'Rung up by mistake' });

const entry =
  (type: CashEntryInput['type'], category: string, method: CashEntryInput['method'], lira: number): Errand =>
  (tx, { shop, storeId, sessionId, random }) => {
    const amount = (lira + random.below(lira)) * LIRA;
    return createEntry(tx, shop.manager, {
      clientRef: newId(),
      storeId,
      sessionId,
      type,
      category,
      method,
      amount,
    });
  };

/** Each falls on today, and on every so many days before it. */
const ERRANDS: [everyDays: number, errand: Errand][] = [
  [7, receiveDelivery],
  [2, returnALine],
  [1, entry('expense', 'Staff meals', 'cash', 60)],
  [2, collectHalfADebt],
  [9, voidTheSale],
  [5, entry('income', 'Bottle deposits', 'cash', 40)],
  [15, entry('expense', 'Electricity', 'transfer', 1500)],
];

export function errandsOf(daysAgo: number): Errand[] {
  return ERRANDS.filter(([everyDays]) => daysAgo % everyDays === 0).map(([, errand]) => errand);
}
