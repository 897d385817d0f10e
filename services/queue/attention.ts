import { refusedItemsApi } from '@/domain/contract/refused-items';
import type { Client } from '@/services/http/client';
import { isRefused } from '@/services/http/failure';
import { fromWire, toWire } from '@/services/http/wire';
import type { QueueItem } from './item';
import type { QueueItems } from './items';

/** Items that cannot go by themselves. A manager may settle one from any till, as the server has a copy. */
export interface Attention {
  /** Tells the server of this till's refused items, and drops those that were settled elsewhere. */
  review(): Promise<void>;
  /** Sends an item as the signed-in manager, credited to its maker, with any fields of its body replaced. */
  resend(item: QueueItem, changes?: Record<string, unknown>): Promise<void>;
  /** Resends each, oldest first, and returns how many were refused again. Any other failure stops it. */
  resendAll(items: readonly QueueItem[]): Promise<number>;
  discard(item: QueueItem, reason: string): Promise<void>;
}

interface AttentionParts {
  client: Client;
  items: QueueItems;
  currentUserId(): string | undefined;
  openSessionIn(storeId: string): string | undefined;
  onResent(item: QueueItem, reply: unknown): void;
}

export function createAttention({ client, items, currentUserId, ...parts }: AttentionParts): Attention {
  let reviewing: Promise<void> | undefined;

  /**
   * Makes a request for an item. If it names something that the server lost in a restore, it is made again:
   * it joins the open register session, and is credited to the sender in place of an unknown maker.
   */
  async function mending<Reply>(
    item: QueueItem,
    request: (item: QueueItem) => Promise<Reply>,
  ): Promise<Reply> {
    try {
      return await request(item);
    } catch (error) {
      const code = isRefused(error) && error.code;
      const [sessionId, makerId] = [parts.openSessionIn(item.storeId), currentUserId()];
      if (code === 'register_not_found' && sessionId && sessionId !== item.body.sessionId)
        return mending({ ...item, body: { ...item.body, sessionId } }, request);
      if (code === 'staff_not_found' && makerId && makerId !== item.makerId)
        return mending({ ...item, makerId }, request);
      throw error;
    }
  }

  async function reportAs(senderId: string | undefined, item: QueueItem): Promise<boolean> {
    const error = { errorCode: item.refusal?.code ?? '', errorMessage: item.refusal?.message ?? '' };
    const request = toWire(refusedItemsApi.report, {
      body: { ...item, ...error, clientRef: item.ref, madeBy: item.makerId },
    });
    return fromWire(refusedItemsApi.report, await client.sendAs(senderId, request)).settled;
  }

  const report = (item: QueueItem): Promise<boolean> =>
    mending(item, (mended) => reportAs(currentUserId(), mended));

  /** Anyone may learn whether an item is settled, but only its maker or a manager may first report it. */
  function isSettled(item: QueueItem): Promise<boolean> {
    return report(item)
      .catch(() => item.makerId !== currentUserId() && reportAs(item.makerId, item))
      .catch(() => false);
  }

  async function reviewAll(): Promise<void> {
    const asked = new Set<string>();
    const unasked = (): QueueItem | undefined =>
      items.state.getState().needsAttention.find(({ ref }) => !asked.has(ref));
    for (let item = unasked(); item; item = unasked()) {
      asked.add(item.ref);
      // It stays on this till whatever happens, and the next review asks again.
      if (await isSettled(item)) await items.remove([item]);
    }
  }

  async function post(item: QueueItem): Promise<void> {
    const body = { ...item.body, clientRef: item.ref, madeBy: item.makerId };
    const { data } = await client.sendAs(currentUserId(), { method: 'POST', path: item.path, body });
    parts.onResent({ ...item, body }, data);
    await items.remove([item]);
  }

  async function resend(item: QueueItem, changes?: Record<string, unknown>): Promise<void> {
    try {
      await mending({ ...item, body: { ...item.body, ...changes } }, post);
    } catch (error) {
      const { waiting, needsAttention } = items.state.getState();
      if (isRefused(error) && [...waiting, ...needsAttention].some(({ ref }) => ref === item.ref))
        await items.setAside({ ...item, refusal: { code: error.code, message: error.message } });
      throw error;
    }
  }

  return {
    review: () => (reviewing ??= reviewAll().finally(() => (reviewing = undefined))),
    resend,

    async resendAll(stranded) {
      let refused = 0;
      for (const item of [...stranded].sort((a, b) => a.order - b.order)) {
        await resend(item).catch((error: unknown) => {
          if (!isRefused(error)) throw error;
          refused += 1;
        });
      }
      return refused;
    },

    async discard(item, reason) {
      if (!(await report(item)))
        await client.call(refusedItemsApi.discard, { params: { id: item.ref }, body: { reason } });
      await items.remove([item]);
    },
  };
}
