import * as z from 'zod';
import { LIMITS } from '@/domain/limits';
import { endpoint } from './endpoint';
import * as field from './fields';

export const IMPORT_FIELDS = [
  'name',
  'barcode',
  'salePrice',
  'costPrice',
  'category',
  'unit',
  'vatRate',
  'stock',
  'criticalLevel',
  'askPrice',
  'byWeight',
  'id',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** Empty for a column that is left out. */
const columnUse = z.enum([...IMPORT_FIELDS, '']);
export type ColumnUse = z.output<typeof columnUse>;

const columnList = z.codec(z.string().max(4000), z.array(columnUse), {
  decode: (text) => text.split(',') as ColumnUse[],
  encode: (uses) => uses.join(','),
});

const importReport = z.object({
  created: z.number(),
  /** Rows that matched an existing product. */
  updated: z.number(),
  /** Of those, the rows that changed nothing. */
  unchanged: z.number(),
  /** Rows whose stock was left out, because the product already has a different level in the store. */
  stockKept: z.number(),
  refused: z.number(),
  /** The first 10,000 refused rows, numbered as a spreadsheet shows them. */
  errors: z.array(z.object({ row: z.number(), message: z.string() })),
  /** False when no row was recognised as the columns' titles. */
  headerFound: z.boolean(),
  columns: z.array(z.object({ title: z.string(), use: columnUse, samples: z.array(z.string()) })),
});
export type ImportReport = z.output<typeof importReport>;

const importProgress = z.object({ done: z.number(), total: z.number() });
export type ImportProgress = z.output<typeof importProgress>;

export const productImportApi = {
  run: endpoint({
    method: 'POST',
    path: '/products/import',
    summary: 'Add and update products from a CSV or xlsx file',
    access: 'editProducts',
    query: z.object({
      /** The store whose opening stock the file gives. */
      storeId: field.id,
      dryRun: field.flag.optional(),
      /** Each column's use in order, such as `name,,salePrice`, instead of matching by title. */
      columns: columnList.optional(),
      /** The first row is a product, not titles. */
      noHeader: field.flag.optional(),
      /** Chosen by the caller, to ask for progress meanwhile. */
      importId: field.id.optional(),
    }),
    uploadLimit: LIMITS.importBytes,
    reply: importReport,
  }),
  progress: endpoint({
    method: 'GET',
    path: '/products/import/:id',
    summary: 'How many rows a running import has done, or null',
    access: 'editProducts',
    reply: importProgress.nullable(),
  }),
};
