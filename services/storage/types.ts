import { Refusal } from '@/domain/refusal';

/** Text under a key. A failed write rejects: nothing here swallows it. */
export interface TextStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ListableStore extends TextStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
}

/** For data that the server can give again, so an unreadable copy is the same as none. */
export async function readCached<Value>(store: TextStore, key: string): Promise<Value | undefined> {
  try {
    return JSON.parse((await store.getItem(key)) ?? 'null') ?? undefined;
  } catch {
    return undefined;
  }
}

export function refuseUnsaved(error: Error): never {
  throw new Refusal('device_save_failed', { cause: error.message });
}
