import { reversedIn } from '@/api/db/lookups';
import type { Db, Tables } from '@/api/db/tables';
import { findOpenSession } from '@/api/registers/placement';
import type { ReversalInput } from '@/domain/contract/cash';
import { conflict } from '@/domain/refusal';

type Reversible = Tables['payments' | 'cashEntries'];

export async function requireOpenSession(db: Db, storeId: string): Promise<Tables['registerSessions']> {
  const session = await findOpenSession(db, storeId);
  if (!session) throw conflict('register_not_open');
  return session;
}

export async function requireReversible(
  db: Db,
  table: 'payments' | 'cashEntries',
  record: Reversible,
): Promise<void> {
  if (record.reversesId) throw conflict('reversal_is_final');
  const isReversed = await reversedIn(db, table, [record.id]);
  if (isReversed(record.id)) throw conflict('already_reversed');
}

/** A closed drawer has been counted, so a reversal goes to the open one, or to none. */
export async function sessionForReversal(
  db: Db,
  record: Reversible,
  { outsideDrawer }: ReversalInput,
): Promise<string | null> {
  const open = await findOpenSession(db, record.storeId);
  if (!open || record.sessionId === null) return null;
  return outsideDrawer && open.id !== record.sessionId ? null : open.id;
}
