import { makerOf, requirePermission, requireStore, type Actor } from '@/api/auth/actor';
import type { Tx } from '@/api/db/database';
import { namesIn, reversedIn } from '@/api/db/lookups';
import { insertRows } from '@/api/db/statement';
import type { Db, Tables } from '@/api/db/tables';
import { newestInScope, scopeOf } from '@/api/history/scope';
import { findOpenSession, placeRecord, requireOpening, type Placement } from '@/api/registers/placement';
import { once } from '@/api/sync/once';
import type { CashEntry, CashEntryInput, ReversalInput } from '@/domain/contract/cash';
import type { Page } from '@/domain/contract/endpoint';
import type { RecordFilter } from '@/domain/contract/history';
import { SAFE_CATEGORY } from '@/domain/drawer';
import { can } from '@/domain/permissions';
import { kindOfEntry } from '@/domain/records';
import { conflict, forbidden, notFound, Refusal } from '@/domain/refusal';
import { requireReversible, sessionForReversal } from './drawer';

type EntryRow = Tables['cashEntries'];

async function presentEntries(db: Db, rows: EntryRow[]): Promise<CashEntry[]> {
  const userName = await namesIn(
    db,
    'staff',
    rows.map((row) => row.userId),
  );
  const isReversed = await reversedIn(
    db,
    'cashEntries',
    rows.map((row) => row.id),
  );
  return rows.map((row) => ({
    ...row,
    late: row.late === 1,
    userName: userName(row.userId) ?? '',
    reversed: isReversed(row.id),
  }));
}

async function requireEntry(db: Db, id: string): Promise<EntryRow> {
  const row = await db.selectFrom('cashEntries').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('cash_entry_not_found');
  return row;
}

async function loadEntry(db: Db, id: string): Promise<CashEntry> {
  return (await presentEntries(db, [await requireEntry(db, id)]))[0]!;
}

async function storeEntry(tx: Tx, row: EntryRow): Promise<CashEntry> {
  await insertRows(tx.db, 'cashEntries', [row]);
  tx.nudge(row.storeId);
  return loadEntry(tx.db, row.id);
}

const sessionsOpenedBy = (db: Db, userId: string) =>
  db.selectFrom('registerSessions').select('id').where('openedBy', '=', userId);

/** A cashier works only in a register session that they opened, and cannot explain a shortage after its count. */
async function requireCashierMay(
  db: Db,
  actor: Actor,
  input: CashEntryInput,
  meant: string,
  placed: Placement,
): Promise<void> {
  const sessionId = placed.sessionId ?? (await requireOpening(db, meant)).sessionId;
  const own = await sessionsOpenedBy(db, actor.id).where('id', '=', sessionId).executeTakeFirst();
  if (!own) throw forbidden('not_own_session');
  if (placed.late && input.method === 'cash' && kindOfEntry(input) !== 'income')
    throw forbidden('late_cash_needs_manager');
}

async function placeEntry(tx: Tx, actor: Actor, input: CashEntryInput): Promise<Placement> {
  const { storeId, at, method, outsideDrawer } = input;
  const isManager = can(actor.role, 'manageCash');
  const isSafeMove = input.category === SAFE_CATEGORY;
  if (outsideDrawer) requirePermission(actor, 'manageCash');
  if (isSafeMove && (method !== 'cash' || outsideDrawer))
    throw new Refusal('safe_needs_drawer_cash', {}, { field: 'method' });

  let sessionId = outsideDrawer ? undefined : input.sessionId;
  if (!outsideDrawer && (method === 'cash' || !isManager))
    sessionId ??= (await findOpenSession(tx.db, storeId))?.id;
  if (!sessionId) {
    if (!isManager) throw forbidden('not_own_session');
    if (isSafeMove) throw conflict('register_not_open');
    return { sessionId: null, at: Math.min(at ?? tx.now, tx.now), late: 0 };
  }
  const placed = await placeRecord(tx, { storeId, sessionId, at });
  if (!isManager) await requireCashierMay(tx.db, actor, input, sessionId, placed);
  return placed;
}

export async function createEntry(tx: Tx, actor: Actor, input: CashEntryInput): Promise<CashEntry> {
  const { clientRef, storeId, type, category, amount, method } = input;
  const makerId = await makerOf(tx.db, actor, input.madeBy);
  const fields = {
    storeId,
    type,
    category,
    amount,
    method,
    note: input.note ?? '',
    reversesId: null,
    userId: makerId,
  };
  return once(tx, actor, {
    clientRef,
    kind: 'cashEntry',
    storeId,
    makerId,
    create: async (id) => storeEntry(tx, { id, ...fields, ...(await placeEntry(tx, actor, input)) }),
    load: (id) => loadEntry(tx.db, id),
  });
}

export async function reverseEntry(
  tx: Tx,
  actor: Actor,
  entryId: string,
  input: ReversalInput,
): Promise<CashEntry> {
  const entry = await requireEntry(tx.db, entryId);
  requireStore(actor, entry.storeId);
  return once(tx, actor, {
    clientRef: input.clientRef,
    kind: `reversal:${entryId}`,
    storeId: entry.storeId,
    async create(id) {
      await requireReversible(tx.db, 'cashEntries', entry);
      return storeEntry(tx, {
        ...entry,
        id,
        sessionId: await sessionForReversal(tx.db, entry, input),
        amount: -entry.amount,
        note: input.note ?? '',
        reversesId: entryId,
        userId: actor.id,
        at: tx.now,
        late: 0,
      });
    },
    load: (id) => loadEntry(tx.db, id),
  });
}

export async function listEntries(db: Db, actor: Actor, filter: RecordFilter): Promise<Page<CashEntry>> {
  let query = db.selectFrom('cashEntries').selectAll();
  if (!can(actor.role, 'manageCash')) {
    query = query.where((eb) =>
      eb('userId', '=', actor.id).or('sessionId', 'in', sessionsOpenedBy(db, actor.id)),
    );
  }
  const page = await newestInScope(query, { ...(await scopeOf(db, actor, filter)), userId: undefined });
  return { ...page, data: await presentEntries(db, page.data) };
}
