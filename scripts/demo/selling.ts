import { requireCustomer } from '@/api/customers/ledger';
import type { Tx } from '@/api/db/database';
import { newId } from '@/api/db/ids';
import { createSale } from '@/api/sales/create';
import { currentLevel } from '@/api/stock/timeline';
import type { Random } from '@/bench/shop/random';
import type { Sale, SaleInput } from '@/domain/contract/sales';
import { amountFor, percentOf, type Minor } from '@/domain/money';
import { ONE } from '@/domain/quantity';
import { priceSale } from '@/domain/totals';
import { CRITICAL_LEVEL, type Branch, type Shop } from './set-up';

const BANKNOTE = 5000;
const TENTH = 1000;

/** One store's register session. */
export interface Shift extends Branch {
  shop: Shop;
  sessionId: string;
  random: Random;
}

async function fillBasket(tx: Tx, { shop, storeId, random }: Shift): Promise<SaleInput['lines']> {
  const byDemand = shop.products.flatMap((product) => Array.from({ length: product.demand }, () => product));
  const picks = Array.from({ length: 1 + random.below(5) }, () => random.pick(byDemand));
  const lines: SaleInput['lines'] = [];
  for (const { id: productId, price, unit, ends } of new Set(picks)) {
    const { quantity: level } = await currentLevel(tx.db, { storeId, productId });
    const wanted = unit ? 250 + 5 * random.below(250) : random.pick([1, 1, 1, 2, 2, 3]) * ONE;
    const quantity = Math.min(wanted, level - (ends === 'critical' ? CRITICAL_LEVEL / 2 : 0));
    if (quantity <= 0) continue;
    const lineDiscount = random.chance(1 / 25) ? percentOf(amountFor(quantity, price), TENTH) : 0;
    lines.push({ productId, quantity, unitPrice: price, lineDiscount });
  }
  return lines;
}

async function settle(
  tx: Tx,
  { shop, random }: Shift,
  total: Minor,
): Promise<Pick<SaleInput, 'payments' | 'customerId'>> {
  const inNotes = (due: Minor) => ({ method: 'cash', amount: Math.ceil(due / BANKNOTE) * BANKNOTE }) as const;
  if (random.chance(1 / 14)) {
    const { id, balance, creditLimit } = await requireCustomer(tx.db, random.pick(shop.customerIds));
    if (balance + total <= (creditLimit ?? Infinity)) {
      return { customerId: id, payments: [{ method: 'credit', amount: total }] };
    }
  }
  if (total > 2 * BANKNOTE && random.chance(1 / 10)) {
    return { payments: [{ method: 'card', amount: total - BANKNOTE }, inNotes(BANKNOTE)] };
  }
  if (random.chance(1 / 2)) return { payments: [inNotes(total)] };
  return { payments: [{ method: random.chance(1 / 12) ? 'transfer' : 'card', amount: total }] };
}

/** Gives nothing when all that the customer wanted has run out. */
export async function serveCustomer(tx: Tx, shift: Shift): Promise<Sale | undefined> {
  const { storeId, sessionId, random, receipts } = shift;
  const lines = await fillBasket(tx, shift);
  if (lines.length === 0) return undefined;
  const cartDiscount = random.chance(1 / 15) ? percentOf(priceSale(lines).total, TENTH / 2) : 0;
  return createSale(tx, random.chance(1 / 5) ? shift.shop.manager : shift.cashier, {
    clientRef: newId(),
    receiptNo: `${receipts.prefix}-${++receipts.count}`,
    storeId,
    sessionId,
    lines,
    cartDiscount,
    ...(await settle(tx, shift, priceSale(lines, cartDiscount).total)),
  });
}
