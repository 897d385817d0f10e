import { homeApi, type Takings } from '@/domain/contract/home';
import { till } from '@/services/device';

export function fetchTakings(storeId: string): Promise<Takings | null> {
  return till.client.call(homeApi.takings, { query: { storeId } });
}
