import { sql, type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { storesInScope, type Actor } from '@/api/auth/actor';
import type { Db, Tables } from '@/api/db/tables';
import { spanOfDays, type Day, type Span } from '@/domain/day';
import { can } from '@/domain/permissions';

/** Which records count. The totals and the lists behind them both start from here, so that they agree. */
export interface Scope {
  storeIds: string[];
  span: Span;
  /** Only this person's records. A refund is counted as that of whoever made the sale. */
  ownerId?: string;
  /** The money that went through these register sessions, whatever its day. */
  sessionIds?: string[];
}

export function dayScope(
  actor: Actor,
  { storeId, date }: { storeId?: string; date: Day },
  timeZone: string,
): Scope {
  return {
    storeIds: storesInScope(actor, storeId),
    span: spanOfDays(date, date, timeZone),
    ownerId: can(actor.role, 'viewOthersRecords') ? undefined : actor.id,
  };
}

type From<Table extends keyof Tables> = SelectQueryBuilder<Tables, Table, object>;

function within({ storeIds, span }: Scope, table: string, time = 'at'): Expression<SqlBool> {
  const at = sql.ref(`${table}.${time}`);
  return sql`${sql.ref(`${table}.storeId`)} in (${sql.join(storeIds)}) and ${at} >= ${span.start} and ${at} < ${span.end}`;
}

function moneyWithin(scope: Scope, table: 'payments' | 'cashEntries'): Expression<SqlBool> {
  if (!scope.sessionIds) return within(scope, table);
  if (scope.sessionIds.length === 0) return sql`1 = 0`;
  return sql`${sql.ref(`${table}.sessionId`)} in (${sql.join(scope.sessionIds)})`;
}

export function salesIn(db: Db, scope: Scope): From<'sales'> {
  const sales = db.selectFrom('sales').where(within(scope, 'sales', 'createdAt'));
  return scope.ownerId ? sales.where('sales.cashierId', '=', scope.ownerId) : sales;
}

export function refundsIn(db: Db, scope: Scope): From<'refunds' | 'sales'> {
  const refunds = db
    .selectFrom('refunds')
    .innerJoin('sales', 'sales.id', 'refunds.saleId')
    .where(within(scope, 'refunds'));
  return scope.ownerId ? refunds.where('sales.cashierId', '=', scope.ownerId) : refunds;
}

export function paymentsIn(db: Db, scope: Scope, kind: Tables['payments']['kind']): From<'payments'> {
  const payments = db
    .selectFrom('payments')
    .where('payments.kind', '=', kind)
    .where(moneyWithin(scope, 'payments'));
  const { ownerId } = scope;
  if (!ownerId) return payments;
  if (kind !== 'refund') return payments.where('payments.userId', '=', ownerId);
  return payments.where(
    (eb) => eb.selectFrom('sales').select('cashierId').whereRef('sales.id', '=', 'payments.saleId'),
    '=',
    ownerId,
  );
}

export function entriesIn(db: Db, scope: Scope): From<'cashEntries'> {
  const entries = db.selectFrom('cashEntries').where(moneyWithin(scope, 'cashEntries'));
  return scope.ownerId ? entries.where('cashEntries.userId', '=', scope.ownerId) : entries;
}

/** A refused item stays a concern on every day after its own. */
export function unsettledIn(db: Db, { storeIds, span, ownerId }: Scope): From<'refusedItems'> {
  const items = db
    .selectFrom('refusedItems')
    .where('storeId', 'in', storeIds)
    .where('at', '<', span.end)
    .where('settledAt', 'is', null);
  return ownerId ? items.where('userId', '=', ownerId) : items;
}

/** The sum of an integer column or expression, which is 0 over no rows. */
export function summed(value: string | Expression<unknown>): RawBuilder<number> {
  return sql<number>`coalesce(sum(${typeof value === 'string' ? sql.ref(value) : value}), 0)`;
}

export const counted = sql<number>`count(*)`;
