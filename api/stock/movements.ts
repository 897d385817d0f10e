import { sql, type SqlBool } from 'kysely';
import { namesIn, receiptsOf } from '@/api/db/lookups';
import { fetchPage, mapPage, type PageRequest } from '@/api/db/paging';
import type { Db } from '@/api/db/tables';
import { requireProduct } from '@/api/products/record';
import type { Page } from '@/domain/contract/endpoint';
import type { ListedMovement } from '@/domain/contract/stock';
import type { Milli } from '@/domain/quantity';
import type { Movement } from './move';
import { levelAt, movementsOf, type Shelf } from './timeline';

/** An offset shares its count's time and goes before it, so that a count always ends on what was counted. */
const TURN = sql<number>`case when origin = 'offset' then 0 else 1 end`;

type Leveled = Movement & { levelAfter: Milli | null };

async function productMovements(db: Db, shelf: Shelf, request: PageRequest): Promise<Page<Leveled>> {
  await requireProduct(db, shelf.productId);
  const timeline = db.selectFrom(movementsOf(db, shelf).selectAll().select(TURN.as('turn')).as('timeline'));
  const page = await fetchPage(timeline.selectAll(), request, ['at', 'turn', 'id'], 'desc');
  const [newest] = page.data;
  if (!newest) return { data: [], nextCursor: null };

  // Each page finds its own level, so a movement that arrives between two pages leaves both right.
  const { moved } = await timeline
    .select((eb) => eb.fn.sum<Milli | null>('delta').as('moved'))
    .where('at', '=', newest.at)
    .where(sql<SqlBool>`(turn, id) > (${newest.turn}, ${newest.id})`)
    .executeTakeFirstOrThrow();
  let level = (await levelAt(db, shelf, newest.at)) - (moved ?? 0);
  return mapPage(page, (movement) => {
    const levelAfter = level;
    level -= movement.delta;
    return { ...movement, levelAfter };
  });
}

async function storeMovements(db: Db, storeId: string, request: PageRequest): Promise<Page<Leveled>> {
  // The concatenation keeps the planner on the primary key. By the store's index it would sort every movement.
  const inStore = sql<SqlBool>`${sql.ref('storeId')} || '' = ${storeId}`;
  const page = await fetchPage(
    db.selectFrom('stockMovements').selectAll().where(inStore),
    request,
    ['id'],
    'desc',
  );
  return mapPage(page, (movement) => ({ ...movement, levelAfter: null }));
}

export async function listMovements(
  db: Db,
  { storeId, productId, ...request }: PageRequest & { storeId: string; productId?: string },
): Promise<Page<ListedMovement>> {
  const page = await (productId
    ? productMovements(db, { storeId, productId }, request)
    : storeMovements(db, storeId, request));

  const nameOf = await namesIn(
    db,
    'staff',
    page.data.map((movement) => movement.userId),
  );
  const saleOf = await receiptsOf(
    db,
    page.data.map((movement) => movement.refId),
  );
  return mapPage(page, (movement) => ({
    ...movement,
    userName: nameOf(movement.userId) ?? '',
    sale: saleOf(movement.refId),
  }));
}
