import type { ReplyOf } from '@/domain/contract/endpoint';
import {
  registersApi,
  type CloseRegisterInput,
  type CurrentSession,
  type RegisterSession,
} from '@/domain/contract/registers';
import type { Minor } from '@/domain/money';
import { till } from '@/services/device';

/** Works offline. If the register turns out to be open already, the till joins it and the user is told. */
export async function openRegister(opening: {
  clientRef: string;
  storeId: string;
  openingFloat: Minor;
}): Promise<void> {
  const body = { ...opening, openedAt: till.now() };
  await till.queue.addAndAwait(till.itemFor('register', registersApi.open, { body }, opening.openingFloat));
}

export function fetchLastCount(storeId: string): Promise<ReplyOf<typeof registersApi.last>> {
  return till.client.call(registersApi.last, { query: { storeId } });
}

export function fetchCurrentSession(storeId: string): Promise<CurrentSession | null> {
  return till.client.call(registersApi.current, { query: { storeId } });
}

export function closeRegister(id: string, body: CloseRegisterInput): Promise<RegisterSession> {
  return till.client.call(registersApi.close, { params: { id }, body });
}
