import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { storesInScope, type Actor } from '@/api/auth/actor';
import { loadBusiness } from '@/api/business/business';
import { fetchPage, readCursor, writeCursor, DEFAULT_PAGE_SIZE, type PageRequest } from '@/api/db/paging';
import type { Db } from '@/api/db/tables';
import type { Page } from '@/domain/contract/endpoint';
import type { RecordFilter } from '@/domain/contract/history';
import { spanOfDays, type Instant, type Span } from '@/domain/day';
import { can } from '@/domain/permissions';
import { forbidden } from '@/domain/refusal';

/** Which records a request may have. */
export interface Scope extends Partial<Span> {
  storeIds: string[];
  userId: string | undefined;
  page: PageRequest;
}

export interface Dated {
  id: string;
  at: Instant;
}

export function maySeeRecord(actor: Actor, record: { storeId: string; userId: string }): boolean {
  const theirs = record.userId === actor.id || can(actor.role, 'viewOthersRecords');
  return theirs && actor.allowedStoreIds.includes(record.storeId);
}

export async function scopeOf(db: Db, actor: Actor, filter: RecordFilter): Promise<Scope> {
  const { from, to, cashierId } = filter;
  const ownOnly = !can(actor.role, 'viewOthersRecords');
  if (ownOnly && cashierId && cashierId !== actor.id) throw forbidden();
  const { timeZone } = await loadBusiness(db);
  const reached = filter.cursor ? Number(readCursor(filter.cursor, ['at', 'id'])[0]) : Infinity;
  const end = to ? spanOfDays(to, to, timeZone).end : Infinity;
  return {
    storeIds: storesInScope(actor, filter.storeId),
    userId: ownOnly ? actor.id : cashierId,
    start: from ? spanOfDays(from, from, timeZone).start : undefined,
    // An index takes one upper bound, so the period's gives way once the cursor is inside it.
    end: to && end <= reached ? end : undefined,
    page: filter,
  };
}

/** Joins pages that were each fetched newest first from the same cursor. */
export function mergePages<Row extends Dated>(
  pages: Page<Row>[],
  { limit = DEFAULT_PAGE_SIZE }: PageRequest,
): Page<Row> {
  const rows = pages.flatMap((page) => page.data).sort((a, b) => b.at - a.at || (a.id < b.id ? 1 : -1));
  const more = rows.length > limit || pages.some((page) => page.nextCursor);
  const last = rows[limit - 1];
  return { data: rows.slice(0, limit), nextCursor: more && last ? writeCursor([last.at, last.id]) : null };
}

interface Columns {
  time: string;
  user: string;
  /** The query already picks a few rows by another index, which the planner must not trade for the store's. */
  narrow?: boolean;
}

/** One page of a table's records in scope. Each store is read by itself, so that its index gives the order. */
export async function newestInScope<Schema, From extends keyof Schema, Row extends Dated>(
  query: SelectQueryBuilder<Schema, From, Row>,
  { storeIds, userId, start, end, page }: Scope,
  { time, user, narrow }: Columns = { time: 'at', user: 'userId' },
): Promise<Page<Row>> {
  let filtered = query;
  if (userId) filtered = filtered.where(sql<SqlBool>`${sql.ref(user)} = ${userId}`);
  if (start !== undefined) filtered = filtered.where(sql<SqlBool>`${sql.ref(time)} >= ${start}`);
  if (end !== undefined) filtered = filtered.where(sql<SqlBool>`${sql.ref(time)} < ${end}`);

  const store = narrow ? sql`${sql.ref('storeId')} || ''` : sql.ref('storeId');
  const pages: Page<Row>[] = [];
  for (const storeId of storeIds) {
    pages.push(
      await fetchPage(filtered.where(sql<SqlBool>`${store} = ${storeId}`), page, [time, 'id'], 'desc'),
    );
  }
  return mergePages(pages, page);
}
