import type { Milli } from './quantity';

export const STOCK_STATUSES = ['normal', 'critical', 'out'] as const;
export type StockStatus = (typeof STOCK_STATUSES)[number];

export const MOVEMENT_REASONS = [
  'sale',
  'return',
  'void',
  'adjust_count',
  'adjust_damage',
  'receipt',
] as const;
export type MovementReason = (typeof MOVEMENT_REASONS)[number];

/** The movements that a sale causes. Together they are what was sold, net. */
export const SALE_REASONS: readonly MovementReason[] = ['sale', 'return', 'void'];

/** `opening` is a new product's first stock. `offset` cancels a late movement that a count had already seen. */
export const MOVEMENT_ORIGINS = ['opening', 'offset'] as const;
export type MovementOrigin = (typeof MOVEMENT_ORIGINS)[number];

export function stockStatus(quantity: Milli, criticalLevel: Milli): StockStatus {
  if (quantity <= 0) return 'out';
  return quantity <= criticalLevel ? 'critical' : 'normal';
}

/** The reasons that a person gives for an adjustment. */
export const ADJUSTMENT_REASONS = ['count', 'damage', 'receipt'] as const;
export type AdjustmentReason = (typeof ADJUSTMENT_REASONS)[number];
