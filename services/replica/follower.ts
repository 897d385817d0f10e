import type { StoreApi } from 'zustand/vanilla';
import { Catalogue } from '@/domain/catalogue';
import type { StaffUser } from '@/domain/contract/staff';
import { readerOf, syncApi, type Changes } from '@/domain/contract/sync';
import type { Instant } from '@/domain/day';
import type { Client } from '@/services/http/client';
import { isRefused } from '@/services/http/failure';
import type { Platform } from '@/services/platform';
import type { Queue } from '@/services/queue/queue';
import { listenForNudges } from './live';
import { createSnapshots } from './snapshot';
import { putCustomers, type ReplicaState, type TillCustomer } from './state';
import type { Unsynced } from './unsynced';

const POLL_WITH_SOCKET_MS = 30_000;
const POLL_WITHOUT_SOCKET_MS = 3000;
const NUDGE_GRACE_MS = 500;

export interface FollowerParts {
  platform: Platform;
  client: Client;
  queue: Queue;
  now(): Instant;
  userId(): string | undefined;
  accessToken(): Promise<string | undefined>;
  /** A whole new copy is about to be fetched: the till is new, or the server was restored. */
  beforeReload(): Promise<void>;
  /** The user as the server has them now. */
  onFetched(user: StaffUser): void;
  /** The user may no longer use the store. */
  onStoreLost(): void;
}

export interface Follower {
  /** Resolves once the copy includes everything that the server had when this was called, or a fetch failed. */
  pull(): Promise<void>;
  /** Pulls, unless the socket's nudge is about to do that anyway. */
  pullSoon(): void;
  stop(): void;
}

/** Keeps `state` in step with one store on the server. */
export function followStore(
  parts: FollowerParts,
  storeId: string,
  state: StoreApi<ReplicaState>,
  unsynced: Unsynced,
  hearsEveryStore: () => boolean,
): Follower {
  const { platform, client, queue } = parts;
  const snapshots = createSnapshots(platform, storeId, () => ({
    ...state.getState(),
    includedRefs: unsynced.includedRefs,
  }));
  const nudges = listenForNudges(platform, storeId, () => void pull());
  let stopped = false;
  let cancelPoll: (() => void) | undefined;
  let latest: Promise<void> = restore();
  let next: Promise<void> | undefined;

  async function restore(): Promise<void> {
    const restored = await snapshots.restore();
    if (!restored || stopped) return;
    const { includedRefs, ...copy } = restored;
    // Which other stores there are is for whoever fetched the copy to see, until the server lists this user's.
    if (copy.settings && readerOf(copy.cursor) !== parts.userId())
      copy.settings.stores = copy.settings.stores.filter(({ id }) => id === storeId);
    publish({ ...copy, ready: true }, includedRefs, true);
  }

  /** The figures and the till's own additions to them change together, so nothing shows twice. */
  function publish(
    update: Partial<ReplicaState>,
    includedRefs: string[],
    everything: boolean,
    changes?: Changes,
  ): void {
    unsynced.include(includedRefs);
    const ownMoved = unsynced.reconcile(queue.state.getState().waiting);
    const productsMoved =
      everything || Boolean(changes?.products.length || changes?.removedProductIds.length);
    state.setState((before) => ({
      ...update,
      productsRevision: before.productsRevision + Number(productsMoved),
      levelsRevision:
        before.levelsRevision + Number(productsMoved || ownMoved || Boolean(changes?.levels.length)),
      customersRevision:
        before.customersRevision + Number(everything || ownMoved || Boolean(changes?.customers.length)),
    }));
  }

  async function fetchCatalogue(): Promise<Catalogue> {
    const catalogue = new Catalogue();
    let cursor: string | undefined;
    do {
      const page = await client.call(syncApi.catalogue, { query: { storeId, cursor } });
      catalogue.apply(page.data);
      cursor = page.nextCursor ?? undefined;
    } while (cursor && !stopped);
    return catalogue;
  }

  async function fetchChanges(): Promise<void> {
    let { catalogue, customers, settings, cursor } = state.getState();
    let reloaded = false;
    const includedRefs: string[] = [];
    let changes: Changes;
    do {
      includedRefs.push(...unsynced.acknowledgedRefs());
      changes = await client.call(syncApi.changes, { query: { storeId, cursor } });
      if (stopped) return;
      if (changes.reset) {
        await parts.beforeReload();
        [catalogue, customers, reloaded] = [await fetchCatalogue(), new Map<string, TillCustomer>(), true];
      }
      catalogue.apply(changes.products, changes.removedProductIds);
      for (const [productId, quantity] of changes.levels) catalogue.levels.set(productId, quantity);
      putCustomers(customers, changes.customers);
      includedRefs.push(...changes.includedRefs);
      [settings, cursor] = [changes.settings ?? settings, changes.cursor];
    } while (changes.reset);

    const before = state.getState();
    const register = changes.register?.id === before.register?.id ? before.register : changes.register;
    const update = {
      catalogue,
      customers,
      settings,
      cursor,
      register,
      ready: true,
      checked: true,
      failure: undefined,
      syncedAt: parts.now(),
    };
    publish(update, includedRefs, reloaded, changes);
    parts.onFetched(changes.user);
    if (reloaded) snapshots.changed();
    else if (cursor !== before.cursor) {
      const products = [...changes.products, ...changes.levels]
        .map(([id]) => id)
        .concat(changes.removedProductIds);
      snapshots.changed({ products, customers: changes.customers.map(([id]) => id) });
    }
  }

  async function fetchAndListen(): Promise<void> {
    cancelPoll?.();
    next = cancelPoll = undefined;
    if (stopped) return;
    try {
      await fetchChanges();
      const token = await parts.accessToken();
      if (token && !stopped) nudges.connect(token, hearsEveryStore());
    } catch (failure) {
      if (stopped) return;
      if (isRefused(failure) && failure.code.startsWith('store_')) return parts.onStoreLost();
      state.setState({ checked: true, failure });
    }
    const live = nudges.connected && !state.getState().failure;
    const delayMs = live ? POLL_WITH_SOCKET_MS : POLL_WITHOUT_SOCKET_MS;
    if (!cancelPoll) pollIn(delayMs);
  }

  function pollIn(delayMs: number): void {
    cancelPoll?.();
    if (!stopped) cancelPoll = platform.later(pull, delayMs);
  }

  /** One fetch runs at a time, and all who ask meanwhile share the one after it. */
  function pull(): Promise<void> {
    return (next ??= latest = latest.then(fetchAndListen));
  }

  void pull();
  return {
    pull,
    pullSoon: () => pollIn(nudges.connected ? NUDGE_GRACE_MS : 0),
    stop() {
      stopped = true;
      cancelPoll?.();
      nudges.stop();
      snapshots.stop();
    },
  };
}
