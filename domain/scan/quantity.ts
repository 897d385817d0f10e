import type { ScanMatch } from '@/domain/catalogue';
import { scale } from '@/domain/fixed-point';
import { ONE, type Milli } from '@/domain/quantity';
import { readQuantity } from '@/domain/typed-number';

/**
 * How much a scan stands for. `times` is the `3` of `3*`. Undefined when the user has to be asked, as for a scale
 * label that carries no weight.
 */
export function quantityScanned(
  { product, weight }: ScanMatch,
  times: string | undefined,
): Milli | undefined {
  if (weight) return times ? scale(weight, readQuantity(times, 'piece'), ONE) : weight;
  if (times) return readQuantity(times, product.unit);
  return product.unit === 'piece' ? ONE : undefined;
}
