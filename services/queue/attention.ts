import { refusedItemsApi } from '@/domain/contract/refused-items';
import type { StaffUser } from '@/domain/contract/staff';
import { can } from '@/domain/permissions';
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
  discard(item: QueueItem, reason: string): Promise<void>;
}

interface AttentionParts {
  client: Client;
  items: QueueItems;
  currentUser(): StaffUser | undefined;
  onResent(item: QueueItem, reply: unknown): void;
}

export function createAttention({ client, items, currentUser, onResent }: AttentionParts): Attention {
  let reviewing: Promise<void> | undefined;

  async function report({ ref, makerId, refusal, ...item }: QueueItem): Promise<boolean> {
    const user = currentUser();
    const error = { errorCode: refusal?.code ?? '', errorMessage: refusal?.message ?? '' };
    const request = toWire(refusedItemsApi.report, {
      body: { ...item, ...error, clientRef: ref, madeBy: makerId },
    });
    const senderId = user && can(user.role, 'settleQueue') ? user.id : makerId;
    return fromWire(refusedItemsApi.report, await client.sendAs(senderId, request)).settled;
  }

  async function reviewAll(): Promise<void> {
    const asked = new Set<string>();
    const unasked = (): QueueItem | undefined =>
      items.state.getState().needsAttention.find(({ ref }) => !asked.has(ref));
    for (let item = unasked(); item; item = unasked()) {
      asked.add(item.ref);
      // It stays on this till whatever happens, and the next review asks again.
      if (await report(item).catch(() => false)) await items.remove(item.ref);
    }
  }

  return {
    review: () => (reviewing ??= reviewAll().finally(() => (reviewing = undefined))),

    async resend(item, changes) {
      const body = { ...item.body, ...changes, clientRef: item.ref, madeBy: item.makerId };
      try {
        const { data } = await client.sendAs(currentUser()?.id, { method: 'POST', path: item.path, body });
        onResent({ ...item, body }, data);
        await items.remove(item.ref);
      } catch (error) {
        if (isRefused(error) && !item.refusal) {
          await items.setAside({ ...item, refusal: { code: error.code, message: error.message } });
        }
        throw error;
      }
    },

    async discard(item, reason) {
      if (!(await report(item)))
        await client.call(refusedItemsApi.discard, { params: { id: item.ref }, body: { reason } });
      await items.remove(item.ref);
    },
  };
}
