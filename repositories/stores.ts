import type { BodyOf } from '@/domain/contract/endpoint';
import { storesApi, type Store } from '@/domain/contract/stores';
import { LIMITS } from '@/domain/limits';
import { till } from '@/services/device';

export async function fetchStores(): Promise<Store[]> {
  return (await till.client.call(storesApi.list, { query: { limit: LIMITS.pageSize } })).data;
}

export function addStore(name: string): Promise<Store> {
  return till.client.call(storesApi.create, { body: { name } });
}

export function updateStore(id: string, body: BodyOf<typeof storesApi.update>): Promise<Store> {
  return till.client.call(storesApi.update, { params: { id }, body });
}
