import * as z from 'zod';
import { cashEntryInput, type CashEntryInput } from './contract/cash';
import { SAFE_CATEGORY } from './drawer';
import { ENTRY_KINDS, isSafeMove } from './records';

const { amount, method, note, category } = cashEntryInput.shape;
const typedCategory = category.refine((text) => text !== SAFE_CATEGORY, 'category_reserved');

/** A safe move is always cash from the drawer, and has no category to type. */
export const cashEntryForm = z
  .object({
    kind: z.enum(ENTRY_KINDS),
    category: z.string(),
    amount: amount.out,
    method,
    note,
    inDrawer: z.boolean(),
  })
  .superRefine((values, context) => {
    const [issue] =
      (!isSafeMove(values.kind) && typedCategory.safeParse(values.category).error?.issues) || [];
    if (issue) context.addIssue({ code: 'custom', message: issue.message, path: ['category'] });
  });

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
