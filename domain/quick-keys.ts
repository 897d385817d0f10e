import type { TillProduct } from './catalogue';
import { fold } from './search';

export const QUICK_KEY_COUNT = 12;

/**
 * Goods that cannot be scanned come first, the best sellers among them before the rest. Other best sellers, then
 * any product, fill what is left. They are shown by name, so a key stays put as the ranks change.
 */
export function chooseQuickKeys(
  products: ReadonlyMap<string, TillProduct>,
  bestSellerIds: readonly string[],
): TillProduct[] {
  const bestSellers = bestSellerIds.flatMap((id) => products.get(id) ?? []);
  const chosen = new Set<TillProduct>();
  for (const anyProduct of [false, true]) {
    for (const candidates of [bestSellers, products.values()]) {
      for (const product of candidates) {
        if (chosen.size === QUICK_KEY_COUNT) break;
        if (anyProduct || product.barcodes.length === 0) chosen.add(product);
      }
    }
  }
  return [...chosen].sort((a, b) => (fold(a.name) < fold(b.name) ? -1 : 1));
}
