import { refusedItemsApi } from '@/domain/contract/refused-items';
import { LIMITS } from '@/domain/limits';
import { till } from '@/services/device';
import type { QueueItem } from '@/services/queue/item';

/** What the server knows to be refused and unsettled, from any of the store's tills. */
export async function fetchRefusedItems(storeId: string): Promise<QueueItem[]> {
  const { data } = await till.client.call(refusedItemsApi.list, {
    query: { storeId, limit: LIMITS.pageSize },
  });
  return data.map(({ clientRef, madeBy, errorCode, errorMessage, ...item }) => ({
    ...item,
    ref: clientRef,
    order: item.at,
    makerId: madeBy,
    refusal: { code: errorCode, message: errorMessage },
  }));
}
