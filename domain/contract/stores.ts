import * as z from 'zod';
import { endpoint, pageFields, pageOf } from './endpoint';
import * as field from './fields';

export const store = z.object({
  id: z.string(),
  businessId: z.string(),
  name: z.string(),
  active: z.boolean(),
});
export type Store = z.output<typeof store>;

export const storeInput = z.object({ name: field.name });

export const storesApi = {
  list: endpoint({
    method: 'GET',
    path: '/stores',
    summary: 'The stores that the caller may use',
    access: 'signedIn',
    query: z.object(pageFields),
    ...pageOf(store),
  }),
  create: endpoint({
    method: 'POST',
    path: '/stores',
    summary: 'Add a store',
    access: 'manageStores',
    body: storeInput,
    reply: store,
  }),
  update: endpoint({
    method: 'PUT',
    path: '/stores/:id',
    summary: 'Rename, deactivate or reactivate a store',
    access: 'manageStores',
    body: storeInput.extend({ active: z.boolean() }).partial(),
    reply: store,
  }),
};
