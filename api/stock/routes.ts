import { route } from '@/api/http/route';
import { stockApi } from '@/domain/contract/stock';
import { adjustStock } from './adjust';
import { levelsByStore, listLevels, listToOrder } from './levels';
import { listMovements } from './movements';
import { saveCount, saveDelivery, standingsOf } from './sheets';
import { trendOf } from './trend';

export const stockRoutes = [
  route(stockApi.list, ({ database, query }) =>
    (query.productId ? database.read : database.readInBackground)((db) => listLevels(db, query)),
  ),
  route(stockApi.byStore, ({ database, actor, query }) =>
    database.read((db) => levelsByStore(db, actor, query.productId)),
  ),
  route(stockApi.movements, ({ database, query }) =>
    database.readInBackground((db) => listMovements(db, query)),
  ),
  route(stockApi.trend, ({ database, clock, query }) =>
    database.readInBackground((db) => trendOf(db, query, clock())),
  ),
  route(stockApi.toOrder, ({ database, clock, query }) =>
    database.readInBackground((db) => listToOrder(db, query, clock())),
  ),
  route(stockApi.adjust, ({ database, actor, body }) => database.write((tx) => adjustStock(tx, actor, body))),
  route(stockApi.standings, ({ database, clock, body }) =>
    database.readInBackground((db) => standingsOf(db, body.storeId, body.lines, clock())),
  ),
  route(stockApi.saveCount, ({ database, actor, body }) =>
    database.write((tx) => saveCount(tx, actor, body)),
  ),
  route(stockApi.saveDelivery, ({ database, actor, body }) =>
    database.write((tx) => saveDelivery(tx, actor, body)),
  ),
];
