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
  const keyOf = (userId: string): string => `tokens.${userId}`;

  async function reread(userId: string): Promise<TokenPair | undefined> {
    held.set(userId, await readCached<TokenPair>(vault, keyOf(userId)));
    return held.get(userId);
  }

  return {
    get: async (userId) => held.get(userId) ?? reread(userId),
    reread,
    async put(userId, { accessToken, refreshToken }) {
      await vault.setItem(keyOf(userId), JSON.stringify({ accessToken, refreshToken }));
      held.set(userId, { accessToken, refreshToken });
    },
    async drop(userId) {
      held.delete(userId);
      await vault.removeItem(keyOf(userId));
    },
  };
}
