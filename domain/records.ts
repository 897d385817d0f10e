import type { HistoryFilter, HistoryItem } from './contract/history';
import { dayOf } from './day';
import { SAFE_CATEGORY } from './drawer';
import type { Minor } from './money';
import type { MoneyMethod } from './payments';

/** Every kind of transaction that History lists. */
export const RECORD_KINDS = [
  'sale',
  'void',
  'return',
  'collection',
  'payout',
  'income',
  'expense',
  'toSafe',
  'fromSafe',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** What History can be filtered by. */
export const RECORD_TYPES = ['sale', 'refund', 'collection', 'income', 'expense', 'safe'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export const TYPE_OF_KIND: Record<RecordKind, RecordType> = {
  sale: 'sale',
  void: 'refund',
  return: 'refund',
  collection: 'collection',
  payout: 'collection',
  income: 'income',
  expense: 'expense',
  toSafe: 'safe',
  fromSafe: 'safe',
};

export const ENTRY_TYPES = ['income', 'expense'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];
export const SAFE_MOVES = ['toSafe', 'fromSafe'] as const;
type SafeMove = (typeof SAFE_MOVES)[number];
export type EntryKind = EntryType | SafeMove;

export function isSafeMove(kind: RecordKind): kind is SafeMove {
  return TYPE_OF_KIND[kind] === 'safe';
}

export function kindOfEntry({ type, category }: { type: EntryType; category: string }): EntryKind {
  if (category !== SAFE_CATEGORY) return type;
  return type === 'income' ? 'fromSafe' : 'toSafe';
}

/** A reversal has the kind of the record that it undoes, and the opposite sign. */
export function kindOfCollection(payment: {
  amount: Minor;
  reversesId: string | null;
}): 'collection' | 'payout' {
  return payment.amount > 0 === (payment.reversesId === null) ? 'collection' : 'payout';
}

/** The fields that only some kinds of record have. */
export const BLANK_RECORD = {
  sessionId: null,
  saleId: null,
  receiptNo: null,
  status: null,
  customerId: null,
  customerName: null,
  category: null,
  note: '',
  late: false,
  stalePrice: false,
  isReversal: false,
  reversed: false,
} satisfies Partial<HistoryItem>;

/** History shows money out as negative, where a cash entry stores it as a positive expense. */
export function entryAsRecord(entry: {
  type: EntryType;
  category: string;
  amount: Minor;
  method: MoneyMethod;
}): Pick<HistoryItem, 'kind' | 'category' | 'amount' | 'methods'> {
  const amount = entry.type === 'income' ? entry.amount : -entry.amount;
  return { kind: kindOfEntry(entry), category: entry.category, amount, methods: [entry.method] };
}

/** The server's History filter, for records that have not reached it yet. */
export function recordMatches(record: HistoryItem, filter: HistoryFilter, timeZone: string): boolean {
  const day = dayOf(record.at, timeZone);
  const { from = day, to = day, storeId = record.storeId, cashierId = record.userId } = filter;
  if (filter.receiptNo && filter.receiptNo.toUpperCase() !== record.receiptNo) return false;
  if (filter.type && filter.type !== TYPE_OF_KIND[record.kind]) return false;
  return from <= day && day <= to && storeId === record.storeId && cashierId === record.userId;
}
