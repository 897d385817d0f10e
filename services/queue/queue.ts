import type { StoreApi } from 'zustand/vanilla';
import { salesApi } from '@/domain/contract/sales';
import { LIMITS } from '@/domain/limits';
import type { Client } from '@/services/http/client';
import { isRefused, needsSignIn, type RequestFailure } from '@/services/http/failure';
import { fromWire } from '@/services/http/wire';
import type { Platform } from '@/services/platform';
import { batchFrom } from './batch';
import type { NewItem, QueueItem } from './item';
import type { QueueItems, QueueState } from './items';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 15_000;
const PATIENCE_MS = 4000;

export type Outcome = { status: 'stored'; reply: unknown } | { status: 'queued' };

export interface Queue {
  state: StoreApi<QueueState>;
  /** Resolves once the item is saved on the device, and rejects with the cause if it cannot be. */
  add(item: NewItem): Promise<void>;
  /**
   * As `add`, then waits a few seconds for the server if it can be reached. A refusal within that time rejects
   * and leaves nothing behind, because the user is still there to put it right.
   */
  addAndAwait(item: NewItem): Promise<Outcome>;
  /** Sends what is waiting now, without waiting out the back-off. */
  drain(): Promise<void>;
  stop(): void;
}

export interface QueueHooks {
  /** Whether the last request got a reply. */
  isOnline(): boolean;
  /** There is a reply only for an item that this tab sent by itself. */
  onStored(stored: QueueItem[], reply?: unknown): void;
  onRefused(item: QueueItem): void;
}

export function createQueue(platform: Platform, client: Client, items: QueueItems, hooks: QueueHooks): Queue {
  const { state } = items;
  const watchers = new Map<string, (outcome: Outcome | RequestFailure) => void>();
  let draining: Promise<void> | undefined;
  let cancelRetry: (() => void) | undefined;
  let retryMs = FIRST_RETRY_MS;
  let batchSize: number = LIMITS.salesInBatch;
  let stopped = false;

  async function sendOne(item: QueueItem, senderId: string): Promise<void> {
    const body = senderId === item.makerId ? item.body : { ...item.body, madeBy: item.makerId };
    try {
      const { data } = await client.sendAs(senderId, { method: 'POST', path: item.path, body });
      // A Wi-Fi login page may answer 200 with JSON of its own, and only a stored record has an id.
      if (!(data as { id?: unknown } | null)?.id) throw new Error('The reply is not a record');
      hooks.onStored([item], data);
      await items.remove([item]);
      watchers.get(item.ref)?.({ status: 'stored', reply: data });
    } catch (error) {
      if (!isRefused(error)) throw error;
      const watcher = watchers.get(item.ref);
      if (watcher) {
        // Answered first, so that it cannot give up and show a receipt while the item is being removed.
        watcher(error);
        return items.remove([item]);
      }
      const refused = { ...item, refusal: { code: error.code, message: error.message } };
      await items.setAside(refused);
      hooks.onRefused(refused);
    }
  }

  async function sendBatch(batch: QueueItem[], senderId: string): Promise<void> {
    const { method, path } = salesApi.createMany;
    const body = { sales: batch.map((item) => item.body) };
    fromWire(salesApi.createMany, await client.sendAs(senderId, { method, path, body }));
    hooks.onStored(batch);
    await items.remove(batch);
  }

  /** A batch is stored whole or not at all, so one that is refused is halved until the cause goes alone. */
  async function send(item: QueueItem, senderId: string): Promise<void> {
    const batch = batchFrom(state.getState().waiting, item, batchSize, ({ ref }) => watchers.has(ref));
    try {
      await (batch.length > 0 ? sendBatch(batch, senderId) : sendOne(item, senderId));
      batchSize = Math.min(batchSize * 2, LIMITS.salesInBatch);
    } catch (error) {
      if (batch.length === 0 || needsSignIn(error)) throw error;
      // Also after a fault or a time-out, which a smaller request may get past.
      batchSize = Math.floor(batch.length / 2);
      if (!isRefused(error)) throw error;
    }
  }

  /** A maker whose sign-in has lapsed holds up nobody else: whoever needs their opening sends it for them. */
  function nextToSend(lapsed: Set<string>): [QueueItem, senderId: string] | undefined {
    const { waiting } = state.getState();
    const item = waiting.find(({ makerId }) => !lapsed.has(makerId));
    if (!item) return undefined;
    const opening = lapsed.size > 0 && waiting.find(({ ref }) => ref === item.body.sessionId);
    return [opening || item, item.makerId];
  }

  async function sendAll(): Promise<QueueState['stalled']> {
    const lapsed = new Set<string>();
    for (let next = nextToSend(lapsed); next && !stopped; next = nextToSend(lapsed)) {
      try {
        await send(...next);
        retryMs = FIRST_RETRY_MS;
        if (state.getState().stalled === 'server') state.setState({ stalled: false });
      } catch (error) {
        if (!needsSignIn(error)) return 'server';
        lapsed.add(next[1]);
      }
    }
    return lapsed.size > 0 && 'signIn';
  }

  function drainLater(delayMs: number): void {
    cancelRetry?.();
    if (!stopped) cancelRetry = platform.later(drain, delayMs);
  }

  function drain(): Promise<void> {
    return (draining ??= sendAll().then((stalled) => {
      draining = undefined;
      if (state.getState().waiting.length === 0) return;
      if (stalled !== state.getState().stalled) state.setState({ stalled });
      // Not stalled, so something was added just as the last attempt ended.
      if (!stalled) return drainLater(0);
      for (const watcher of [...watchers.values()]) watcher({ status: 'queued' });
      drainLater(retryMs);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    }));
  }

  platform.watchOtherTabs((key, text) => {
    const before = state.getState();
    const sent = items.follow(key, text);
    if (sent) hooks.onStored([sent]);
    // The tab that made an item sends it. This one only steps in if that tab has been closed.
    if (state.getState() !== before && !before.stalled) drainLater(LONGEST_RETRY_MS);
  });

  return {
    state,
    drain,
    stop() {
      stopped = true;
      cancelRetry?.();
    },

    async add(item) {
      await items.keep(item);
      drainLater(0);
    },

    async addAndAwait(item) {
      await items.keep(item);
      if (!hooks.isOnline()) {
        drainLater(0);
        return { status: 'queued' };
      }
      const outcome = await new Promise<Outcome | RequestFailure>((resolve) => {
        const cancel = platform.later(() => watchers.get(item.ref)?.({ status: 'queued' }), PATIENCE_MS);
        const earlier = watchers.get(item.ref);
        watchers.set(item.ref, (result) => {
          cancel();
          watchers.delete(item.ref);
          earlier?.(result);
          resolve(result);
        });
        void drain();
      });
      if (outcome instanceof Error) throw outcome;
      return outcome;
    },
  };
}
