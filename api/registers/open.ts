import { makerOf, type Actor } from '@/api/auth/actor';
import type { Tx } from '@/api/db/database';
import { insertRows } from '@/api/db/statement';
import { once } from '@/api/sync/once';
import type { BodyOf, ReplyOf } from '@/domain/contract/endpoint';
import type { registersApi } from '@/domain/contract/registers';
import { clampTime, DAY } from '@/domain/day';
import { conflict } from '@/domain/refusal';
import { findOpenSession, requireOpening } from './placement';
import { loadSession } from './sessions';

type Input = BodyOf<typeof registersApi.open>;
type Opened = ReplyOf<typeof registersApi.open>;

/** Bounds how far back a till with a wrong clock can date an opening. */
const LONGEST_OUTAGE = 90 * DAY;

async function startSession(
  tx: Tx,
  id: string,
  input: Input,
  openedBy: string,
  openedAt: number,
): Promise<void> {
  const store = await tx.db
    .selectFrom('stores')
    .select('active')
    .where('id', '=', input.storeId)
    .executeTakeFirstOrThrow();
  // A till that opened offline has been selling since, and refusing it would strand those sales.
  if (!store.active && !input.clientRef) throw conflict('store_inactive');
  const previous = await tx.db
    .selectFrom('registerSessions')
    .select('closedAt')
    .where('storeId', '=', input.storeId)
    .orderBy('openedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  await insertRows(tx.db, 'registerSessions', [
    {
      id,
      storeId: input.storeId,
      status: 'open',
      openedBy,
      openedAt: Math.max(openedAt, previous?.closedAt ?? 0),
      openingFloat: input.openingFloat,
      closedBy: null,
      closedAt: null,
      countedCash: null,
      expectedAtClose: null,
      note: '',
    },
  ]);
}

export async function openRegister(tx: Tx, actor: Actor, input: Input): Promise<Opened> {
  const { clientRef, storeId } = input;
  // Everyone's queued sales wait for their till's opening, so anyone may send it for its maker.
  const makerId = await makerOf(tx.db, actor, input.madeBy, clientRef ? 'runRegister' : 'settleQueue');

  async function load(id: string): Promise<Opened> {
    const { sessionId } = await requireOpening(tx.db, clientRef ?? id);
    return { ...(await loadSession(tx.db, sessionId)), joined: sessionId !== id };
  }

  async function create(id: string): Promise<Opened> {
    const openedAt = clampTime(input.openedAt ?? tx.now, tx.now - LONGEST_OUTAGE, tx.now);
    const open = await findOpenSession(tx.db, storeId);
    if (open && !clientRef) {
      throw conflict('register_already_open', { name: (await loadSession(tx.db, open.id)).openedByName });
    }
    if (!open) await startSession(tx, id, input, makerId, openedAt);

    const names = [...(open ? [] : [id]), ...(clientRef ? [clientRef] : [])];
    await insertRows(
      tx.db,
      'registerOpenings',
      names.map((name) => ({ id: name, sessionId: open?.id ?? id, openedAt })),
    );
    tx.nudge(storeId);
    return load(id);
  }

  return once(tx, actor, { clientRef, kind: 'register', storeId, makerId, create, load });
}
