import { audit } from '@/api/audit/record';
import { findStaff, requireStore } from '@/api/auth/actor';
import { createInvitation } from '@/api/auth/invitations';
import { settingsChanged } from '@/api/business/business';
import { newId } from '@/api/db/ids';
import { insertRows } from '@/api/db/statement';
import { bit, type Db } from '@/api/db/tables';
import { route } from '@/api/http/route';
import { staffApi } from '@/domain/contract/staff';
import { conflict, notFound } from '@/domain/refusal';
import { presentStaff } from './present';

async function requireAnAdminLeft(db: Db): Promise<void> {
  const admin = await db
    .selectFrom('staff')
    .select('id')
    .where('role', '=', 'admin')
    .where('active', '=', 1)
    .where('passwordHash', 'is not', null)
    .executeTakeFirst();
  if (!admin) throw conflict('last_admin');
}

export const staffRoutes = [
  route(staffApi.invite, ({ database, actor, body }) =>
    database.write(async (tx) => {
      for (const storeId of body.storeIds) requireStore(actor, storeId);
      const holder = await tx.db
        .selectFrom('staff')
        .select('displayName')
        .where('email', '=', body.email)
        .executeTakeFirst();
      if (holder) throw conflict('email_taken', { name: holder.displayName }, 'email');

      const storeIds = JSON.stringify([...new Set(body.storeIds)]);
      const row = { id: newId(), ...body, storeIds, active: bit(true), passwordHash: null };
      await insertRows(tx.db, 'staff', [row]);
      await audit(tx, actor.id, {
        entity: 'staff',
        entityId: row.id,
        label: row.displayName,
        action: 'create',
        after: body,
      });
      return { ...presentStaff(row, actor.businessId), inviteCode: await createInvitation(tx, row.id) };
    }),
  ),

  route(staffApi.update, ({ database, actor, params, body }) =>
    database.write(async (tx) => {
      const before = await findStaff(tx.db, params.id);
      if (!before) throw notFound('staff_not_found');
      for (const storeId of body.storeIds ?? []) requireStore(actor, storeId);

      const user = { ...before, ...body, storeIds: [...new Set(body.storeIds ?? before.storeIds)] };
      await tx.db
        .updateTable('staff')
        .set({
          displayName: user.displayName,
          role: user.role,
          storeIds: JSON.stringify(user.storeIds),
          active: bit(user.active),
        })
        .where('id', '=', user.id)
        .execute();
      await requireAnAdminLeft(tx.db);
      await audit(tx, actor.id, {
        entity: 'staff',
        entityId: user.id,
        label: user.displayName,
        action: 'update',
        before,
        after: body,
      });
      await settingsChanged(tx);
      return user;
    }),
  ),
];
