import * as z from 'zod';
import { endpoint } from './endpoint';
import * as field from './fields';

export const quickKeysApi = {
  list: endpoint({
    method: 'GET',
    path: '/quick-keys',
    summary: "The best sellers of a store's latest sales, with goods that have no barcode first",
    access: 'sell',
    query: z.object({ storeId: field.id }),
    reply: z.object({ productIds: z.array(z.string()) }),
  }),
};
