import { create } from 'zustand';
import type { TillProduct } from '@/domain/catalogue';
import type { StockAlert } from '@/domain/checkout';
import type { Minor } from '@/domain/money';
import type { Method } from '@/domain/payments';
import type { Milli } from '@/domain/quantity';
import type { Scan } from '@/domain/scan/scan';
import { onUserOrStoreChange } from './account';
import { carts, useCarts } from './cart';

/** A product that waits for its weight or its price. */
export interface Ask {
  id: string;
  product: TillProduct;
  quantity: Milli | undefined;
}

export type SaleDialog = 'discount' | 'parked' | 'customer' | { lineKey: string };
export type Step = 'cart' | 'payment' | 'receipt';

/** What the Sale screen shows beside the cart. Each part of the screen follows only its own piece. */
interface Selling {
  /** Payment is open for these very goods, so it closes by itself if they change. */
  paying: { clientRef: string; method: Method } | undefined;
  dialog: SaleDialog | undefined;
  asks: Ask[];
  unknownCodes: string[];
  /** Read while Payment was open. */
  lateScans: Scan[];
  /** The product whose second read was just ignored. */
  repeatedId: string | undefined;
  query: string;
  /** The search result that the arrow keys have reached. */
  reached: { query: string; index: number } | undefined;
  /** Narrow screens show the quick keys in place of the cart. */
  keysShown: boolean;
  alerts: StockAlert[];
  /** It outlasts the receipt, which a double tap on Confirm would close before anyone has read it. */
  lastChange: Minor;
}

export const useSelling = create<Selling>(() => ({
  paying: undefined,
  dialog: undefined,
  asks: [],
  unknownCodes: [],
  lateScans: [],
  repeatedId: undefined,
  query: '',
  reached: undefined,
  keysShown: false,
  alerts: [],
  lastChange: 0,
}));

onUserOrStoreChange(() => useSelling.setState(useSelling.getInitialState()));

export function currentStep(): Step {
  const { receipt, clientRef } = carts.state.getState();
  if (receipt) return 'receipt';
  return useSelling.getState().paying?.clientRef === clientRef ? 'payment' : 'cart';
}

export function useStep(): Step {
  // The step depends on both stores.
  useSelling(currentStep);
  return useCarts(currentStep);
}

export const showDialog = (dialog: SaleDialog): void => useSelling.setState({ dialog });
export const closeDialog = (): void => useSelling.setState({ dialog: undefined });

export function openPayment(method: Method): void {
  const { cart, clientRef } = carts.state.getState();
  if (cart.lines.length > 0) useSelling.setState({ paying: { clientRef, method }, lateScans: [] });
}

export function backToCart(): void {
  if (carts.state.getState().checkout) return;
  carts.closeReceipt();
  useSelling.setState({ paying: undefined });
}
