import type { Cart } from './cart';
import type { TillProduct } from './catalogue';
import type { SaleInput } from './contract/sales';
import type { Instant } from './day';
import { settlePayments, type PaymentLine } from './payments';
import type { Milli, Unit } from './quantity';
import type { Receipt } from './receipt';
import { stockStatus, type StockStatus } from './stock';
import { priceSale } from './totals';

/** What Confirm adds to a cart to make it a sale. */
export interface Checkout {
  storeId: string;
  sessionId: string;
  receiptNo: string;
  createdAt: Instant;
  /** As tendered. */
  payments: PaymentLine[];
}

export function saleOf(cart: Cart, clientRef: string, checkout: Checkout): SaleInput {
  const lines = cart.lines
    .map(({ productId, quantity, unitPrice, lineDiscount }) => ({
      productId,
      quantity,
      unitPrice,
      ...(lineDiscount > 0 && { lineDiscount }),
    }))
    .reverse();
  return { ...checkout, clientRef, customerId: cart.customerId, cartDiscount: cart.cartDiscount, lines };
}

export function receiptOf(cart: Cart, { storeId, receiptNo, createdAt, payments }: Checkout): Receipt {
  const { cartDiscount, total } = cart;
  const rungUp = cart.lines.map((line) => ({ ...line, nameSnapshot: line.name })).reverse();
  return {
    storeId,
    receiptNo,
    createdAt,
    status: 'completed',
    customerId: cart.customerId ?? null,
    lines: priceSale(rungUp, cartDiscount).lines,
    cartDiscount,
    total,
    ...settlePayments(total, payments),
  };
}

export interface StockAlert {
  productId: string;
  name: string;
  unit: Unit;
  level: Milli;
  status: StockStatus;
}

/** The products that selling this cart turns critical or runs out of, from their levels before the sale. */
export function stockAlerts(
  cart: Cart,
  products: ReadonlyMap<string, TillProduct>,
  levelOf: (productId: string) => Milli,
): StockAlert[] {
  const sold = new Map<string, Milli>();
  for (const { productId, quantity } of cart.lines)
    sold.set(productId, (sold.get(productId) ?? 0) + quantity);
  return [...sold].flatMap(([productId, quantity]) => {
    const product = products.get(productId);
    if (!product) return [];
    const { name, unit, criticalLevel } = product;
    const level = levelOf(productId) - quantity;
    const status = stockStatus(level, criticalLevel);
    const turned = status !== stockStatus(level + quantity, criticalLevel);
    return turned ? [{ productId, name, unit, level, status }] : [];
  });
}
