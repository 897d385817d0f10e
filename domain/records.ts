import { SAFE_CATEGORY } from './drawer';
import type { Minor } from './money';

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
export type EntryKind = EntryType | 'toSafe' | 'fromSafe';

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

/** Turns a cash entry's stored amount into money in (positive) or out (negative). */
export function moneyInOf({ type, amount }: { type: EntryType; amount: Minor }): Minor {
  return type === 'income' ? amount : -amount;
}
