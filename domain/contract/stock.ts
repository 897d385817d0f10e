import * as z from 'zod';
import { LIMITS } from '@/domain/limits';
import { UNITS } from '@/domain/quantity';
import { ADJUSTMENT_REASONS, MOVEMENT_ORIGINS, MOVEMENT_REASONS, STOCK_STATUSES } from '@/domain/stock';
import { endpoint, pageFields, pageOf } from './endpoint';
import * as field from './fields';

const stockLevel = z.object({
  productId: z.string(),
  storeId: z.string(),
  name: z.string(),
  unit: z.enum(UNITS),
  quantity: field.quantity,
  criticalLevel: field.quantity,
  status: z.enum(STOCK_STATUSES),
  /** Null until the product first moves in the store. */
  updatedAt: field.instant.nullable(),
});
export type StockLevel = z.output<typeof stockLevel>;

const storeLevel = z.object({
  storeId: z.string(),
  storeName: z.string(),
  quantity: field.quantity,
  status: z.enum(STOCK_STATUSES),
});
export type StoreLevel = z.output<typeof storeLevel>;

const movement = z.object({
  id: z.string(),
  productId: z.string(),
  storeId: z.string(),
  delta: field.quantity,
  reason: z.enum(MOVEMENT_REASONS),
  origin: z.enum(MOVEMENT_ORIGINS).nullable(),
  counted: field.quantity.nullable(),
  refId: z.string().nullable(),
  note: z.string().nullable(),
  userId: z.string(),
  at: field.instant,
});
export type StockMovement = z.output<typeof movement>;

const listedMovement = movement.extend({
  userName: z.string(),
  /** The sale behind a sale, return or void, or behind the offset of one. */
  sale: z.object({ id: z.string(), receiptNo: z.string() }).nullable(),
  /** Null in the list of a whole store. */
  levelAfter: field.quantity.nullable(),
});
export type ListedMovement = z.output<typeof listedMovement>;

const adjustment = z.object({
  clientRef: field.id.optional(),
  productId: field.id,
  storeId: field.id,
  reason: z.enum(ADJUSTMENT_REASONS),
  delta: field.signedQuantity.optional(),
  counted: field.quantityFromZero.optional(),
  countedAt: field.instant.optional(),
  note: field.note.optional(),
});
export type Adjustment = z.output<typeof adjustment>;

const sheetFields = { clientRef: field.id, storeId: field.id, note: field.note.optional() };
const linesOf = <Line extends z.ZodType>(line: Line): z.ZodArray<Line> =>
  z.array(line).min(1, 'sheet_empty').max(LIMITS.sheetLines, 'sheet_too_long');

const countLine = z.object({
  productId: field.id,
  counted: field.quantityFromZero,
  countedAt: field.instant,
});
export type CountLine = z.output<typeof countLine>;
const countSheet = z.object({ ...sheetFields, lines: linesOf(countLine) });
export type CountSheet = z.output<typeof countSheet>;

const deliveryLine = z.object({
  productId: field.id,
  quantity: field.positiveQuantity,
  receivedAt: field.instant.optional(),
  costPrice: field.moneyFromZero.optional(),
  salePrice: field.moneyFromZero.optional(),
});
const deliverySheet = z.object({ ...sheetFields, lines: linesOf(deliveryLine) });
export type DeliverySheet = z.output<typeof deliverySheet>;

/** Its movements carry this id as their refId. */
const savedSheet = z.object({ id: z.string() });

/** Where a sheet's product stands, before the sheet is saved. */
const standing = z.object({
  productId: z.string(),
  level: field.quantity,
  levelThen: field.quantity,
  /** A later count has settled the level, so this line cannot move it. */
  countedSince: z.boolean(),
  costPrice: field.money,
  salePrice: field.money,
});
export type Standing = z.output<typeof standing>;

const rate = { sold: field.quantity, days: z.number() };

const trend = z.object({
  ...rate,
  /** The level at the end of each recent day, oldest first. */
  levels: z.array(z.object({ day: z.string(), quantity: field.quantity })),
  lastCountAt: field.instant.nullable(),
});
export type StockTrend = z.output<typeof trend>;

const orderLine = stockLevel.extend({
  ...rate,
  barcode: z.string().nullable(),
  categoryId: z.string().nullable(),
  costPrice: field.money,
  suggested: field.quantity,
});
export type OrderLine = z.output<typeof orderLine>;

export const stockApi = {
  list: endpoint({
    method: 'GET',
    path: '/stock',
    summary: "A store's levels, by product name",
    access: 'viewStock',
    query: z.object({
      storeId: field.id,
      productId: field.id.optional(),
      status: z.enum(STOCK_STATUSES).optional(),
      ...pageFields,
    }),
    ...pageOf(stockLevel),
  }),
  byStore: endpoint({
    method: 'GET',
    path: '/stock/by-store',
    summary: "A product's level in each of the caller's stores",
    access: 'viewStock',
    query: z.object({ productId: field.id }),
    reply: z.array(storeLevel),
  }),
  movements: endpoint({
    method: 'GET',
    path: '/stock/movements',
    summary: "A product's movements with its running level, or a whole store's as they arrived. Newest first",
    access: 'viewMovements',
    query: z.object({ storeId: field.id, productId: field.id.optional(), ...pageFields }),
    ...pageOf(listedMovement),
  }),
  trend: endpoint({
    method: 'GET',
    path: '/stock/trend',
    summary: "A product's recent daily levels and rate of sale",
    access: 'viewMovements',
    query: z.object({ storeId: field.id, productId: field.id }),
    reply: trend,
  }),
  toOrder: endpoint({
    method: 'GET',
    path: '/stock/to-order',
    summary: 'Critical and out-of-stock products, each with a suggested quantity',
    access: 'viewCosts',
    query: z.object({ storeId: field.id, ...pageFields }),
    ...pageOf(orderLine),
  }),
  adjust: endpoint({
    method: 'POST',
    path: '/stock/adjust',
    summary: 'Count, write off or receive one product. The delta is added to the level with its sign',
    access: 'adjustStock',
    body: adjustment,
    reply: movement,
  }),
  standings: endpoint({
    method: 'POST',
    path: '/stock/standings',
    summary: 'Where products stood at given times, and stand now. It changes nothing',
    access: 'adjustStock',
    readOnly: true,
    body: z.object({
      storeId: field.id,
      lines: linesOf(z.object({ productId: field.id, at: field.instant })),
    }),
    reply: z.array(standing),
  }),
  saveCount: endpoint({
    method: 'POST',
    path: '/stock/counts',
    summary: 'Save a count of many products, whole or not at all',
    access: 'adjustStock',
    body: countSheet,
    reply: savedSheet,
  }),
  saveDelivery: endpoint({
    method: 'POST',
    path: '/stock/deliveries',
    summary: 'Save a delivery with its new costs and prices, whole or not at all',
    access: 'adjustStock',
    body: deliverySheet,
    reply: savedSheet,
  }),
};
