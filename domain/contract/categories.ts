import * as z from 'zod';
import { endpoint, pageFields, pageOf } from './endpoint';
import * as field from './fields';

export const category = z.object({
  id: z.string(),
  businessId: z.string(),
  name: z.string(),
  /** Archived products count too. */
  productCount: z.number(),
});
export type Category = z.output<typeof category>;

export const categoryFields = z.object({ name: field.name });

export const categoriesApi = {
  list: endpoint({
    method: 'GET',
    path: '/categories',
    summary: 'Categories by name',
    access: 'viewProducts',
    query: z.object(pageFields),
    ...pageOf(category),
  }),
  create: endpoint({
    method: 'POST',
    path: '/categories',
    summary: 'Add a category',
    access: 'editProducts',
    body: categoryFields,
    reply: category,
  }),
  rename: endpoint({
    method: 'PUT',
    path: '/categories/:id',
    summary: 'Rename a category',
    access: 'editProducts',
    body: categoryFields,
    reply: category,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/categories/:id',
    summary: 'Delete an empty category',
    access: 'editProducts',
    reply: z.object({ id: z.string(), deleted: z.boolean() }),
  }),
};
