import { audit } from '@/api/audit/record';
import { findStaff, requireStore, type Actor } from '@/api/auth/actor';
import { createInvitation, INVITATION_LIFE, withdrawInvitation } from '@/api/auth/invitations';
import { revokeEverySignIn } from '@/api/auth/refresh-tokens';
import { settingsChanged } from '@/api/business/business';
import type { Tx } from '@/api/db/database';
import { newId } from '@/api/db/ids';
import { insertRows } from '@/api/db/statement';
import { bit, type Db } from '@/api/db/tables';
import type { BodyOf } from '@/domain/contract/endpoint';
import type { Invited, staffApi, StaffInput, StaffUser } from '@/domain/contract/staff';
import { conflict, notFound } from '@/domain/refusal';
import { presentStaff } from './present';

export type Invitee = Omit<Invited, 'inviteUrl' | 'mail'>;

const subject = ({ id, displayName }: StaffUser) =>
  ({ entity: 'staff', entityId: id, label: displayName }) as const;

async function requireStaff(db: Db, id: string): Promise<StaffUser> {
  const user = await findStaff(db, id);
  if (!user) throw notFound('staff_not_found');
  return user;
}

async function requireFreeEmail(db: Db, email: string): Promise<void> {
  const holder = await db
    .selectFrom('staff')
    .select('displayName')
    .where('email', '=', email)
    .executeTakeFirst();
  if (holder) throw conflict('email_taken', { name: holder.displayName }, 'email');
}

/** An admin who has yet to choose a password does not count. */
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

function checkedStores(actor: Actor, storeIds: string[]): string[] {
  for (const storeId of storeIds) requireStore(actor, storeId);
  return [...new Set(storeIds)].sort();
}

async function invite(tx: Tx, user: StaffUser): Promise<Invitee> {
  return {
    ...user,
    inviteCode: await createInvitation(tx, user.id),
    inviteExpiresAt: tx.now + INVITATION_LIFE,
  };
}

export async function addStaff(tx: Tx, actor: Actor, input: StaffInput): Promise<Invitee> {
  const after = { ...input, storeIds: checkedStores(actor, input.storeIds) };
  await requireFreeEmail(tx.db, input.email);
  const row = {
    id: newId(),
    ...after,
    storeIds: JSON.stringify(after.storeIds),
    active: bit(true),
    passwordHash: null,
  };
  await insertRows(tx.db, 'staff', [row]);
  const user = presentStaff(row, actor.businessId);
  await audit(tx, actor.id, { ...subject(user), action: 'create', after });
  return invite(tx, user);
}

export async function inviteAgain(tx: Tx, actor: Actor, id: string): Promise<Invitee> {
  const user = await requireStaff(tx.db, id);
  if (!user.active) throw conflict('staff_inactive');
  await audit(tx, actor.id, { ...subject(user), action: 'invite' });
  return invite(tx, user);
}

export async function updateStaff(
  tx: Tx,
  actor: Actor,
  id: string,
  input: BodyOf<typeof staffApi.update>,
): Promise<StaffUser> {
  const before = await requireStaff(tx.db, id);
  const user = { ...before, ...input, storeIds: checkedStores(actor, input.storeIds ?? before.storeIds) };
  const { displayName, email, role, storeIds, active } = user;
  if (email !== before.email) await requireFreeEmail(tx.db, email);
  await tx.db
    .updateTable('staff')
    .set({ displayName, email, role, storeIds: JSON.stringify(storeIds), active: bit(active) })
    .where('id', '=', id)
    .execute();
  await requireAnAdminLeft(tx.db);
  // A link sent to the wrong address must stop working, and reactivating must not revive a lost phone.
  if (email !== before.email || !active) await withdrawInvitation(tx, id);
  if (!active) await revokeEverySignIn(tx, id);
  await audit(tx, actor.id, { ...subject(user), action: 'update', before, after: user });
  await settingsChanged(tx);
  return user;
}
