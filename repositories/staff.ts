import type { BodyOf } from '@/domain/contract/endpoint';
import {
  staffApi,
  type Invited,
  type StaffInput,
  type StaffMember,
  type StaffUser,
} from '@/domain/contract/staff';
import { LIMITS } from '@/domain/limits';
import { till } from '@/services/device';

export async function fetchStaff(): Promise<StaffMember[]> {
  const staff: StaffMember[] = [];
  let cursor: string | undefined;
  do {
    const page = await till.client.call(staffApi.list, { query: { limit: LIMITS.pageSize, cursor } });
    staff.push(...page.data);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return staff;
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
