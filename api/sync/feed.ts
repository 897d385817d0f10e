import type { Actor } from '@/api/auth/actor';
import { loadBusiness } from '@/api/business/business';
import { statement } from '@/api/db/statement';
import type { Db, Tables } from '@/api/db/tables';
import { findOpenSession } from '@/api/registers/placement';
import { levelsChangedAfter } from '@/api/stock/changes';
import { listStores } from '@/api/stores/list';
import type { Page } from '@/domain/contract/endpoint';
import { readerOf, type Changes, type ProductRow, type ShopSettings } from '@/domain/contract/sync';
import { LIMITS } from '@/domain/limits';
import { conflict } from '@/domain/refusal';

/** Past this many changed rows, paging through the catalogue holds up sales less than one reply would. */
const PAGE_SIZE = 5000;
/** A till sends in order, so only its latest writes can still be waiting for their replies. */
const RECENT_REFS = 200;

const PRODUCT_COLUMNS = [
  'id',
  'name',
  'barcodes',
  'unit',
  'salePrice',
  'vatRate',
  'criticalLevel',
  'categoryId',
  'askPrice',
  'state',
] as const;
type FeedProduct = Pick<Tables['products'], (typeof PRODUCT_COLUMNS)[number]> & { quantity: number | null };

const productsIn = (db: Db, storeId: string) =>
  db
    .selectFrom('products')
    .leftJoin('stockLevels', (join) =>
      join.onRef('productId', '=', 'products.id').on('storeId', '=', storeId),
    )
    .select([...PRODUCT_COLUMNS, 'quantity']);

const productRow = (product: FeedProduct): ProductRow => [
  product.id,
  product.name,
  JSON.parse(product.barcodes),
  product.unit,
  product.salePrice,
  product.vatRate,
  product.criticalLevel,
  product.categoryId,
  product.askPrice,
  product.quantity ?? 0,
];

const selectState = statement((db) =>
  db.selectFrom('serverState').select(['epoch', 'version', 'settingsVersion']),
);

const selectProducts = statement((db, storeId: string, after: number) =>
  productsIn(db, storeId)
    .where('products.version', '>', after)
    .limit(PAGE_SIZE + 1),
);

const selectCustomers = statement((db, after: number) =>
  db
    .selectFrom('customers')
    .select(['id', 'name', 'phone', 'balance', 'creditLimit'])
    .where('version', '>', after),
);

const selectRefs = statement((db, tillId: string, after: number) =>
  db
    .selectFrom('clientRefs')
    .select('clientRef')
    .where('tillId', '=', tillId)
    .where('version', '>', after)
    .orderBy('version', 'desc')
    .limit(RECENT_REFS),
);

async function shopSettings(db: Db, actor: Actor): Promise<ShopSettings> {
  return {
    business: await loadBusiness(db),
    stores: (await listStores(db, actor, { limit: LIMITS.pageSize })).data,
    categories: await db.selectFrom('categories').select(['id', 'name']).orderBy('nameKey').execute(),
  };
}

export async function changesAfter(db: Db, actor: Actor, storeId: string, cursor = ''): Promise<Changes> {
  const state = (await selectState(db))[0]!;
  const [epoch, versionText] = cursor.split(':');
  const version = Number(versionText);
  const known =
    epoch === state.epoch && Number.isInteger(version) && version >= 0 && version <= state.version;

  let products = known ? await selectProducts(db, storeId, version) : [];
  let levels = known
    ? await levelsChangedAfter(db, storeId, { after: version, latest: state.version }, PAGE_SIZE + 1)
    : [];
  const reset = !known || products.length > PAGE_SIZE || levels.length > PAGE_SIZE;
  if (reset) [products, levels] = [[], []];
  const after = reset ? -1 : version;
  const settingsMoved = state.settingsVersion > after || readerOf(cursor) !== actor.id;
  const settings = settingsMoved ? await shopSettings(db, actor) : null;
  if (settings && !settings.stores.some(({ id, active }) => active && id === storeId))
    throw conflict('store_inactive');

  return {
    cursor: `${state.epoch}:${state.version}:${actor.id}`,
    reset,
    user: actor,
    register: (await findOpenSession(db, storeId)) ?? null,
    settings,
    products: products.filter((product) => product.state === 'active').map(productRow),
    removedProductIds: products.filter((product) => product.state !== 'active').map((product) => product.id),
    levels: levels.map((level) => [level.productId, level.quantity]),
    customers: (await selectCustomers(db, after)).map((row) => [
      row.id,
      row.name,
      row.phone,
      row.balance,
      row.creditLimit,
    ]),
    includedRefs: actor.tillId ? (await selectRefs(db, actor.tillId, after)).map((row) => row.clientRef) : [],
  };
}

export async function cataloguePage(db: Db, storeId: string, afterId = ''): Promise<Page<ProductRow>> {
  const products = await productsIn(db, storeId)
    .where('state', '=', 'active')
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(PAGE_SIZE)
    .execute();
  return { data: products.map(productRow), nextCursor: products[PAGE_SIZE - 1]?.id ?? null };
}
