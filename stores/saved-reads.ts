import type { QueryKey } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { till } from '@/services/device';
import { bulkStore } from '@/services/storage/bulk';
import { readCached } from '@/services/storage/types';
import { serverCache } from './server-cache';

const KEY = 'reads';
const SAVE_DELAY_MS = 300;
const MOST_READS_KEPT = 60;

interface Saved {
  /** A copy is only for the user and role that read it, and the app version that shaped it. */
  owner: string;
  reads: { key: QueryKey; data: unknown; updatedAt: number }[];
}

function currentOwner(): string | undefined {
  const { user } = till.account.getState();
  return user && [user.id, user.role, Constants.expoConfig?.version].join();
}

async function restore(): Promise<void> {
  const saved = await readCached<Saved>(bulkStore, KEY);
  if (!saved || saved.owner !== currentOwner()) return;
  for (const { key, data, updatedAt } of saved.reads) {
    if (serverCache.getQueryData(key) === undefined) serverCache.setQueryData(key, data, { updatedAt });
  }
}

function save(): void {
  const owner = currentOwner();
  if (!owner) return;
  const reads = serverCache
    .getQueryCache()
    .findAll({
      queryKey: [till.account.getState().user?.id],
      predicate: (query) => query.state.data !== undefined,
    })
    .map(({ queryKey, state }) => ({ key: queryKey, data: state.data, updatedAt: state.dataUpdatedAt }))
    .sort((a, b) => b.updatedAt - a.updatedAt)
    .slice(0, MOST_READS_KEPT);
  bulkStore.setItem(KEY, JSON.stringify({ owner, reads } satisfies Saved)).catch(() => undefined);
}

/** Keeps the signed-in user's latest reads on the device, so that screens have something to show offline. */
export function keepReadsOnDevice(): void {
  const restored = restore();
  let saving: ReturnType<typeof setTimeout> | undefined;

  serverCache.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual) return;
    saving ??= setTimeout(() => {
      saving = undefined;
      void restored.then(save);
    }, SAVE_DELAY_MS);
  });

  let owner = currentOwner();
  till.account.subscribe(() => {
    if (owner && owner !== currentOwner()) {
      serverCache.clear();
      bulkStore.removeItem(KEY).catch(() => undefined);
    }
    owner = currentOwner();
  });
}
