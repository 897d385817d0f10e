import type { Accent } from '@/theme';
import type { IconName } from './Icon';

/** A payment method or a stock status has the same colour and icon on every screen. */
export const METHOD_LOOK = {
  cash: { icon: 'cash-outline', accent: 'green' },
  card: { icon: 'card-outline', accent: 'blue' },
  transfer: { icon: 'business-outline', accent: 'violet' },
  credit: { icon: 'person-outline', accent: 'amber' },
} as const satisfies Record<string, { icon: IconName; accent: Accent }>;

export const STOCK_ACCENT = { normal: 'green', critical: 'amber', out: 'red' } as const satisfies Record<
  string,
  Accent
>;
