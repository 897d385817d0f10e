import type { Tables } from '@/api/db/tables';
import type { StaffUser } from '@/domain/contract/staff';

export function presentStaff(row: Omit<Tables['staff'], 'passwordHash'>, businessId: string): StaffUser {
  return {
    id: row.id,
    businessId,
    authSubject: row.id,
    displayName: row.displayName,
    email: row.email,
    role: row.role,
    storeIds: JSON.parse(row.storeIds),
    active: row.active === 1,
  };
}
