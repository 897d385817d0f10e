import * as z from 'zod';
import { readingsOf } from './barcodes';
import * as field from './contract/fields';
import { productFields, type Product, type ProductFields } from './contract/products';
import { LIMITS } from './limits';
import { fitsUnit, ONE } from './quantity';
import { Refusal } from './refusal';
import { readQuantity } from './typed-number';

export const productForm = z
  .object({
    ...productFields.shape,
    salePrice: field.moneyFromZero.out.optional(),
    costPrice: field.moneyFromZero.out.optional(),
    criticalLevel: field.quantityFromZero.out.optional(),
    /** Typed but not yet added to the list. It is saved all the same. */
    typedCode: field.text.max(LIMITS.barcodeLength, 'barcode_length'),
    /** By store id. */
    openingStock: z.record(z.string(), field.signedQuantity.out.optional()),
  })
  .superRefine(({ salePrice, askPrice, unit, criticalLevel, openingStock }, context) => {
    const refuse = (message: string, ...path: string[]): void =>
      context.addIssue({ code: 'custom', message, path });
    if (salePrice === undefined && !askPrice) refuse('required', 'salePrice');
    if (!fitsUnit(criticalLevel ?? 0, unit)) refuse('whole_pieces', 'criticalLevel');
    for (const [storeId, quantity = 0] of Object.entries(openingStock)) {
      if (!fitsUnit(quantity, unit)) refuse('whole_pieces', 'openingStock', storeId);
    }
  });
export type ProductFormValues = z.output<typeof productForm>;

export const BLANK_PRODUCT: ProductFormValues = {
  name: '',
  barcodes: [],
  typedCode: '',
  unit: 'piece',
  salePrice: undefined,
  costPrice: undefined,
  vatRate: undefined,
  criticalLevel: undefined,
  categoryId: null,
  askPrice: false,
  openingStock: {},
};

export function formValuesOf(product: Product): ProductFormValues {
  const { id: _id, businessId: _business, archived: _archived, updatedAt: _at, ...fields } = product;
  return { ...BLANK_PRODUCT, ...fields };
}

/** A blank number means zero. */
export function fieldsOf(values: ProductFormValues): Required<ProductFields> {
  const { name, unit, barcodes, typedCode, categoryId = null, askPrice = false } = values;
  const { salePrice = 0, costPrice = 0, vatRate = 0, criticalLevel = 0 } = values;
  const codes = typedCode ? [...barcodes, typedCode] : barcodes;
  return { name, barcodes: codes, unit, salePrice, costPrice, vatRate, criticalLevel, categoryId, askPrice };
}

/** Only what this form changed, so that it does not undo someone else's edit of another field. */
export function changedFields(before: ProductFormValues, after: ProductFormValues): Partial<ProductFields> {
  const old: Record<string, unknown> = fieldsOf(before);
  return Object.fromEntries(
    Object.entries(fieldsOf(after)).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(old[name]),
    ),
  );
}

/**
 * The part of a scan that every pack of the product shares: the GTIN without its lot and date, or a scale
 * label's item number without its weight.
 */
export function lastingCode(
  scan: string,
  scalePrefixes: readonly string[],
): { code: string; weighed: boolean } {
  const readings = readingsOf(scan, scalePrefixes);
  const { key, weight } = readings.at(-1)!;
  const code = readings.length === 1 ? scan : key.replace(/^0(?=\d{13}$)/, '');
  return { code, weighed: weight !== undefined };
}

export function readVatRate(typed: string): number {
  const rate = readQuantity(typed.replace('%', ''), 'kg') / ONE;
  if (!productFields.shape.vatRate.safeParse(rate).success)
    throw new Refusal('vat_rate_invalid', { text: typed });
  return rate;
}
