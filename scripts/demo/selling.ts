import { requireCustomer } from '@/api/customers/ledger';
import type { Tx } from '@/api/db/database';
import { newId } from '@/api/db/ids';
import { createSale } from '@/api/sales/create';
import { currentLevel } from '@/api/stock/timeline';
import type { Sale, SaleInput } from '@/domain/contract/sales';
import { amountFor, percentOf, type Minor } from '@/domain/money';
import { ONE } from '@/domain/quantity';
import { priceSale } from '@/domain/totals';
import type { Dice } from './dice';
import { CRITICAL_LEVEL, type Branch, type Shop } from './set-up';

const BANKNOTE = 5000;
const TENTH = 1000;

/** One store's register session. */
export interface Shift extends Branch {
  shop: Shop;
  sessionId: string;
  dice: Dice;
}

async function fillBasket(tx: Tx, { shop, storeId, dice }: Shift): Promise<SaleInput['lines']> {
  const picks = Array.from({ length: 1 + dice.below(5) }, () =>
    dice.pick(shop.products, (one) => one.demand),
  );
  const lines: SaleInput['lines'] = [];
  for (const { id: productId, price, unit, ends } of new Set(picks)) {
    const { quantity: level } = await currentLevel(tx.db, { storeId, productId });
    const wanted = unit ? 250 + 5 * dice.below(250) : dice.pick([1, 1, 1, 2, 2, 3]) * ONE;
    const quantity = Math.min(wanted, level - (ends === 'critical' ? CRITICAL_LEVEL / 2 : 0));
    if (quantity <= 0) continue;
    const lineDiscount = dice.oneIn(25) ? percentOf(amountFor(quantity, price), TENTH) : 0;
    lines.push({ productId, quantity, unitPrice: price, lineDiscount });
  }
  return lines;
}

async function settle(
  tx: Tx,
  { shop, dice }: Shift,
  total: Minor,
): Promise<Pick<SaleInput, 'payments' | 'customerId'>> {
  const inNotes = (due: Minor) => ({ method: 'cash', amount: Math.ceil(due / BANKNOTE) * BANKNOTE }) as const;
  if (dice.oneIn(14)) {
    const { id, balance, creditLimit } = await requireCustomer(tx.db, dice.pick(shop.customerIds));
    if (balance + total <= (creditLimit ?? Infinity)) {
      return { customerId: id, payments: [{ method: 'credit', amount: total }] };
    }
  }
  if (total > 2 * BANKNOTE && dice.oneIn(10)) {
    return { payments: [{ method: 'card', amount: total - BANKNOTE }, inNotes(BANKNOTE)] };
  }
  if (dice.oneIn(2)) return { payments: [inNotes(total)] };
  return { payments: [{ method: dice.oneIn(12) ? 'transfer' : 'card', amount: total }] };
}

/** Gives nothing when all that the customer wanted has run out. */
export async function serveCustomer(tx: Tx, shift: Shift): Promise<Sale | undefined> {
  const { storeId, sessionId, dice, receipts } = shift;
  const lines = await fillBasket(tx, shift);
  if (lines.length === 0) return undefined;
  const cartDiscount = dice.oneIn(15) ? percentOf(priceSale(lines).total, TENTH / 2) : 0;
  return createSale(tx, dice.oneIn(5) ? shift.shop.manager : shift.cashier, {
    clientRef: newId(),
    receiptNo: `${receipts.prefix}-${++receipts.count}`,
    storeId,
    sessionId,
    lines,
    cartDiscount,
    ...(await settle(tx, shift, priceSale(lines, cartDiscount).total)),
  });
}
