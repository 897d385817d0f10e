import type { TillProduct } from './catalogue';
import { sumOf } from './fixed-point';
import { LIMITS } from './limits';
import { percentOf, type Minor } from './money';
import { requireFitsUnit, type Milli, type Unit } from './quantity';
import { Refusal } from './refusal';
import { lineTotalOf, type SaleTotals } from './totals';

/** An amount in minor units, or a percentage in hundredths, which follows the amount that it is taken from. */
export interface Discount {
  kind: 'amount' | 'percent';
  value: number;
}

export interface CartLine {
  /** One per product, or per product and price when the price is asked at the till. */
  key: string;
  /** Rises each time that the line is rung up, and is unique in the cart. */
  turn: number;
  productId: string;
  name: string;
  unit: Unit;
  vatRate: number;
  askPrice: boolean;
  unitPrice: Minor;
  quantity: Milli;
  discount?: Discount;
  lineDiscount: Minor;
  lineTotal: Minor;
}

/** Every function here returns a new cart, and keeps the identity of the lines that it did not change. */
export interface Cart extends SaleTotals {
  /** The line rung up last comes first. */
  lines: readonly CartLine[];
  discount?: Discount;
  cartDiscount: Minor;
  customerId?: string;
}

export const EMPTY_CART: Cart = { lines: [], cartDiscount: 0, subtotal: 0, discountTotal: 0, total: 0 };

const askedOff = (base: Minor, discount: Discount | undefined): Minor =>
  discount?.kind === 'percent' ? percentOf(base, discount.value) : (discount?.value ?? 0);

function requireFits(base: Minor, discount: Discount | undefined, on: 'line' | 'cart'): void {
  if (!discount) return;
  const options = { field: 'discount' };
  if (discount.value < 0) throw new Refusal('not_negative', {}, options);
  if (discount.value > (discount.kind === 'percent' ? 10_000 : base)) {
    throw new Refusal(`${on}_discount_too_large`, {}, options);
  }
}

/** A discount that outgrows its line, because the quantity fell, shrinks to fit. */
function priceLine(line: Omit<CartLine, 'lineDiscount' | 'lineTotal'>): CartLine {
  const { quantity, unitPrice } = line;
  if (quantity <= 0) throw new Refusal('above_zero', {}, { field: 'quantity' });
  if (quantity > LIMITS.quantity) throw new Refusal('quantity_too_large', {}, { field: 'quantity' });
  requireFitsUnit(quantity, line);
  const gross = lineTotalOf({ quantity, unitPrice });
  const lineDiscount = Math.min(gross, askedOff(gross, line.discount));
  return { ...line, lineDiscount, lineTotal: gross - lineDiscount };
}

function withLines(cart: Cart, lines: readonly CartLine[]): Cart {
  // The next customer must not inherit this one's discount or account.
  if (lines.length === 0) return EMPTY_CART;
  if (lines.length > LIMITS.saleLines) throw new Refusal('sale_too_long');
  const due = sumOf(lines, (line) => line.lineTotal);
  const subtotal = due + sumOf(lines, (line) => line.lineDiscount);
  if (subtotal > LIMITS.amount) throw new Refusal('amount_too_large');
  const cartDiscount = Math.min(due, askedOff(due, cart.discount));
  const total = due - cartDiscount;
  return { ...cart, lines, cartDiscount, subtotal, discountTotal: subtotal - total, total };
}

export function lineOf(cart: Cart, key: string): CartLine | undefined {
  return cart.lines.find((line) => line.key === key);
}

/** Puts a line first. If the cart has one with its key already, that one grows instead. */
export function putLine(cart: Cart, line: Omit<CartLine, 'turn' | 'lineDiscount' | 'lineTotal'>): Cart {
  const earlier = lineOf(cart, line.key);
  const merged = priceLine({
    ...line,
    turn: (cart.lines[0]?.turn ?? 0) + 1,
    quantity: line.quantity + (earlier?.quantity ?? 0),
    discount: earlier?.discount ?? line.discount,
  });
  return withLines(cart, [merged, ...cart.lines.filter((other) => other !== earlier)]);
}

export function addProduct(cart: Cart, product: TillProduct, quantity: Milli, askedPrice?: Minor): Cart {
  const { id, name, unit, vatRate, askPrice } = product;
  const unitPrice = (askPrice ? askedPrice : undefined) ?? product.salePrice;
  const key = askPrice ? `${id}@${unitPrice}` : id;
  if (quantity <= 0) throw new Refusal('above_zero', {}, { field: 'quantity' });
  return putLine(cart, { key, productId: id, name, unit, vatRate, askPrice, unitPrice, quantity });
}

export function changeLine(cart: Cart, key: string, change: { quantity: Milli; discount?: Discount }): Cart {
  const lines = cart.lines.map((line) => {
    if (line.key !== key) return line;
    const changed = priceLine({ ...line, ...change });
    requireFits(changed.lineTotal + changed.lineDiscount, change.discount, 'line');
    return changed;
  });
  return withLines(cart, lines);
}

export function removeLine(cart: Cart, key: string): Cart {
  return withLines(
    cart,
    cart.lines.filter((line) => line.key !== key),
  );
}

export function discountCart(cart: Cart, discount: Discount | undefined): Cart {
  requireFits(cart.total + cart.cartDiscount, discount, 'cart');
  return withLines({ ...cart, discount }, cart.lines);
}

/** Brings names and prices up to date. A product that has left the catalogue is sold as it was rung up. */
export function followCatalogue(cart: Cart, products: ReadonlyMap<string, TillProduct>): Cart {
  const lines = cart.lines.map((line) => {
    const product = products.get(line.productId);
    if (!product) return line;
    const { name, vatRate } = product;
    const unitPrice = product.askPrice ? line.unitPrice : product.salePrice;
    const same = name === line.name && vatRate === line.vatRate && unitPrice === line.unitPrice;
    return same ? line : priceLine({ ...line, name, vatRate, unitPrice });
  });
  return lines.every((line, index) => line === cart.lines[index]) ? cart : withLines(cart, lines);
}

export function quantityInCart(cart: Cart, productId: string): Milli {
  return sumOf(cart.lines, (line) => (line.productId === productId ? line.quantity : 0));
}
