import { businessApi, type Business } from '@/domain/contract/business';
import type { BodyOf } from '@/domain/contract/endpoint';
import { till } from '@/services/device';

export function updateBusiness(body: BodyOf<typeof businessApi.update>): Promise<Business> {
  return till.client.call(businessApi.update, { body });
}
