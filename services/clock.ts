import { MINUTE, type Instant } from '@/domain/day';
import type { Platform } from './platform';
import { readCached } from './storage/types';

const KEY = 'clock';

interface Saved {
  offset: number;
  /** A time that has surely passed. */
  reached: Instant;
}

/** The server's time, as well as this device can tell. */
export interface TillClock {
  now(): Instant;
  offset(): number;
  /** The server read `serverTime` somewhere between the two device times. */
  observe(serverTime: Instant, sentAt: Instant, receivedAt: Instant): void;
  load(): Promise<void>;
}

export function createClock({ deviceTime, keyValue }: Platform): TillClock {
  let saved: Saved = { offset: 0, reached: 0 };

  function save(next: Saved): void {
    saved = next;
    keyValue.setItem(KEY, JSON.stringify(saved)).catch(() => undefined);
  }

  return {
    now() {
      const device = deviceTime();
      const { offset, reached } = saved;
      // A power cut can set a device's clock back by years. The till then runs on from the last time it knew.
      if (device + offset < reached - MINUTE) save({ offset: reached - device, reached });
      else if (device + offset > reached + MINUTE) save({ offset, reached: device + offset });
      return device + saved.offset;
    },
    offset: () => saved.offset,
    observe(serverTime, sentAt, receivedAt) {
      const [least, most] = [serverTime - receivedAt, serverTime - sentAt];
      if (saved.offset >= least && saved.offset <= most && saved.reached < serverTime + MINUTE) return;
      save({ offset: Math.round((least + most) / 2), reached: serverTime });
    },
    async load() {
      saved = (await readCached<Saved>(keyValue, KEY)) ?? saved;
    },
  };
}
