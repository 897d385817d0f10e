import * as z from 'zod';
import { ROLES } from '@/domain/permissions';
import { endpoint } from './endpoint';
import * as field from './fields';

export const staffUser = z.object({
  id: z.string(),
  businessId: z.string(),
  authSubject: z.string(),
  displayName: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  storeIds: z.array(z.string()),
  active: z.boolean(),
});
export type StaffUser = z.output<typeof staffUser>;

export const staffInput = z.object({
  displayName: field.name,
  email: field.email,
  role: z.enum(ROLES),
  storeIds: z.array(field.id).max(1000),
});

export const staffApi = {
  invite: endpoint({
    method: 'POST',
    path: '/staff',
    summary: 'Add a staff member and make their invitation',
    access: 'manageStaff',
    body: staffInput,
    reply: staffUser.extend({ inviteCode: z.string() }),
  }),
  update: endpoint({
    method: 'PUT',
    path: '/staff/:id',
    summary: "Change a staff member's name, role or stores, or deactivate them",
    access: 'manageStaff',
    body: staffInput.omit({ email: true }).extend({ active: z.boolean() }).partial(),
    reply: staffUser,
  }),
};
