import type { BodyOf } from '@/domain/contract/endpoint';
import {
  staffApi,
  type Invited,
  type StaffInput,
  type StaffMember,
  type StaffUser,
} from '@/domain/contract/staff';
import { till } from '@/services/device';
import { fetchEveryPage } from './every-page';

export function fetchStaff(): Promise<StaffMember[]> {
  return fetchEveryPage((query) => till.client.call(staffApi.list, { query }));
}

export function inviteStaff(body: StaffInput): Promise<Invited> {
  return till.client.call(staffApi.invite, { body });
}

export function inviteAgain(id: string): Promise<Invited> {
  return till.client.call(staffApi.inviteAgain, { params: { id } });
}

export function updateStaff(id: string, body: BodyOf<typeof staffApi.update>): Promise<StaffUser> {
  return till.client.call(staffApi.update, { params: { id }, body });
}
