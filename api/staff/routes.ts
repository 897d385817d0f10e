import { fetchPage, mapPage } from '@/api/db/paging';
import { route } from '@/api/http/route';
import { staffApi, type StaffMember } from '@/domain/contract/staff';
import { deliverInvitation } from './delivery';
import { presentStaff } from './present';
import { addStaff, inviteAgain, updateStaff } from './save';

export const staffRoutes = [
  route(staffApi.list, ({ database, clock, actor, query }) =>
    database.read(async (db) => {
      const staff = db
        .selectFrom('staff')
        .leftJoin('invitations', 'invitations.userId', 'staff.id')
        .selectAll('staff')
        .select('expiresAt');
      return mapPage(await fetchPage(staff, query, ['staff.id']), (row): StaffMember => ({
        ...presentStaff(row, actor.businessId),
        hasPassword: row.passwordHash !== null,
        invitationPending: (row.expiresAt ?? 0) > clock(),
      }));
    }),
  ),

  route(staffApi.invite, async (call) =>
    deliverInvitation(call, await call.database.write((tx) => addStaff(tx, call.actor, call.body))),
  ),

  route(staffApi.inviteAgain, async (call) =>
    deliverInvitation(call, await call.database.write((tx) => inviteAgain(tx, call.actor, call.params.id))),
  ),

  route(staffApi.update, ({ database, actor, params, body }) =>
    database.write((tx) => updateStaff(tx, actor, params.id, body)),
  ),
];
