import type { Actor } from '@/api/auth/actor';
import { fetchPage, mapPage, type PageRequest } from '@/api/db/paging';
import type { Db, Tables } from '@/api/db/tables';
import type { Page } from '@/domain/contract/endpoint';
import type { Store } from '@/domain/contract/stores';
import { can } from '@/domain/permissions';

export function presentStore(row: Tables['stores'], actor: Actor): Store {
  return { ...row, businessId: actor.businessId, active: row.active === 1 };
}

/** Only those who can reactivate a store see the deactivated ones. */
export async function listStores(db: Db, actor: Actor, page: PageRequest): Promise<Page<Store>> {
  if (actor.allowedStoreIds.length === 0) return { data: [], nextCursor: null };
  const stores = db
    .selectFrom('stores')
    .selectAll()
    .where('id', 'in', actor.allowedStoreIds)
    .$if(!can(actor.role, 'manageStores'), (query) => query.where('active', '=', 1));
  return mapPage(await fetchPage(stores, page, ['id']), (row) => presentStore(row, actor));
}
