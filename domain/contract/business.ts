import * as z from 'zod';
import * as field from './fields';

export const business = z.object({
  id: z.string(),
  name: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  scalePrefixes: z.array(z.string()),
  receiptHeader: z.string(),
  receiptFooter: z.string(),
  createdAt: field.instant,
});
export type Business = z.output<typeof business>;
