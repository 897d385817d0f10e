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
    format: 1,
    ref: clientRef,
    order: item.at,
    makerId: madeBy,
    refusal: { code: errorCode, message: errorMessage },
  }));
}

export function resendItem(item: QueueItem, changes?: Record<string, unknown>): Promise<void> {
  const register = till.replica.openRegister();
  // The server never got the item's register session, or lost it in a restore, so it joins the open one.
  const orphaned =
    item.refusal?.code === 'register_not_found' && item.storeId === till.account.getState().storeId;
  return till.attention.resend(item, { ...(orphaned && register && { sessionId: register.id }), ...changes });
}
