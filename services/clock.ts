import type { Instant } from '@/domain/day';
import type { Platform } from './platform';
import { readCached } from './storage/types';

const KEY = 'clock-offset';

/** The server's time, as well as this device can tell. */
export interface TillClock {
  now(): Instant;
  /** The server read `serverTime` somewhere between the two device times. */
  observe(serverTime: Instant, sentAt: Instant, receivedAt: Instant): void;
  load(): Promise<void>;
}

export function createClock({ deviceTime, keyValue }: Platform): TillClock {
  let offset = 0;
  return {
    now: () => deviceTime() + offset,
    observe(serverTime, sentAt, receivedAt) {
      const [least, most] = [serverTime - receivedAt, serverTime - sentAt];
      if (offset >= least && offset <= most) return;
      offset = Math.round((least + most) / 2);
      keyValue.setItem(KEY, String(offset)).catch(() => undefined);
    },
    async load() {
      offset = (await readCached<number>(keyValue, KEY)) ?? 0;
    },
  };
}
