import { createStore, type StoreApi } from 'zustand/vanilla';
import { refuseUnsaved, type ListableStore } from '@/services/storage/types';
import type { NewItem, QueueItem } from './item';
import { packItem, unpackItem } from './stored';

export const KEY_PREFIX = 'queue.';

export interface QueueState {
  /** In sending order. */
  waiting: QueueItem[];
  needsAttention: QueueItem[];
  /** What stopped the last attempt to send, as opposed to items merely being on their way. */
  stalled: 'server' | 'signIn' | false;
}

/** The queue's items, in memory and on the device, where each has a key of its own. */
export interface QueueItems {
  state: StoreApi<QueueState>;
  load(): Promise<void>;
  /** Rejects with the cause if the device cannot save it. */
  keep(item: NewItem): Promise<void>;
  setAside(item: QueueItem): Promise<void>;
  remove(items: readonly QueueItem[]): Promise<void>;
  /** Follows another tab's write, and returns the waiting item that it removed, if any. */
  follow(key: string, text: string | null): QueueItem | undefined;
}

export function createQueueItems(keyValue: ListableStore): QueueItems {
  const state = createStore<QueueState>(() => ({ waiting: [], needsAttention: [], stalled: false }));
  const save = (item: QueueItem): Promise<void> => keyValue.setItem(KEY_PREFIX + item.ref, packItem(item));
  const read = (key: string, text: string | null): QueueItem[] => {
    const item = unpackItem(key.slice(KEY_PREFIX.length), text);
    return item ? [item] : [];
  };

  /** Puts `added` in place of the items with these refs. */
  function replace(refs: readonly string[], added: QueueItem[]): void {
    const gone = new Set(refs);
    function updated(items: QueueItem[], refused: boolean): QueueItem[] {
      const kept = items.filter((item) => !gone.has(item.ref));
      const joining = added.filter((item) => Boolean(item.refusal) === refused);
      if (joining.length > 0) return kept.concat(joining).sort((a, b) => a.order - b.order);
      return kept.length < items.length ? kept : items;
    }
    state.setState((before) => {
      const waiting = updated(before.waiting, false);
      const stalled = waiting.length > 0 && before.stalled;
      return { waiting, needsAttention: updated(before.needsAttention, true), stalled };
    });
  }

  return {
    state,

    async load() {
      const keys = (await keyValue.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      replace(
        [],
        (await keyValue.multiGet(keys)).flatMap(([key, text]) => read(key, text)),
      );
    },

    async keep(added) {
      const { waiting } = state.getState();
      if (waiting.some(({ ref }) => ref === added.ref)) return;
      const item: QueueItem = {
        order: Math.max(added.at, (waiting.at(-1)?.order ?? 0) + 1),
        ...added,
      };
      await save(item).catch(refuseUnsaved);
      replace([item.ref], [item]);
    },

    async setAside(item) {
      // On a full disk it stays saved as waiting, and is refused again after a restart.
      await save(item).catch(() => undefined);
      replace([item.ref], [item]);
    },

    async remove(items) {
      const refs = items.map((item) => item.ref);
      await Promise.all(refs.map((ref) => keyValue.removeItem(KEY_PREFIX + ref)));
      replace(refs, []);
    },

    follow(key, text) {
      if (!key.startsWith(KEY_PREFIX)) return undefined;
      const ref = key.slice(KEY_PREFIX.length);
      const removed = text === null ? state.getState().waiting.find((item) => item.ref === ref) : undefined;
      replace([ref], read(key, text));
      return removed;
    },
  };
}
