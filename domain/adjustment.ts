import * as z from 'zod';
import * as field from './contract/fields';
import type { Milli } from './quantity';
import { ADJUSTMENT_REASONS, type AdjustmentReason } from './stock';

/** How a typed quantity is meant: as all that is on the shelf, or as an amount to add or take away. */
const WAYS = ['total', 'add', 'remove'] as const;
export type Way = (typeof WAYS)[number];

/** The usual way comes first. */
export const WAYS_FOR = {
  receipt: ['add', 'remove'],
  count: ['total', 'add', 'remove'],
  damage: ['remove', 'add'],
} as const satisfies Record<AdjustmentReason, readonly Way[]>;

export const adjustmentForm = z
  .object({
    reason: z.enum(ADJUSTMENT_REASONS),
    way: z.enum(WAYS),
    quantity: field.signedQuantity.out,
    note: field.note,
  })
  .refine(({ way, quantity }) => way !== 'total' || quantity >= 0, {
    path: ['quantity'],
    error: 'not_negative',
  })
  .refine(({ reason, quantity }) => reason === 'count' || quantity !== 0, {
    path: ['quantity'],
    error: 'adjustment_zero',
  });

/** A typed minus always takes stock away, so writing off "-2" never adds 2. */
export function deltaFor(way: Way, quantity: Milli, level: Milli): Milli {
  if (way === 'total') return quantity - level;
  return way === 'remove' ? 0 - Math.abs(quantity) : quantity;
}
