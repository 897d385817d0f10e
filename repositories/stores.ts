import type { BodyOf } from '@/domain/contract/endpoint';
import { storesApi, type Store } from '@/domain/contract/stores';
import { till } from '@/services/device';
import { fetchEveryPage } from './every-page';

export function fetchStores(): Promise<Store[]> {
  return fetchEveryPage((query) => till.client.call(storesApi.list, { query }));
}

export function addStore(name: string): Promise<Store> {
  return till.client.call(storesApi.create, { body: { name } });
}

export function updateStore(id: string, body: BodyOf<typeof storesApi.update>): Promise<Store> {
  return till.client.call(storesApi.update, { params: { id }, body });
}
