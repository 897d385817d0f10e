import { createStore, type StoreApi } from 'zustand/vanilla';
import { Refusal } from '@/domain/refusal';
import type { Client } from '@/services/http/client';
import { isRefused, needsSignIn, type RequestFailure } from '@/services/http/failure';
import type { Platform } from '@/services/platform';
import type { QueueItem } from './item';

const KEY_PREFIX = 'queue.';
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 15_000;
const PATIENCE_MS = 4000;

export interface QueueState {
  /** In sending order. */
  waiting: QueueItem[];
  needsAttention: QueueItem[];
  /** What stopped the last attempt to send, as opposed to items merely being on their way. */
  stalled: 'server' | 'signIn' | false;
}

export type Outcome = { status: 'stored'; reply: unknown } | { status: 'queued' };
export type NewItem = Omit<QueueItem, 'format' | 'order'>;

export interface Queue {
  state: StoreApi<QueueState>;
  load(): Promise<void>;
  /** Resolves once the item is saved on the device, and rejects with the cause if it cannot be. */
  add(item: NewItem): Promise<void>;
  /**
   * As `add`, then waits a few seconds for the server. A refusal within that time rejects and leaves
   * nothing behind, because the user is still there to put it right.
   */
  addAndAwait(item: NewItem): Promise<Outcome>;
  /** Sends what is waiting now, without waiting out the back-off. */
  drain(): Promise<void>;
  stop(): void;
}

interface QueueEvents {
  onStored(item: QueueItem, reply: unknown): void;
  onRefused(item: QueueItem): void;
}

export function createQueue(platform: Platform, client: Client, events: QueueEvents): Queue {
  const { keyValue } = platform;
  const state = createStore<QueueState>(() => ({ waiting: [], needsAttention: [], stalled: false }));
  const watchers = new Map<string, (outcome: Outcome | RequestFailure) => void>();
  let draining: Promise<void> | undefined;
  let cancelRetry: (() => void) | undefined;
  let retryMs = FIRST_RETRY_MS;

  const without = (items: QueueItem[], ref: string): QueueItem[] => items.filter((item) => item.ref !== ref);
  const save = (item: QueueItem): Promise<void> =>
    keyValue.setItem(KEY_PREFIX + item.ref, JSON.stringify(item));

  async function remove({ ref }: QueueItem): Promise<void> {
    await keyValue.removeItem(KEY_PREFIX + ref);
    state.setState(({ waiting }) => ({ waiting: without(waiting, ref) }));
  }

  async function setAside(item: QueueItem, { code, message }: RequestFailure): Promise<void> {
    const refused = { ...item, refusal: { code, message } };
    await save(refused);
    state.setState(({ waiting, needsAttention }) => ({
      waiting: without(waiting, item.ref),
      needsAttention: [...needsAttention, refused],
    }));
    events.onRefused(refused);
  }

  async function send(item: QueueItem): Promise<void> {
    try {
      const { data } = await client.sendAs(item.makerId, {
        method: 'POST',
        path: item.path,
        body: item.body,
      });
      events.onStored(item, data);
      await remove(item);
      watchers.get(item.ref)?.({ status: 'stored', reply: data });
    } catch (error) {
      if (!isRefused(error)) throw error;
      const watcher = watchers.get(item.ref);
      await (watcher ? remove(item) : setAside(item, error));
      watcher?.(error);
    }
  }

  async function sendAll(): Promise<void> {
    // A maker whose sign-in has lapsed holds up nobody else.
    const lapsed = new Set<string>();
    for (;;) {
      const item = state.getState().waiting.find(({ makerId }) => !lapsed.has(makerId));
      if (!item) return;
      try {
        await send(item);
        retryMs = FIRST_RETRY_MS;
      } catch (error) {
        if (!needsSignIn(error)) return;
        lapsed.add(item.makerId);
      }
    }
  }

  function drain(): Promise<void> {
    cancelRetry?.();
    return (draining ??= sendAll().then(() => {
      draining = undefined;
      const stalled = state.getState().waiting.length > 0 && 'server';
      if (stalled !== state.getState().stalled) state.setState({ stalled });
      for (const watcher of [...watchers.values()]) watcher({ status: 'queued' });
      if (!stalled) return;
      cancelRetry = platform.later(drain, retryMs);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    }));
  }

  async function keep(added: NewItem): Promise<void> {
    const isWaiting = (): boolean => state.getState().waiting.some(({ ref }) => ref === added.ref);
    if (isWaiting()) return;
    const order = Math.max(added.at, (state.getState().waiting.at(-1)?.order ?? 0) + 1);
    const item: QueueItem = { format: 1, order, ...added };
    await save(item).catch((error: Error) =>
      Promise.reject(new Refusal('device_save_failed', { cause: error.message })),
    );
    if (!isWaiting()) state.setState(({ waiting }) => ({ waiting: [...waiting, item] }));
  }

  return {
    state,
    drain,
    stop: () => cancelRetry?.(),

    async load() {
      const keys = (await keyValue.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      const items = (await keyValue.multiGet(keys))
        .flatMap(([, text]): QueueItem[] => (text ? [JSON.parse(text)] : []))
        .sort((a, b) => a.order - b.order);
      state.setState({
        waiting: items.filter((item) => !item.refusal),
        needsAttention: items.filter((item) => item.refusal),
      });
    },

    async add(item) {
      await keep(item);
      // After the receipt has had its frame.
      platform.later(drain, 0);
    },

    async addAndAwait(item) {
      await keep(item);
      const outcome = await new Promise<Outcome | RequestFailure>((resolve) => {
        const cancel = platform.later(() => watchers.get(item.ref)?.({ status: 'queued' }), PATIENCE_MS);
        watchers.set(item.ref, (result) => {
          cancel();
          watchers.delete(item.ref);
          resolve(result);
        });
        void drain();
      });
      if (outcome instanceof Error) throw outcome;
      return outcome;
    },
  };
}
