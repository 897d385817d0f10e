import * as z from 'zod';
import { LIMITS } from '@/domain/limits';
import { UNITS } from '@/domain/quantity';
import { endpoint } from './endpoint';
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

const openingStock = z.array(z.object({ storeId: field.id, quantity: field.signedQuantity })).max(1000);

export const productsApi = {
  create: endpoint({
    method: 'POST',
    path: '/products',
    summary: 'Add a product, with its opening stock',
    access: 'editProducts',
    body: productFields.extend({ openingStock: openingStock.optional() }),
    reply: product,
  }),
  update: endpoint({
    method: 'PUT',
    path: '/products/:id',
    summary: 'Change a product. Stock is never set here',
    access: 'editProducts',
    body: productFields.partial(),
    reply: product,
  }),
};
