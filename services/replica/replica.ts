import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OpenRegister } from '@/domain/contract/sync';
import type { Minor } from '@/domain/money';
import type { Milli } from '@/domain/quantity';
import type { QueueItem } from '@/services/queue/item';
import { followStore, type Follower, type FollowerParts } from './follower';
import { emptyReplica, type ReplicaState } from './state';
import { Unsynced } from './unsynced';

/** What a till shows: the server's figures plus its own writes that the server does not have yet. */
export interface Replica {
  state: StoreApi<ReplicaState>;
  /** Switches to a store, or to none. */
  follow(storeId: string | undefined): void;
  pull(): Promise<void>;
  /** Until the result is called, a change in any of the user's stores moves the cursor at once. */
  hearEveryStore(): () => void;
  acknowledge(stored: readonly QueueItem[]): void;
  levelOf(productId: string): Milli;
  /** How much of the product this till has sold that the server's level does not include yet. */
  unsyncedSalesOf(productId: string): Milli;
  balanceOf(customerId: string): Minor;
  /** The open register session, which may have been opened here offline. */
  openRegister(): OpenRegister | null;
}

export function createReplica(parts: FollowerParts): Replica {
  const state = createStore<ReplicaState>(() => emptyReplica());
  let unsynced = new Unsynced(undefined);
  let follower: Follower | undefined;
  let everyStoreListeners = 0;

  function recount(): void {
    if (!unsynced.reconcile(parts.queue.state.getState().waiting)) return;
    state.setState((before) => ({
      levelsRevision: before.levelsRevision + 1,
      customersRevision: before.customersRevision + 1,
    }));
  }

  parts.queue.state.subscribe(recount);

  return {
    state,
    follow(storeId) {
      if (storeId === state.getState().storeId) return;
      follower?.stop();
      unsynced = new Unsynced(storeId);
      state.setState(emptyReplica(storeId));
      follower = storeId
        ? followStore(parts, storeId, state, unsynced, () => everyStoreListeners > 0)
        : undefined;
    },
    pull: async () => follower?.pull(),
    hearEveryStore() {
      everyStoreListeners += 1;
      void follower?.pull();
      return () => void (everyStoreListeners -= 1);
    },
    acknowledge(stored) {
      if (!follower) return;
      for (const item of stored) unsynced.acknowledge(item);
      recount();
      follower.pullSoon();
    },
    levelOf: (id) => (state.getState().catalogue.levels.get(id) ?? 0) + (unsynced.stock.get(id) ?? 0),
    unsyncedSalesOf: (id) => 0 - (unsynced.stock.get(id) ?? 0),
    balanceOf: (id) => (state.getState().customers.get(id)?.balance ?? 0) + (unsynced.balances.get(id) ?? 0),
    openRegister: () => state.getState().register ?? unsynced.opening,
  };
}
