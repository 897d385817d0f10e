import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Readers } from '@/api/db/engine';
import type { Db, Tables } from '@/api/db/tables';

const PRODUCTS_A_QUERY = 1000;

function* rangesFrom(firstIds: string[]): Generator<Expression<SqlBool>> {
  for (const [index, first] of firstIds.entries()) {
    const next = firstIds[index + 1];
    yield sql`products.id >= ${first} ${next ? sql`and products.id < ${next}` : sql``}`;
  }
}

/**
 * Runs a query on `products` a range of ids at a time, and hands over its rows in no fixed order. The readers
 * share the ranges out, and sales are served between them.
 */
export async function forEachProduct<From extends keyof Tables, Found>(
  readers: Readers,
  queryOn: (db: Db) => SelectQueryBuilder<Tables, From, Found>,
  handle: (found: Found) => void,
): Promise<void> {
  const { rows: firsts } = await sql<{ id: string }>`
    with recursive firsts (id) as (
      select min(id) from products
      union all
      select (select id from products where id > firsts.id order by id limit 1 offset ${sql.lit(PRODUCTS_A_QUERY - 1)})
      from firsts where firsts.id is not null)
    select id from firsts where id is not null order by id`.execute(readers[0]);
  const ranges = rangesFrom(firsts.map((first) => first.id));

  // Each reader has a second query waiting, so that it works on while its rows are handled.
  const outcomes = await Promise.allSettled(
    [...readers, ...readers].map(async (db) => {
      for (const range of ranges)
        (await queryOn(db).where(range).execute()).forEach((found) => handle(found));
    }),
  );
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}
