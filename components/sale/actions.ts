import { toast } from '@/components/ui/Toast';
import { changeLine, EMPTY_CART, lineOf, putLine, removeLine, type Cart, type CartLine } from '@/domain/cart';
import { stockAlerts } from '@/domain/checkout';
import { paidBy, requireWithinCreditLimit, settlePayments, type PaymentLine } from '@/domain/payments';
import { ONE } from '@/domain/quantity';
import { explain, Refusal } from '@/domain/refusal';
import { commonStrings } from '@/locales/common';
import { saleStrings } from '@/locales/sale';
import { translator } from '@/locales/translate';
import { till } from '@/services/device';
import { carts } from '@/stores/cart';
import { currentLanguage } from '@/stores/preferences';
import { showDialog, useSelling } from '@/stores/selling';

const words = () => translator(saleStrings, currentLanguage());
export const cartInHand = (): Cart => carts.state.getState().cart;
export const showError = (error: unknown): void => toast.error(explain(error, currentLanguage()));

/** For a change made outside a form, where a refusal has no field to sit beside. */
export function editCart(change: (cart: Cart) => Cart): void {
  try {
    carts.edit(change);
  } catch (error) {
    showError(error);
  }
}

let undoOffered = false;

// The offer must not outlive its cart, or it would put the lines into the next customer's.
carts.state.subscribe(({ checkout, parked }, before) => {
  if (!undoOffered || (!checkout && parked === before.parked)) return;
  undoOffered = false;
  toast.hide();
});

/** Undo brings the whole cart back, or only the lines if others have been rung up since. */
function removeWithUndo(lines: readonly CartLine[], change: (cart: Cart) => Cart, message: string): void {
  const before = cartInHand();
  editCart(change);
  const after = cartInHand();
  const undo = () => {
    if (undoOffered) editCart((cart) => (cart === after ? before : lines.reduceRight(putLine, cart)));
    undoOffered = false;
  };
  undoOffered = true;
  toast.info(message, { label: translator(commonStrings, currentLanguage())('undo'), onPress: undo });
}

export function removeCartLine(line: CartLine): void {
  removeWithUndo([line], (cart) => removeLine(cart, line.key), words()('removed', { name: line.name }));
}

export function clearCart(): void {
  removeWithUndo(cartInHand().lines, () => EMPTY_CART, words()('cleared'));
}

export function stepQuantity(key: string, direction: 1 | -1): void {
  const line = lineOf(cartInHand(), key);
  if (!line) return;
  useSelling.setState({ repeatedId: undefined });
  const quantity = line.quantity + direction * ONE;
  if (quantity <= 0) removeCartLine(line);
  else editCart((cart) => changeLine(cart, key, { quantity }));
}

/** With nothing in hand, it shows the parked carts instead. */
export function parkCart(): void {
  if (cartInHand().lines.length > 0) {
    carts.park(till.now());
    toast.success(words()('cartParked'));
  } else if (carts.state.getState().parked.length > 0) {
    showDialog('parked');
  }
}

/** Checks the credit against the customer's last known balance plus this till's waiting records. */
export function requireCredit(customerId: string | undefined, payments: readonly PaymentLine[]): void {
  const credit = paidBy('credit', payments);
  if (credit === 0) return;
  const customer = till.replica.state.getState().customers.get(customerId ?? '');
  if (!customer) throw new Refusal('credit_needs_customer');
  requireWithinCreditLimit({ ...customer, balance: till.replica.balanceOf(customer.id) }, credit);
}

/** Resolves with the receipt on show. It rejects with the reason, and the cart stays, if the sale does not stand. */
export async function sellCart(tendered: readonly PaymentLine[]): Promise<void> {
  const { cart, checkout } = carts.state.getState();
  if (checkout || cart.lines.length === 0) return;
  const { storeId, catalogue } = till.replica.state.getState();
  const register = till.replica.openRegister();
  if (!storeId || !register) throw new Refusal('register_not_open');
  const payments = tendered.filter((line) => line.amount > 0);
  const { change } = settlePayments(cart.total, payments);
  requireCredit(cart.customerId, payments);
  useSelling.setState({ alerts: stockAlerts(cart, catalogue.products, till.replica.levelOf) });
  await carts.sell({ storeId, sessionId: register.id, createdAt: till.now(), payments });
  useSelling.setState({ paying: undefined, unknownCodes: [], keysShown: false, lastChange: change });
}

export function sellExactly(method: 'cash' | 'card'): void {
  sellCart([{ method, amount: cartInHand().total }]).catch(showError);
}
