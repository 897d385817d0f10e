import * as z from 'zod';
import { LIMITS } from '@/domain/limits';
import { UNITS } from '@/domain/quantity';
import { endpoint, pageFields, pageOf } from './endpoint';
import * as field from './fields';

export const product = z.object({
  id: z.string(),
  businessId: z.string(),
  categoryId: z.string().nullable(),
  name: z.string(),
  barcodes: z.array(z.string()),
  unit: z.enum(UNITS),
  salePrice: field.money,
  /** Left out for cashiers. */
  costPrice: field.money.optional(),
  vatRate: z.number(),
  criticalLevel: field.quantity,
  askPrice: z.boolean(),
  archived: z.boolean(),
  updatedAt: field.instant,
});
export type Product = z.output<typeof product>;

export const productFields = z.object({
  name: field.name,
  barcodes: z.array(field.barcode).max(LIMITS.barcodesPerProduct),
  unit: z.enum(UNITS),
  salePrice: field.moneyFromZero,
  costPrice: field.moneyFromZero.optional(),
  vatRate: z.number().int().min(0).max(100).optional(),
  criticalLevel: field.quantityFromZero.optional(),
  categoryId: field.id.nullable().optional(),
  askPrice: z.boolean().optional(),
});
export type ProductFields = z.output<typeof productFields>;

/** With its level in each of the caller's stores that has ever held it. */
export const productWithLevels = product.extend({
  levels: z.array(z.object({ storeId: z.string(), quantity: field.quantity })),
});
export type ProductWithLevels = z.output<typeof productWithLevels>;

const openingStock = z.array(z.object({ storeId: field.id, quantity: field.signedQuantity })).max(1000);

/** Archived products that give up any of these barcodes, rather than the save being refused. */
const takeOverFrom = z.array(field.id).max(LIMITS.barcodesPerProduct).optional();

export const productsApi = {
  list: endpoint({
    method: 'GET',
    path: '/products',
    summary: 'Products on sale, or archived ones, by name. `barcode` looks a scan up as a till does',
    access: 'viewProducts',
    query: z.object({
      q: field.searchQuery.optional(),
      barcode: field.barcode.optional(),
      categoryId: field.id.optional(),
      archived: field.flag.optional(),
      ...pageFields,
    }),
    // The weight is the one on a scale label.
    ...pageOf(product.extend({ weight: field.quantity.optional() })),
  }),
  get: endpoint({
    method: 'GET',
    path: '/products/:id',
    summary: 'One product, with its stock levels',
    access: 'viewProducts',
    reply: productWithLevels,
  }),
  create: endpoint({
    method: 'POST',
    path: '/products',
    summary: 'Add a product, with its opening stock',
    access: 'editProducts',
    body: productFields.extend({
      clientRef: field.id.optional(),
      openingStock: openingStock.optional(),
      takeOverFrom,
    }),
    reply: product,
  }),
  update: endpoint({
    method: 'PUT',
    path: '/products/:id',
    summary: 'Change a product. Stock is never set here',
    access: 'editProducts',
    body: productFields.partial().extend({ takeOverFrom }),
    reply: product,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/products/:id',
    summary: 'Delete a product, or archive it if it has been sold',
    access: 'editProducts',
    reply: z.object({ id: z.string(), deleted: z.boolean(), archived: z.boolean() }),
  }),
  restore: endpoint({
    method: 'POST',
    path: '/products/:id/restore',
    summary: 'Put an archived product back on sale',
    access: 'editProducts',
    reply: product,
  }),
  internalCode: endpoint({
    method: 'POST',
    path: '/products/internal-code',
    summary: 'Take the next unused in-store EAN-13',
    access: 'editProducts',
    reply: z.object({ barcode: z.string() }),
  }),
};
