import { syncApi } from '@/domain/contract/sync';
import type { Client } from './http/client';
import type { Platform } from './platform';
import { refuseUnsaved } from './storage/types';

const ID_KEY = 'till-id';
const NUMBER_KEY = 'till-number';
const COUNTER_KEY = 'receipt-counter';

export async function loadTillId({ keyValue, newId }: Platform): Promise<string> {
  const known = await keyValue.getItem(ID_KEY);
  if (known) return known;
  const id = newId();
  // With a full disk the app must still start, and send its queue.
  await keyValue.setItem(ID_KEY, id).catch(() => undefined);
  return id;
}

export async function fetchTillNumber(platform: Platform, client: Client): Promise<void> {
  const { number } = await client.call(syncApi.registerTill, { params: { id: await loadTillId(platform) } });
  await platform.keyValue.setItem(NUMBER_KEY, String(number)).catch(() => undefined);
}

/** Such as K1-0142. Each till counts its own. Until the server has numbered it, the random end of its id stands in. */
export async function nextReceiptNo(platform: Platform): Promise<string> {
  const { keyValue } = platform;
  const till = (await keyValue.getItem(NUMBER_KEY)) ?? (await loadTillId(platform)).slice(-4).toUpperCase();
  const count = Number(await keyValue.getItem(COUNTER_KEY)) + 1;
  await keyValue.setItem(COUNTER_KEY, String(count)).catch(refuseUnsaved);
  return `K${till}-${String(count).padStart(4, '0')}`;
}
