import * as z from 'zod';
import { endpoint } from './endpoint';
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

/** The GS1 prefixes for use inside a shop, less 29, which internal codes take. */
export const SCALE_PREFIX_CHOICES = ['20', '21', '22', '23', '24', '25', '26', '27', '28'];

export const businessInput = z.object({
  name: field.name,
  currency: field.currency,
  timeZone: field.timeZone,
  scalePrefixes: z
    .array(z.string().refine((prefix) => SCALE_PREFIX_CHOICES.includes(prefix), 'scale_prefix_invalid'))
    .max(SCALE_PREFIX_CHOICES.length),
  receiptHeader: field.note,
  receiptFooter: field.note,
});

export const businessApi = {
  get: endpoint({
    method: 'GET',
    path: '/business',
    summary: 'The business and its settings',
    access: 'signedIn',
    reply: business,
  }),
  update: endpoint({
    method: 'PUT',
    path: '/business',
    summary: "Change the business's settings",
    access: 'manageSettings',
    body: businessInput.partial(),
    reply: business,
  }),
};
