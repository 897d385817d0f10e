import type { Instant } from '@/domain/day';
import type { Language } from '@/locales/strings';
import type { ListableStore, TextStore } from './storage/types';

/** Everything that a till needs from its device. Tests supply their own to run many tills in one process. */
export interface Platform {
  keyValue: ListableStore;
  /** Reports what another tab of the same browser writes to `keyValue`. */
  watchOtherTabs(listener: (key: string, value: string | null) => void): void;
  vault: TextStore;
  bulk: TextStore;
  fetch: typeof fetch;
  openSocket(url: string): WebSocket;
  deviceTime(): Instant;
  newId(): string;
  /** Runs the task later, and returns a function that cancels it. */
  later(task: () => void, delayMs: number): () => void;
  serverAddress(): string;
  language(): Language;
}
