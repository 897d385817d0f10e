import { namesIn } from '@/api/db/lookups';
import type { Db, Tables } from '@/api/db/tables';
import { presentSessions } from '@/api/registers/sessions';
import type { DailySummary } from '@/domain/contract/summary';
import { followDrawers, type DayCash } from '@/domain/drawer';
import { tallyOf } from './parts';
import type { Scope } from './sources';

type SessionRow = Tables['registerSessions'];

export function isSessionOf(ownerId: string | undefined, session: SessionRow): boolean {
  return !ownerId || session.openedBy === ownerId || session.closedBy === ownerId;
}

export async function sessionsOpenedIn(db: Db, { storeIds, span, ownerId }: Scope): Promise<SessionRow[]> {
  const sessions = await db
    .selectFrom('registerSessions')
    .selectAll()
    .where('storeId', 'in', storeIds)
    .where('openedAt', '>=', span.start)
    .where('openedAt', '<', span.end)
    .orderBy('openedAt')
    .orderBy('id')
    .execute();
  return sessions.filter((session) => isSessionOf(ownerId, session));
}

/** A store's register sessions never overlap, so only its last one before the day can reach into it. */
async function sessionsCarriedInto(db: Db, { storeIds, span, ownerId }: Scope): Promise<SessionRow[]> {
  const lastOfEachStore = db
    .selectFrom('stores')
    .where('stores.id', 'in', storeIds)
    .select((eb) =>
      eb
        .selectFrom('registerSessions as earlier')
        .select('earlier.id')
        .whereRef('earlier.storeId', '=', 'stores.id')
        .where('earlier.openedAt', '<', span.start)
        .orderBy('earlier.openedAt', 'desc')
        .orderBy('earlier.id', 'desc')
        .limit(1)
        .as('id'),
    );
  const sessions = await db
    .selectFrom('registerSessions')
    .selectAll()
    .where('id', 'in', lastOfEachStore)
    .orderBy('openedAt')
    .orderBy('id')
    .execute();
  return sessions.filter(
    (session) => (session.closedAt ?? Infinity) >= span.start && isSessionOf(ownerId, session),
  );
}

export async function drawerFigures(db: Db, scope: Scope): Promise<DayCash & Pick<DailySummary, 'sessions'>> {
  const carried = await sessionsCarriedInto(db, scope);
  const rows = [...carried, ...(await sessionsOpenedIn(db, scope))];
  const storeName = await namesIn(db, 'stores', scope.storeIds);
  const sessions: DailySummary['sessions'] = [];
  for (const session of await presentSessions(db, rows)) {
    const late = await tallyOf(
      db,
      { ...scope, ownerId: undefined, sessionIds: [session.id] },
      { figure: 'late' },
    );
    sessions.push({ ...session, storeName: storeName(session.storeId) ?? '', late });
  }
  return { ...followDrawers(sessions.slice(carried.length)), sessions };
}
