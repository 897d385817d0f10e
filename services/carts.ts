import { createStore, type StoreApi } from 'zustand/vanilla';
import { EMPTY_CART, type Cart } from '@/domain/cart';
import { receiptOf, saleOf, type Checkout } from '@/domain/checkout';
import type { SaleInput } from '@/domain/contract/sales';
import type { Instant } from '@/domain/day';
import type { Minor } from '@/domain/money';
import type { Receipt } from '@/domain/receipt';
import type { Platform } from './platform';
import { readCached, refuseUnsaved } from './storage/types';

/** Long enough for a scan to be painted first, and for a burst of scans to share one write. */
const SAVE_DELAY_MS = 60;

export interface ParkedCart {
  cart: Cart;
  clientRef: string;
  parkedAt: Instant;
}

/** A stored format: later versions must go on reading it. */
export interface SavedCarts {
  cart: Cart;
  /** Names these very goods: it is renewed when they change, so two different sales can never share one. */
  clientRef: string;
  parked: ParkedCart[];
  /** Set from Confirm until the queue has the sale. The cart cannot change meanwhile. */
  checkout: Checkout | undefined;
}

export interface CartsState extends SavedCarts {
  loaded: boolean;
  /** The sale just made, until the next one starts. */
  receipt: Receipt | undefined;
}

export interface CartsParts extends Pick<Platform, 'keyValue' | 'newId' | 'later'> {
  nextReceiptNo(): Promise<string>;
  /** Resolves once the sale stands. Repeating a clientRef must make no second sale. */
  record(sale: SaleInput, total: Minor): Promise<void>;
}

/** One user's cart and parked carts in one store, kept on the device. */
export interface Carts {
  state: StoreApi<CartsState>;
  /** Switches to the carts saved under a key, or to none. It finishes a sale that a crash interrupted. */
  open(key: string | undefined): Promise<void>;
  /** Takes over what another browser tab has saved. */
  follow(key: string): Promise<void>;
  flush(): void;
  edit(change: (cart: Cart) => Cart): void;
  park(at: Instant): void;
  /** A cart in hand is parked in its place. */
  resume(clientRef: string, at: Instant): void;
  discardParked(clientRef: string): void;
  closeReceipt(): void;
  /** On a rejection the cart is as it was. A second call meanwhile does nothing. */
  sell(checkout: Omit<Checkout, 'receiptNo'>): Promise<void>;
}

export function createCarts(parts: CartsParts): Carts {
  const { keyValue, newId } = parts;
  const fresh = () => ({ cart: EMPTY_CART, clientRef: newId(), checkout: undefined });
  const unloaded = (): CartsState => ({ ...fresh(), parked: [], loaded: false, receipt: undefined });
  const state = createStore<CartsState>(unloaded);
  let key: string | undefined;
  let cancelSave: (() => void) | undefined;
  /** A sale that does not go through leaves its number to the next, so that the receipts have no gap. */
  let spareReceiptNo: string | undefined;

  async function write(to: string, { cart, clientRef, parked, checkout }: SavedCarts): Promise<void> {
    if (to === key) cancelSave = void cancelSave?.();
    if (cart.lines.length + parked.length === 0) await keyValue.removeItem(to);
    else await keyValue.setItem(to, JSON.stringify({ cart, clientRef, parked, checkout }));
  }

  // A cart that cannot be saved still works, and Confirm then reports the cause.
  const writeQuietly = (to: string, saved: SavedCarts) => write(to, saved).catch(() => undefined);

  function flush(): void {
    if (cancelSave && key) void writeQuietly(key, state.getState());
  }

  function update(change: (before: CartsState) => Partial<CartsState>): void {
    const before = state.getState();
    if (!before.loaded || before.checkout) return;
    state.setState(change(before));
    cancelSave ??= parts.later(flush, SAVE_DELAY_MS);
  }

  const withCartParked = ({ cart, clientRef, parked }: CartsState, parkedAt: Instant): ParkedCart[] =>
    cart.lines.length > 0 ? [...parked, { cart, clientRef, parkedAt }] : parked;

  /** The user may switch store or sign out while this waits, so it works on its own copy. */
  async function finish(owner: string, saved: SavedCarts, prepare: () => Promise<Checkout>): Promise<void> {
    let after: SavedCarts & Partial<CartsState> = { ...saved, checkout: undefined };
    try {
      const checkout = await prepare();
      const receipt = receiptOf(saved.cart, checkout);
      if (key !== owner) return;
      await parts.record(saleOf(saved.cart, saved.clientRef, checkout), receipt.total);
      spareReceiptNo = undefined;
      after = { ...fresh(), parked: saved.parked, receipt };
    } finally {
      if (key === owner) state.setState(after);
      await writeQuietly(owner, after);
    }
  }

  return {
    state,
    flush,

    async open(next) {
      if (next === key) return;
      flush();
      key = next;
      state.setState(unloaded());
      if (!next) return;
      const saved = await readCached<SavedCarts>(keyValue, next);
      if (key !== next) return;
      state.setState({ ...saved, loaded: true });
      const checkout = saved?.checkout;
      // If this fails the cart is back in hand, and its next Confirm says why.
      if (checkout) await finish(next, saved, async () => checkout).catch(() => undefined);
    },

    async follow(changed) {
      if (changed !== key) return;
      const saved = await readCached<SavedCarts>(keyValue, changed);
      if (changed !== key || cancelSave || saved?.checkout || state.getState().checkout) return;
      state.setState(saved ? { ...saved, receipt: undefined } : { ...fresh(), parked: [] });
    },

    edit(change) {
      const before = state.getState().cart;
      const cart = change(before);
      if (cart === before) return;
      const sameGoods = cart.lines === before.lines && cart.total === before.total;
      update(({ clientRef }) => ({ cart, clientRef: sameGoods ? clientRef : newId(), receipt: undefined }));
    },

    park: (at) => update((before) => ({ ...fresh(), parked: withCartParked(before, at) })),

    resume: (clientRef, at) =>
      update((before) => {
        const resumed = before.parked.find((parked) => parked.clientRef === clientRef);
        if (!resumed) return {};
        const parked = withCartParked(before, at).filter((other) => other !== resumed);
        return { cart: resumed.cart, clientRef, parked, receipt: undefined };
      }),

    discardParked: (clientRef) =>
      update(({ parked }) => ({ parked: parked.filter((other) => other.clientRef !== clientRef) })),

    closeReceipt: () => void (state.getState().receipt && state.setState({ receipt: undefined })),

    async sell(details) {
      const owner = key;
      const { cart, clientRef, parked, checkout: underWay } = state.getState();
      if (!owner || underWay || cart.lines.length === 0) return;
      const saved = { cart, clientRef, parked, checkout: { ...details, receiptNo: '' } };
      cancelSave = void cancelSave?.();
      state.setState({ checkout: saved.checkout });
      // Saved before the queue sees it: after a crash, `open` queues this same sale and the server keeps one.
      const note = async (): Promise<Checkout> => {
        const checkout = { ...details, receiptNo: (spareReceiptNo ??= await parts.nextReceiptNo()) };
        await write(owner, { ...saved, checkout });
        return checkout;
      };
      await finish(owner, saved, () => note().catch(refuseUnsaved));
    },
  };
}
