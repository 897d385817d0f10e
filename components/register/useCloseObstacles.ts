import { useStrings } from '@/hooks/useStrings';
import { registerCloseStrings } from '@/locales/register-close';
import { useStoreId } from '@/stores/account';
import { useCarts } from '@/stores/cart';
import { useQueue } from '@/stores/queue';
import { useOnline } from '@/stores/replica';

export interface Obstacle {
  message: string;
  /** Where it can be cleared. */
  route?: string;
}

/** What stands in the way of closing the register on this device. */
export function useCloseObstacles(): Obstacle[] {
  const t = useStrings(registerCloseStrings);
  const storeId = useStoreId();
  const online = useOnline();
  const inHand = useCarts(({ cart }) => cart.lines.length > 0);
  const parked = useCarts((carts) => carts.parked.length > 0);
  const waiting = useQueue((queue) => queue.waiting.filter((item) => item.storeId === storeId).length);
  return [
    !online && { message: t('offline') },
    inHand && { message: t('cart'), route: '/sale' },
    parked && { message: t('parked'), route: '/sale' },
    waiting > 0 && { message: t('waiting', { count: waiting }), route: '/queue' },
  ].filter((obstacle) => obstacle !== false);
}
