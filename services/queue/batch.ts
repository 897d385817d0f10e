import { LIMITS } from '@/domain/limits';
import type { QueueItem } from './item';

/** Fewer sales than this gain little from sharing a request. */
const SMALLEST_BATCH = 5;

/**
 * The sales, from `first` on, that can go in one request: they follow each other, share a maker, and fit
 * the server's limits. It is empty when `first` should go alone.
 */
export function batchFrom(
  waiting: readonly QueueItem[],
  first: QueueItem,
  most: number,
  needsOwnReply: (item: QueueItem) => boolean,
): QueueItem[] {
  const start = waiting.indexOf(first);
  const batch: QueueItem[] = [];
  let lines = 0;
  for (const item of waiting.slice(start, start + most)) {
    if (item.kind !== 'sale' || item.makerId !== first.makerId || needsOwnReply(item)) break;
    lines += (item.body.lines as unknown[]).length;
    if (lines > LIMITS.saleLines) break;
    batch.push(item);
  }
  return batch.length < SMALLEST_BATCH ? [] : batch;
}
