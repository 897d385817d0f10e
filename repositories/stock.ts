import type { Page } from '@/domain/contract/endpoint';
import {
  stockApi,
  type Adjustment,
  type CountSheet,
  type DeliverySheet,
  type ListedMovement,
  type OrderLine,
  type Standing,
  type StockLevel,
  type StockMovement,
  type StockTrend,
  type StoreLevel,
} from '@/domain/contract/stock';
import type { Instant } from '@/domain/day';
import { till } from '@/services/device';
import { fetchEveryPage } from './every-page';

const MOVEMENTS_A_PAGE = 50;

export async function fetchLevel(storeId: string, productId: string): Promise<StockLevel> {
  return (await till.client.call(stockApi.list, { query: { storeId, productId } })).data[0]!;
}

export function fetchStoreLevels(productId: string): Promise<StoreLevel[]> {
  return till.client.call(stockApi.byStore, { query: { productId } });
}

export function fetchMovements(
  storeId: string,
  productId: string,
  cursor?: string,
): Promise<Page<ListedMovement>> {
  return till.client.call(stockApi.movements, {
    query: { storeId, productId, cursor, limit: MOVEMENTS_A_PAGE },
  });
}

export function fetchTrend(storeId: string, productId: string): Promise<StockTrend> {
  return till.client.call(stockApi.trend, { query: { storeId, productId } });
}

export function fetchToOrder(storeId: string): Promise<OrderLine[]> {
  return fetchEveryPage((page) => till.client.call(stockApi.toOrder, { query: { storeId, ...page } }));
}

export function fetchStandings(
  storeId: string,
  lines: { productId: string; at: Instant }[],
): Promise<Standing[]> {
  return till.client.call(stockApi.standings, { body: { storeId, lines } });
}

export function adjustStock(body: Adjustment): Promise<StockMovement> {
  return till.client.call(stockApi.adjust, { body });
}

export async function saveCount(body: CountSheet): Promise<void> {
  await till.client.call(stockApi.saveCount, { body });
}

export async function saveDelivery(body: DeliverySheet): Promise<void> {
  await till.client.call(stockApi.saveDelivery, { body });
}
