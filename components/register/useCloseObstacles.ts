import { confirm } from '@/components/ui/confirm';
import type { MessageAction } from '@/components/ui/Notice';
import { useOtherCarts } from '@/hooks/useOtherCarts';
import { useStrings } from '@/hooks/useStrings';
import { registerCloseStrings } from '@/locales/register-close';
import { useCarts } from '@/stores/cart';
import { useQueue } from '@/stores/queue';
import { useOnline } from '@/stores/replica';

export interface Obstacle {
  message: string;
  /** Where it can be cleared. */
  route?: string;
  action?: MessageAction;
}

/** What stands in the way of closing the register on this device. */
export function useCloseObstacles(): Obstacle[] {
  const t = useStrings(registerCloseStrings);
  const online = useOnline();
  const inHand = useCarts(({ cart }) => cart.lines.length > 0);
  const parked = useCarts((carts) => carts.parked.length > 0);
  const waiting = useQueue((queue) => queue.waiting.length);
  const { count, discard } = useOtherCarts();
  const offerToDiscard = () =>
    void confirm({
      title: t('discardQuestion', { count }),
      message: t('discardHint'),
      confirmLabel: t('discard'),
      danger: true,
      action: discard,
    });
  return [
    !online && { message: t('offline') },
    inHand && { message: t('cart'), route: '/sale' },
    parked && { message: t('parked'), route: '/sale' },
    count > 0 && {
      message: t('otherCarts', { count }),
      action: { label: t('discard'), onPress: offerToDiscard },
    },
    waiting > 0 && { message: t('waiting', { count: waiting }), route: '/queue' },
  ].filter((obstacle) => obstacle !== false);
}
