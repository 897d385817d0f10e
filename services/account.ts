import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StaffUser } from '@/domain/contract/staff';
import type { Platform } from './platform';
import { readCached } from './storage/types';

const KEY = 'account';

export interface Account {
  /** False until the saved sign-in has been read. */
  loaded: boolean;
  user: StaffUser | undefined;
  storeId: string | undefined;
}

/** Who is signed in on this device, and in which store. All of a browser's tabs share it. */
export interface AccountKeeper {
  state: StoreApi<Account>;
  load(): Promise<void>;
  set(user: StaffUser | undefined, storeId: string | undefined): Promise<void>;
}

export function createAccount({ keyValue, watchOtherTabs }: Platform): AccountKeeper {
  const state = createStore<Account>(() => ({ loaded: false, user: undefined, storeId: undefined }));

  async function load(): Promise<void> {
    const saved = await readCached<Account>(keyValue, KEY);
    state.setState({ loaded: true, user: saved?.user, storeId: saved?.storeId });
  }

  watchOtherTabs((key) => void (key === KEY && state.getState().loaded && load()));
  return {
    state,
    load,
    async set(user, storeId) {
      state.setState({ user, storeId });
      // With a full disk the sign-in lasts until the app closes, and the last user must not come back then.
      await keyValue.setItem(KEY, JSON.stringify({ user, storeId })).catch(() => keyValue.removeItem(KEY));
    },
  };
}
