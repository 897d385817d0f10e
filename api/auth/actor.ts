import { statement } from '@/api/db/statement';
import type { Db } from '@/api/db/tables';
import type { Services } from '@/api/http/route';
import { presentStaff } from '@/api/staff/present';
import type { StaffUser } from '@/domain/contract/staff';
import { can, type Permission } from '@/domain/permissions';
import { forbidden, notFound, Refusal } from '@/domain/refusal';

/** The signed-in user, as the database has them at this request. */
export interface Actor extends StaffUser {
  /** Every store for an admin, and the assigned ones for the rest. It includes deactivated stores. */
  allowedStoreIds: string[];
  tillId: string | null;
}

const selectUser = statement((db, id: string) =>
  db
    .selectFrom(['staff', 'business'])
    .select(['staff.id', 'displayName', 'email', 'role', 'storeIds', 'active', 'business.id as businessId'])
    .where('staff.id', '=', id),
);
const selectStoreIds = statement((db) => db.selectFrom('stores').select('id').orderBy('id'));

export async function findStaff(db: Db, id: string): Promise<StaffUser | undefined> {
  const [row] = await selectUser(db, id);
  return row && presentStaff(row, row.businessId);
}

export const signInNeeded = (): Refusal => new Refusal('sign_in_needed', {}, { status: 401 });

export async function actorFor(db: Db, userId: string, tillId: string | null = null): Promise<Actor> {
  const user = await findStaff(db, userId);
  if (!user?.active) throw signInNeeded();
  const allowedStoreIds = can(user.role, 'useEveryStore')
    ? (await selectStoreIds(db)).map((store) => store.id)
    : user.storeIds;
  return { allowedStoreIds, tillId, ...user };
}

export async function authenticate(services: Services, token?: string, tillId?: string): Promise<Actor> {
  const userId = token && (await services.tokens.userIdIn(token));
  if (!userId) throw signInNeeded();
  return actorFor(services.database.engine.db, userId, tillId);
}

export function requirePermission(actor: Actor, permission: Permission): void {
  if (!can(actor.role, permission)) throw forbidden();
}

/** Call for any store reached through an id other than a request's own `storeId`. */
export function requireStore(actor: Actor, storeId: string): void {
  if (actor.allowedStoreIds.includes(storeId)) return;
  throw can(actor.role, 'useEveryStore') ? notFound('store_not_found') : forbidden('store_forbidden');
}

/** The one store asked for, or else all of the actor's. It is never empty, so it is safe in `in (...)`. */
export function storesInScope(actor: Actor, storeId: string | undefined): string[] {
  if (storeId) return [storeId];
  if (actor.allowedStoreIds.length === 0) throw forbidden('store_forbidden');
  return actor.allowedStoreIds;
}

/** Who a queued write is credited to. Sending someone else's takes a permission. */
export async function makerOf(
  db: Db,
  actor: Actor,
  madeBy: string | undefined,
  permission: Permission = 'settleQueue',
): Promise<string> {
  if (!madeBy || madeBy === actor.id) return actor.id;
  requirePermission(actor, permission);
  if (!(await findStaff(db, madeBy))) throw notFound('staff_not_found');
  return madeBy;
}
