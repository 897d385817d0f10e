import * as z from 'zod';
import { cashEntryInput, type CashEntryInput } from './contract/cash';
import { SAFE_CATEGORY } from './drawer';
import { ENTRY_TYPES, isSafeMove, SAFE_MOVES } from './records';
import { categoryKey } from './search';

const { amount, method, note, category } = cashEntryInput.shape;
const shared = z.object({ amount: amount.out, method, note, inDrawer: z.boolean() });

/** A safe move is always cash from the drawer, and has no category to type. */
export const cashEntryForm = z.discriminatedUnion('kind', [
  shared.extend({
    kind: z.enum(ENTRY_TYPES),
    category: category.refine((text) => categoryKey(text) !== SAFE_CATEGORY, 'category_reserved'),
  }),
  shared.extend({ kind: z.enum(SAFE_MOVES), category: z.string() }),
]);

type Entry = Omit<CashEntryInput, 'clientRef' | 'storeId'>;

/** `sessionId` is the open register session, if there is one. */
export function entryFrom(
  { kind, inDrawer, ...fields }: z.output<typeof cashEntryForm>,
  sessionId: string | undefined,
): Entry {
  if (isSafeMove(kind)) {
    const type = kind === 'toSafe' ? 'expense' : 'income';
    return { ...fields, type, category: SAFE_CATEGORY, method: 'cash', sessionId };
  }
  const outsideDrawer = !sessionId || (fields.method === 'cash' && !inDrawer);
  return { ...fields, type: kind, ...(outsideDrawer ? { outsideDrawer } : { sessionId }) };
}
