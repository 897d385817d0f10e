import { cashApi, type CashEntry, type CashEntryInput, type ReversalInput } from '@/domain/contract/cash';
import type { Page, QueryOf } from '@/domain/contract/endpoint';
import { till } from '@/services/device';
import type { Outcome } from '@/services/queue/queue';

export function fetchCashEntries(query: QueryOf<typeof cashApi.list>): Promise<Page<CashEntry>> {
  return till.client.call(cashApi.list, { query });
}

export function recordCashEntry(input: Omit<CashEntryInput, 'at'>): Promise<Outcome> {
  const body = { ...input, at: till.now() };
  return till.queue.addAndAwait(till.itemFor('cashEntry', cashApi.create, { body }, input.amount));
}

export function reverseCashEntry(id: string, body: ReversalInput): Promise<CashEntry> {
  return till.client.call(cashApi.reverse, { params: { id }, body });
}
