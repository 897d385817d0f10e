import * as z from 'zod';
import { isTimeZone } from '@/domain/day';
import { fromDecimalText } from '@/domain/fixed-point';
import { LIMITS } from '@/domain/limits';
import { MONEY_PLACES, moneyText } from '@/domain/money';
import { QUANTITY_PLACES, quantityText } from '@/domain/quantity';

// Money, quantities and times are text on the wire and integers everywhere else. These codecs are the only
// crossing. A form checks its values against a schema's decoded side.

const moneyOnWire = z.string('money_invalid').regex(/^-?\d{1,14}(\.\d{1,2})?$/, 'money_invalid');
const quantityOnWire = z.string('quantity_invalid').regex(/^-?\d{1,13}(\.\d{1,3})?$/, 'quantity_invalid');

const moneyAs = (rule: z.ZodNumber): z.ZodCodec<z.ZodString, z.ZodNumber> =>
  z.codec(moneyOnWire, rule, { decode: (text) => fromDecimalText(text, MONEY_PLACES), encode: moneyText });

const quantityAs = (rule: z.ZodNumber): z.ZodCodec<z.ZodString, z.ZodNumber> =>
  z.codec(quantityOnWire, rule, {
    decode: (text) => fromDecimalText(text, QUANTITY_PLACES),
    encode: quantityText,
  });

const amount = z.number().max(LIMITS.amount, 'amount_too_large');
const count = z.number().max(LIMITS.quantity, 'quantity_too_large');

/** A computed figure in a reply. It may be negative, and larger than any one input. */
export const money = moneyAs(z.number());
export const signedMoney = moneyAs(amount.min(-LIMITS.amount, 'amount_too_large'));
export const moneyFromZero = moneyAs(amount.min(0, 'not_negative'));
export const positiveMoney = moneyAs(amount.min(1, 'above_zero'));

export const quantity = quantityAs(z.number());
export const signedQuantity = quantityAs(count.min(-LIMITS.quantity, 'quantity_too_large'));
export const quantityFromZero = quantityAs(count.min(0, 'not_negative'));
export const positiveQuantity = quantityAs(count.min(1, 'above_zero'));

export const instant = z.codec(z.iso.datetime({ offset: true, error: 'time_invalid' }), z.number(), {
  decode: (text) => Date.parse(text),
  encode: (at) => new Date(at).toISOString(),
});

export const day = z.iso.date('day_invalid').regex(/^(19|2\d)/, 'day_invalid');

/** An id that a caller sends. Replies use plain strings, which need no checking. */
export const id = z.guid('id_invalid').toLowerCase();

/** PostgreSQL cannot store NUL, so no text may hold it. */
export const text = z
  .string()
  .trim()
  .regex(/^[^\0]*$/, 'text_invalid');

export const name = text.min(1, 'name_length').max(LIMITS.nameLength, 'name_length');
export const note = text.max(LIMITS.noteLength);
export const searchQuery = text.max(LIMITS.barcodeLength);
export const barcode = text.min(1, 'barcode_length').max(LIMITS.barcodeLength, 'barcode_length');

export const email = text
  .toLowerCase()
  .max(254)
  .regex(/^[^\s@]+@[^\s@]+$/, 'email_invalid');
export const password = z.string().min(8, 'password_length').max(200, 'password_length');
export const timeZone = z.string().max(64).refine(isTimeZone, 'time_zone_invalid');
export const currency = text.toUpperCase().regex(/^[A-Z]{3}$/, 'currency_invalid');

/** A yes or no in a query string. */
export const flag = z.stringbool();

/** What every queued write carries. A manager who sends someone else's item names its maker in `madeBy`. */
export const queuedFields = { clientRef: id, madeBy: id.optional() };
