import type { Minor } from '@/domain/money';
import type { Accent } from '@/theme';

export type Standing = 'owes' | 'settled' | 'isOwed';

export const STANDING_ACCENT: Record<Standing, Accent> = { owes: 'amber', settled: 'green', isOwed: 'blue' };

export function standingOf(balance: Minor): Standing {
  if (balance === 0) return 'settled';
  return balance > 0 ? 'owes' : 'isOwed';
}
