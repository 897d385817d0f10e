import type { Credentials } from '@/domain/contract/auth';
import { readCached, type TextStore } from '@/services/storage/types';

export type TokenPair = Pick<Credentials, 'accessToken' | 'refreshToken'>;

/** Tokens by user: the signed-in one's, and those of anyone whose queued items have yet to be sent. */
export interface Keyring {
  get(userId: string): Promise<TokenPair | undefined>;
  /** Reads the vault again, where another tab may have put newer tokens. */
  reread(userId: string): Promise<TokenPair | undefined>;
  put(userId: string, tokens: TokenPair): Promise<void>;
  drop(userId: string): Promise<void>;
}

export function createKeyring(vault: TextStore): Keyring {
  const held = new Map<string, TokenPair | undefined>();
  /** With a full disk, tokens work from memory, so that the queue can still be sent and make room. */
  const unsaved = new Set<string>();
  const keyOf = (userId: string): string => `tokens.${userId}`;

  async function reread(userId: string): Promise<TokenPair | undefined> {
    if (!unsaved.has(userId)) held.set(userId, await readCached<TokenPair>(vault, keyOf(userId)));
    return held.get(userId);
  }

  return {
    get: async (userId) => held.get(userId) ?? reread(userId),
    reread,
    async put(userId, { accessToken, refreshToken }) {
      held.set(userId, { accessToken, refreshToken });
      await vault.setItem(keyOf(userId), JSON.stringify(held.get(userId))).then(
        () => unsaved.delete(userId),
        () => unsaved.add(userId),
      );
    },
    async drop(userId) {
      held.delete(userId);
      unsaved.delete(userId);
      await vault.removeItem(keyOf(userId));
    },
  };
}
