import { sql } from 'kysely';
import type { Tx } from '@/api/db/database';
import { statement } from '@/api/db/statement';
import type { Bit, Db, Tables } from '@/api/db/tables';
import { clampTime, type Instant } from '@/domain/day';
import { notFound } from '@/domain/refusal';

/** The register session that a till means by an id, and when that till opened it. */
export interface Opening {
  sessionId: string;
  storeId: string;
  openedAt: Instant;
  closedAt: Instant | null;
}

/** Where and when a record counts. A null session means that it was taken after closing. */
export interface Placement {
  sessionId: string | null;
  at: Instant;
  late: Bit;
}

const selectOpening = statement((db, id: string) =>
  db
    .selectFrom('registerOpenings as opening')
    .innerJoin('registerSessions as session', 'session.id', 'opening.sessionId')
    .select(['opening.sessionId', 'session.storeId', 'opening.openedAt', 'session.closedAt'])
    .where('opening.id', '=', id),
);

const selectOpenSession = statement((db, storeId: string) =>
  db
    .selectFrom('registerSessions')
    .selectAll()
    .where('storeId', '=', storeId)
    .where('status', '=', sql.lit('open')),
);

export async function requireOpening(db: Db, id: string): Promise<Opening> {
  const [opening] = await selectOpening(db, id);
  if (!opening) throw notFound('register_not_found');
  return opening;
}

export async function findOpenSession(
  db: Db,
  storeId: string,
): Promise<Tables['registerSessions'] | undefined> {
  return (await selectOpenSession(db, storeId))[0];
}

async function sessionOpenAt(db: Db, storeId: string, at: Instant): Promise<string | null> {
  const session = await db
    .selectFrom('registerSessions')
    .select(['id', 'closedAt'])
    .where('storeId', '=', storeId)
    .where('openedAt', '<=', at)
    .orderBy('openedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return session && at <= (session.closedAt ?? Infinity) ? session.id : null;
}

/** Places a record that a till made in a register session, which may have closed since. */
export async function placeRecord(
  tx: Tx,
  record: { storeId: string; sessionId: string; at: Instant | undefined },
): Promise<Placement> {
  const { sessionId, storeId, openedAt, closedAt } = await requireOpening(tx.db, record.sessionId);
  if (storeId !== record.storeId) throw notFound('register_not_found');

  const at = clampTime(record.at ?? tx.now, openedAt, tx.now);
  if (closedAt === null) return { sessionId, at, late: 0 };
  // An offline opening can be older than the register session that it joined, so the time decides first.
  const openThen = await sessionOpenAt(tx.db, storeId, at);
  return { sessionId: openThen ?? (at <= closedAt ? sessionId : null), at, late: 1 };
}
