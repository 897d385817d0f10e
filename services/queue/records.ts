import { cashEntryInput } from '@/domain/contract/cash';
import { collectionInput } from '@/domain/contract/customers';
import type { HistoryItem } from '@/domain/contract/history';
import { BLANK_RECORD, entryAsRecord } from '@/domain/records';
import { customerIdIn, saleIn } from './contents';
import type { QueueItem } from './item';

/** A backlog changes a hundred times as it drains, and reading thousands of items again each time would stall it. */
const known = new WeakMap<QueueItem, HistoryItem | undefined>();

/** A waiting item as History will list it once it is stored. A register opening is not listed. */
export function recordIn(item: QueueItem): HistoryItem | undefined {
  if (!known.has(item)) known.set(item, readRecord(item));
  return known.get(item);
}

function readRecord(item: QueueItem): HistoryItem | undefined {
  const { ref: id, storeId, at, amount, makerId: userId, makerName: userName } = item;
  const common = {
    ...BLANK_RECORD,
    id,
    storeId,
    at,
    amount,
    userId,
    userName,
    customerId: customerIdIn(item) ?? null,
  };

  const sale = saleIn(item);
  if (sale) {
    const methods = [...new Set(sale.payments.map((payment) => payment.method))];
    return { ...common, kind: 'sale', at: sale.createdAt ?? at, receiptNo: sale.receiptNo ?? null, methods };
  }
  const collection = item.kind === 'collection' && collectionInput.safeParse(item.body).data;
  if (collection)
    return { ...common, kind: 'collection', at: collection.createdAt ?? at, methods: [collection.method] };

  const entry = item.kind === 'cashEntry' && cashEntryInput.safeParse(item.body).data;
  return entry
    ? { ...common, ...entryAsRecord(entry), at: entry.at ?? at, note: entry.note ?? '' }
    : undefined;
}
