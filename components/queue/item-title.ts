import type { queueStrings } from '@/locales/queue';
import type { TranslatorOf } from '@/locales/translate';
import type { QueueItem } from '@/services/queue/item';

/** Such as "Sale K1-0142". */
export function itemTitle(item: QueueItem, t: TranslatorOf<typeof queueStrings>): string {
  return [t(`kind.${item.kind}`), item.body.receiptNo].filter(Boolean).join(' ');
}
