import * as z from 'zod';
import { endpoint } from './endpoint';
import * as field from './fields';

export const takings = z.object({
  salesCount: z.number(),
  grossSales: field.money,
  /** False when the figures leave out what was sold earlier today, before the register was last opened. */
  wholeDay: z.boolean(),
});
export type Takings = z.output<typeof takings>;

export const homeApi = {
  takings: endpoint({
    method: 'GET',
    path: '/takings',
    summary: "Today's sales so far. A cashier gets those of the open register, or null while it is closed",
    access: 'sell',
    query: z.object({ storeId: field.id }),
    reply: takings.nullable(),
  }),
};
