import type { QueueKind } from '@/domain/contract/refused-items';
import type { Instant } from '@/domain/day';
import type { Minor } from '@/domain/money';

/** One write that the server has yet to take. */
export interface QueueItem {
  /** The write's clientRef. */
  ref: string;
  kind: QueueKind;
  /** Items are sent in this order. */
  order: number;
  makerId: string;
  makerName: string;
  storeId: string;
  at: Instant;
  amount: Minor;
  /** The POST to make, in wire format. */
  path: string;
  body: Record<string, unknown>;
  /** Set once the server has refused it. It then needs a manager, and is no longer sent. */
  refusal?: { code: string; message: string };
}

export type NewItem = Omit<QueueItem, 'order'>;
