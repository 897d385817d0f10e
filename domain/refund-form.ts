import * as z from 'zod';
import * as field from './contract/fields';
import type { Milli } from './quantity';
import type { RefundableLine, ReturnedLine } from './refunds';

/** One quantity for each line of the sale. A blank one does not come back. */
export const refundForm = z.object({
  quantities: z.array(field.quantityFromZero.out.optional()),
  note: field.note,
});
export type RefundValues = z.output<typeof refundForm>;

export function linesChosen(
  lines: readonly RefundableLine[],
  quantities: readonly (Milli | undefined)[],
): ReturnedLine[] {
  return lines.flatMap((line, index) => {
    const quantity = quantities[index] ?? 0;
    return quantity > 0 ? [{ lineId: line.id, quantity }] : [];
  });
}
