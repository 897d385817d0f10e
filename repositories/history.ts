import type { BodyOf, Page, ReplyOf } from '@/domain/contract/endpoint';
import {
  historyApi,
  type HistoryFilter,
  type HistoryItem,
  type RefundOutcome,
  type SaleDetail,
} from '@/domain/contract/history';
import { till } from '@/services/device';

const RECORDS_A_PAGE = 50;

export function fetchHistory(filter: HistoryFilter): Promise<Page<HistoryItem>> {
  return till.client.call(historyApi.list, { query: { limit: RECORDS_A_PAGE, ...filter } });
}

export function fetchColleagues(): Promise<ReplyOf<typeof historyApi.staff>> {
  return till.client.call(historyApi.staff, {});
}

export function fetchSale(id: string): Promise<SaleDetail> {
  return till.client.call(historyApi.sale, { params: { id } });
}

export function voidSale(id: string, body: BodyOf<typeof historyApi.voidSale>): Promise<RefundOutcome> {
  return till.client.call(historyApi.voidSale, { params: { id }, body });
}

export function returnLines(id: string, body: BodyOf<typeof historyApi.returnLines>): Promise<RefundOutcome> {
  return till.client.call(historyApi.returnLines, { params: { id }, body });
}
