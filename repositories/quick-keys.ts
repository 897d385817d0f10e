import { quickKeysApi } from '@/domain/contract/quick-keys';
import { till } from '@/services/device';

export async function fetchBestSellers(storeId: string): Promise<string[]> {
  return (await till.client.call(quickKeysApi.list, { query: { storeId } })).productIds;
}
