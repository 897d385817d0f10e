import { createStore, type StoreApi } from 'zustand/vanilla';
import { refuseUnsaved, type ListableStore } from '@/services/storage/types';
import type { NewItem, QueueItem } from './item';

const KEY_PREFIX = 'queue.';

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
  remove(ref: string): Promise<void>;
  /** Follows another tab's write, and returns the waiting item that it removed, if any. */
  follow(key: string, text: string | null): QueueItem | undefined;
}

/** What this version cannot read stays on the device untouched, and stops nothing else. */
function readItem(text: string | null): QueueItem[] {
  try {
    const item: QueueItem | null = JSON.parse(text ?? 'null');
    return item?.format === 1 ? [item] : [];
  } catch {
    return [];
  }
}

export function createQueueItems(keyValue: ListableStore): QueueItems {
  const state = createStore<QueueState>(() => ({ waiting: [], needsAttention: [], stalled: false }));
  const save = (item: QueueItem): Promise<void> =>
    keyValue.setItem(KEY_PREFIX + item.ref, JSON.stringify(item));

  /** Puts `added` in place of the item with this ref. */
  function replace(ref: string | undefined, added: QueueItem[]): void {
    const updated = (items: QueueItem[], refused: boolean): QueueItem[] =>
      items
        .filter((item) => item.ref !== ref)
        .concat(added.filter((item) => Boolean(item.refusal) === refused))
        .sort((a, b) => a.order - b.order);
    state.setState(({ waiting, needsAttention }) => ({
      waiting: updated(waiting, false),
      needsAttention: updated(needsAttention, true),
    }));
  }

  return {
    state,

    async load() {
      const keys = (await keyValue.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      replace(
        undefined,
        (await keyValue.multiGet(keys)).flatMap(([, text]) => readItem(text)),
      );
    },

    async keep(added) {
      const { waiting } = state.getState();
      if (waiting.some(({ ref }) => ref === added.ref)) return;
      const item: QueueItem = {
        format: 1,
        order: Math.max(added.at, (waiting.at(-1)?.order ?? 0) + 1),
        ...added,
      };
      await save(item).catch(refuseUnsaved);
      replace(item.ref, [item]);
    },

    async setAside(item) {
      // On a full disk it stays saved as waiting, and is refused again after a restart.
      await save(item).catch(() => undefined);
      replace(item.ref, [item]);
    },

    async remove(ref) {
      await keyValue.removeItem(KEY_PREFIX + ref);
      replace(ref, []);
    },

    follow(key, text) {
      if (!key.startsWith(KEY_PREFIX)) return undefined;
      const ref = key.slice(KEY_PREFIX.length);
      const removed = text === null ? state.getState().waiting.find((item) => item.ref === ref) : undefined;
      replace(ref, readItem(text));
      return removed;
    },
  };
}
