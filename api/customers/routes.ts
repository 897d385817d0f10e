import type { Actor } from '@/api/auth/actor';
import { fetchPage, holdsWords, mapPage } from '@/api/db/paging';
import type { Tables } from '@/api/db/tables';
import { route } from '@/api/http/route';
import { once } from '@/api/sync/once';
import { customersApi, type Customer } from '@/domain/contract/customers';
import { collect, payOut, reverseCollection } from './collections';
import { adjustBalance, requireCustomer } from './ledger';
import { createCustomer, updateCustomer } from './save';
import { ledgerPage } from './statement';

type CustomerRow = Tables['customers'];

const presentFor =
  ({ businessId }: Actor) =>
  (row: CustomerRow): Customer => ({ ...row, businessId });

export const customerRoutes = [
  route(customersApi.list, ({ database, actor, query }) =>
    database.read(async (db) => {
      const found = db
        .selectFrom('customers')
        .selectAll()
        .where(holdsWords('searchText', query.q ?? ''));
      return mapPage(await fetchPage(found, query, ['searchText', 'id']), presentFor(actor));
    }),
  ),
  route(customersApi.get, ({ database, actor, params }) =>
    database.read((db) => requireCustomer(db, params.id)).then(presentFor(actor)),
  ),
  route(customersApi.ledger, ({ database, actor, params, query }) =>
    database.read((db) => ledgerPage(db, actor, params.id, query)),
  ),

  route(customersApi.create, ({ database, actor, body }) =>
    database
      .write((tx) =>
        once(tx, actor, {
          clientRef: body.clientRef,
          kind: 'customer',
          storeId: null,
          create: (id) => createCustomer(tx, id, actor.id, body),
          // The first reply was lost, and the form may have been corrected since.
          load: (id) => updateCustomer(tx, id, actor.id, body),
        }),
      )
      .then(presentFor(actor)),
  ),
  route(customersApi.update, ({ database, actor, params, body }) =>
    database.write((tx) => updateCustomer(tx, params.id, actor.id, body)).then(presentFor(actor)),
  ),
  route(customersApi.adjust, ({ database, actor, params, body }) =>
    database.write((tx) => adjustBalance(tx, actor, params.id, body)).then(presentFor(actor)),
  ),

  route(customersApi.collect, ({ database, actor, params, body }) =>
    database.write((tx) => collect(tx, actor, params.id, body)),
  ),
  route(customersApi.payOut, ({ database, actor, params, body }) =>
    database.write((tx) => payOut(tx, actor, params.id, body)),
  ),
  route(customersApi.reverseCollection, ({ database, actor, params, body }) =>
    database.write((tx) => reverseCollection(tx, actor, params.id, body)),
  ),
];
