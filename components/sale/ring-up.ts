import { toast } from '@/components/ui/Toast';
import { addProduct, quantityInCart } from '@/domain/cart';
import type { ScanMatch, TillProduct } from '@/domain/catalogue';
import { quantityScanned } from '@/domain/scan/quantity';
import { RepeatWindow } from '@/domain/scan/repeats';
import type { Scan } from '@/domain/scan/scan';
import { saleStrings } from '@/locales/sale';
import { translator } from '@/locales/translate';
import { till } from '@/services/device';
import { lookUpScan } from '@/services/scanner/look-up';
import { signalScan } from '@/services/scanner/signal';
import { carts } from '@/stores/cart';
import { currentLanguage } from '@/stores/preferences';
import { backToCart, currentStep, useSelling } from '@/stores/selling';
import { cartInHand, showError } from './actions';
import { chosenIndex, resultsFor } from './search';

const LOOKS_LIKE_CODE = /^\S*\d\S*$/;
const repeats = new RepeatWindow();

carts.state.subscribe(({ cart, parked }, before) => {
  if (cart === before.cart || (cart.lines.length > 0 && parked === before.parked)) return;
  repeats.clear();
  useSelling.setState({ repeatedId: undefined });
});

/** Adds the product, or asks for its weight or price. `times` is the `3` of `3*`. False if it was refused. */
export function ringUp(match: ScanMatch, times?: string): boolean {
  const { product } = match;
  try {
    const quantity = quantityScanned(match, times);
    if (quantity !== undefined && !product.askPrice) {
      carts.edit((cart) => addProduct(cart, product, quantity));
      useSelling.setState({ repeatedId: undefined });
    } else {
      useSelling.setState(({ asks }) => ({ asks: [...asks, { id: till.newId(), product, quantity }] }));
    }
    return true;
  } catch (error) {
    showError(error);
    return false;
  }
}

function searchedFor({ source, code }: Scan): TillProduct | undefined {
  if (source !== 'typed') return undefined;
  const index = chosenIndex(code, useSelling.getState().reached);
  useSelling.setState({ reached: undefined });
  return index < 0 ? undefined : resultsFor(code)[index];
}

function reportMiss({ source, code }: Scan): void {
  signalScan('miss');
  if (source === 'typed' && !LOOKS_LIKE_CODE.test(code)) {
    toast.warning(translator(saleStrings, currentLanguage())('noResult', { query: code }));
  } else {
    useSelling.setState(({ unknownCodes }) => ({ unknownCodes: [...new Set([code, ...unknownCodes])] }));
  }
}

/** A read that was refused, or whose line is gone, was not counted, so the next one is no repeat. */
const isRungUp = ({ id }: TillProduct): boolean =>
  quantityInCart(cartInHand(), id) > 0 || useSelling.getState().asks.some(({ product }) => product.id === id);

export function takeScan(scan: Scan): void {
  const step = currentStep();
  // The camera is out of sight then, and may still be looking at the goods just sold.
  if (step !== 'cart' && scan.source === 'camera') return;
  if (step === 'payment') {
    signalScan('miss');
    return useSelling.setState(({ lateScans }) => ({ lateScans: [...lateScans, scan] }));
  }
  carts.closeReceipt();
  useSelling.setState({ keysShown: false });

  const match = lookUpScan(scan);
  // A quantity typed first shows that a second read is meant.
  if (match && !repeats.admit(scan) && !scan.times && isRungUp(match.product)) {
    signalScan('repeat');
    return useSelling.setState({ repeatedId: match.product.id });
  }
  const product = match?.product ?? searchedFor(scan);
  if (!product) return reportMiss(scan);
  signalScan(ringUp({ ...match, product }, scan.times) ? 'hit' : 'miss');
}

export function addLateScans(): void {
  const { lateScans } = useSelling.getState();
  backToCart();
  if (currentStep() !== 'cart') return;
  useSelling.setState({ lateScans: [] });
  lateScans.forEach(takeScan);
}
