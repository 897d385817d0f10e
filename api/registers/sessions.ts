import type { NotNull } from 'kysely';
import { namesIn } from '@/api/db/lookups';
import type { Db, Tables } from '@/api/db/tables';
import type { ReplyOf } from '@/domain/contract/endpoint';
import type { registersApi, RegisterSession } from '@/domain/contract/registers';
import { expectedCashOf, noCashFlows, type CashFlows } from '@/domain/drawer';
import { kindOfEntry } from '@/domain/records';
import { notFound } from '@/domain/refusal';

const PAYMENT_FLOWS = { sale: 'cashSales', refund: 'cashRefunds', collection: 'cashCollections' } as const;
const ENTRY_FLOWS = {
  income: 'cashIncome',
  expense: 'cashExpenses',
  fromSafe: 'fromSafe',
  toSafe: 'toSafe',
} as const;

async function cashFlowsOf(db: Db, sessionIds: string[]): Promise<Map<string | null, CashFlows>> {
  const flows = new Map<string | null, CashFlows>(sessionIds.map((id) => [id, noCashFlows()]));
  const payments = await db
    .selectFrom('payments')
    .select((eb) => ['sessionId', 'kind', eb.fn.sum<number>('amount').as('amount')])
    .where('sessionId', 'in', sessionIds)
    .where('method', '=', 'cash')
    .groupBy(['sessionId', 'method', 'kind'])
    .execute();
  for (const row of payments) flows.get(row.sessionId)![PAYMENT_FLOWS[row.kind]] += row.amount;

  const entries = await db
    .selectFrom('cashEntries')
    .select((eb) => ['sessionId', 'type', 'category', eb.fn.sum<number>('amount').as('amount')])
    .where('sessionId', 'in', sessionIds)
    .where('method', '=', 'cash')
    .groupBy(['sessionId', 'type', 'category'])
    .execute();
  for (const row of entries) flows.get(row.sessionId)![ENTRY_FLOWS[kindOfEntry(row)]] += row.amount;
  return flows;
}

/** Adds names and the drawer's sums. The sums are never stored, so a late record corrects them by itself. */
export async function presentSessions(
  db: Db,
  rows: Tables['registerSessions'][],
): Promise<RegisterSession[]> {
  if (rows.length === 0) return [];
  const flowsById = await cashFlowsOf(
    db,
    rows.map((row) => row.id),
  );
  const nameOf = await namesIn(
    db,
    'staff',
    rows.flatMap((row) => [row.openedBy, row.closedBy]),
  );

  return rows.map((row) => {
    const flows = flowsById.get(row.id)!;
    const expectedCash = expectedCashOf(row.openingFloat, flows);
    return {
      ...row,
      openedByName: nameOf(row.openedBy) ?? '',
      closedByName: nameOf(row.closedBy),
      flows,
      expectedCash,
      difference: row.countedCash === null ? null : row.countedCash - expectedCash,
    };
  });
}

export async function loadSession(db: Db, id: string): Promise<RegisterSession> {
  const rows = await db.selectFrom('registerSessions').selectAll().where('id', '=', id).execute();
  const [session] = await presentSessions(db, rows);
  if (!session) throw notFound('register_not_found');
  return session;
}

export async function lastCount(db: Db, storeId: string): Promise<ReplyOf<typeof registersApi.last>> {
  const last = await db
    .selectFrom('registerSessions')
    .innerJoin('staff', 'staff.id', 'closedBy')
    .select(['registerSessions.id', 'countedCash', 'closedAt', 'displayName as closedByName'])
    .where('storeId', '=', storeId)
    .where('status', '=', 'closed')
    .orderBy('openedAt', 'desc')
    .orderBy('registerSessions.id', 'desc')
    .limit(1)
    .$narrowType<{ countedCash: NotNull; closedAt: NotNull }>()
    .executeTakeFirst();
  return last ?? null;
}
