import type { StaffMember } from '@/domain/contract/staff';

export const STATUS_ACCENT = {
  active: 'green',
  invited: 'blue',
  expired: 'amber',
  inactive: 'grey',
} as const;

export function statusOf({
  active,
  hasPassword,
  invitationPending,
}: StaffMember): keyof typeof STATUS_ACCENT {
  if (!active) return 'inactive';
  if (hasPassword) return 'active';
  return invitationPending ? 'invited' : 'expired';
}
