import { storesApi, type Store } from '@/domain/contract/stores';
import { LIMITS } from '@/domain/limits';
import { till } from '@/services/device';

export async function fetchStores(): Promise<Store[]> {
  return (await till.client.call(storesApi.list, { query: { limit: LIMITS.pageSize } })).data;
}
