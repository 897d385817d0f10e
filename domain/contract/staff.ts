import * as z from 'zod';
import { ROLES } from '@/domain/permissions';
import { endpoint, pageFields, pageOf } from './endpoint';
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
export type StaffInput = z.output<typeof staffInput>;

export const staffMember = staffUser.extend({ hasPassword: z.boolean(), invitationPending: z.boolean() });
export type StaffMember = z.output<typeof staffMember>;

export const invited = staffUser.extend({
  inviteCode: z.string(),
  inviteExpiresAt: field.instant,
  /** Null unless the server has been told its public address. */
  inviteUrl: z.string().nullable(),
  mail: z.enum(['sent', 'failed', 'off']),
});
export type Invited = z.output<typeof invited>;

export const staffApi = {
  list: endpoint({
    method: 'GET',
    path: '/staff',
    summary: 'Every staff member, with whether their invitation is pending',
    access: 'manageStaff',
    query: z.object(pageFields),
    ...pageOf(staffMember),
  }),
  invite: endpoint({
    method: 'POST',
    path: '/staff',
    summary: 'Add a staff member and make their invitation',
    access: 'manageStaff',
    body: staffInput,
    reply: invited,
  }),
  inviteAgain: endpoint({
    method: 'POST',
    path: '/staff/:id/invite',
    summary: 'Make a new invitation in place of any earlier one. It also resets a password',
    access: 'manageStaff',
    reply: invited,
  }),
  update: endpoint({
    method: 'PUT',
    path: '/staff/:id',
    summary: "Change a staff member's name, email, role or stores, or deactivate them",
    access: 'manageStaff',
    body: staffInput.extend({ active: z.boolean() }).partial(),
    reply: staffUser,
  }),
};
