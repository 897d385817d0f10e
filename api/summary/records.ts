import { requirePermission, requireStore, type Actor } from '@/api/auth/actor';
import { loadBusiness } from '@/api/business/business';
import { namesIn, receiptsOf } from '@/api/db/lookups';
import { fetchPage, type PageRequest } from '@/api/db/paging';
import type { Db } from '@/api/db/tables';
import type { Page } from '@/domain/contract/endpoint';
import { FIGURE_OF_FLOW, type Figure, type FigureQuery, type FigureRecord } from '@/domain/contract/summary';
import { hoursOfDay } from '@/domain/day';
import { forbidden, notFound, Refusal } from '@/domain/refusal';
import { spellingsIn } from './entries';
import { PART_COLUMNS, partsOf, tallyOf, type Filters, type Part } from './parts';
import { isSessionOf, sessionsOpenedIn } from './sessions';
import { dayScope, summed, type Scope } from './sources';

const DRAWER_FIGURES: Figure[] = [...Object.values(FIGURE_OF_FLOW), 'late'];

/** Anyone may close the open register session, so anyone may look into its sum. */
async function sessionScope(db: Db, actor: Actor, day: Scope, id: string): Promise<Scope> {
  const session = await db.selectFrom('registerSessions').selectAll().where('id', '=', id).executeTakeFirst();
  if (!session) throw notFound('register_not_found');
  requireStore(actor, session.storeId);
  if (session.status === 'closed' && !isSessionOf(day.ownerId, session)) throw forbidden();
  return { ...day, sessionIds: [id] };
}

async function scopeOf(db: Db, actor: Actor, query: FigureQuery): Promise<Scope> {
  const { timeZone } = await loadBusiness(db);
  const day = dayScope(actor, query, timeZone);
  if (query.figure === 'costOfGoods' || query.figure === 'grossProfit') requirePermission(actor, 'viewCosts');
  if (DRAWER_FIGURES.includes(query.figure)) {
    if (query.sessionId) return sessionScope(db, actor, day, query.sessionId);
    if (query.drawers) return { ...day, sessionIds: (await sessionsOpenedIn(db, day)).map(({ id }) => id) };
  }

  if (query.cashierId && query.cashierId !== actor.id) requirePermission(actor, 'viewOthersRecords');
  const span =
    query.hour === undefined
      ? day.span
      : hoursOfDay(query.date, timeZone).find(({ start }) => start === query.hour);
  if (!span) throw new Refusal('time_invalid', {}, { field: 'hour' });
  const end = Math.min(span.end, (query.until ?? Infinity) + 1);
  return { ...day, span: { ...span, end }, ownerId: query.cashierId ?? day.ownerId };
}

async function presentRecords(db: Db, parts: Part[]): Promise<FigureRecord[]> {
  const userName = await namesIn(
    db,
    'staff',
    parts.map((part) => part.userId),
  );
  const customerName = await namesIn(
    db,
    'customers',
    parts.map((part) => part.customerId),
  );
  const saleOf = await receiptsOf(
    db,
    parts.map((part) => part.saleId),
  );
  return parts.map((part) => ({
    ...part,
    receiptNo: saleOf(part.saleId)?.receiptNo ?? null,
    userName: userName(part.userId),
    customerName: customerName(part.customerId),
    late: part.late === 1,
  }));
}

/** A drawer holds everybody's cash. A cashier gets the rest as one amount, so that their list still adds up. */
async function othersShare(db: Db, scope: Scope, filters: Filters): Promise<FigureRecord[]> {
  const whole = await tallyOf(db, { ...scope, ownerId: undefined }, filters);
  const own = await tallyOf(db, scope, filters);
  if (whole.count === own.count) return [];
  const blank = {
    saleId: null,
    receiptNo: null,
    userName: null,
    customerName: null,
    category: null,
    note: null,
  };
  return [
    {
      ...blank,
      id: 'others',
      kind: 'others',
      at: scope.span.start,
      amount: whole.total - own.total,
      late: false,
    },
  ];
}

export async function listFigureRecords(
  db: Db,
  actor: Actor,
  query: FigureQuery & PageRequest,
): Promise<Page<FigureRecord>> {
  const scope = await scopeOf(db, actor, query);
  const filters = {
    ...query,
    categories: query.category ? await spellingsIn(db, scope, query.category) : undefined,
  };
  const records = db
    .selectFrom(partsOf(db, scope, filters).as('parts'))
    .select([...PART_COLUMNS, summed('amount').as('amount')])
    .groupBy([...PART_COLUMNS]);
  const { data, nextCursor } = await fetchPage(records, query, ['at', 'id'], 'desc');
  const sharesDrawer = scope.ownerId && scope.sessionIds;
  const others = sharesDrawer && nextCursor === null ? await othersShare(db, scope, filters) : [];
  return { data: [...(await presentRecords(db, data)), ...others], nextCursor };
}
