import * as z from 'zod';
import * as field from './contract/fields';
import type { CountSheet, DeliverySheet, Standing } from './contract/stock';
import { MINUTE, type Instant } from './day';
import { LIMITS } from './limits';
import { amountFor, type Minor } from './money';
import { requireFitsUnit, type Milli, type Unit } from './quantity';
import { Refusal } from './refusal';

export type SheetKind = 'count' | 'delivery';

export interface SheetProduct {
  id: string;
  name: string;
  unit: Unit;
}

export interface SheetLine {
  product: SheetProduct;
  /** What was found in the latest place. Typing a quantity replaces only this. */
  quantity: Milli;
  /** What was found in other places before that. */
  earlier: Milli;
  firstAt: Instant;
  lastAt: Instant;
  /** Only on a delivery, and only when they are to change. */
  costPrice?: Minor;
  salePrice?: Minor;
}

export interface StockSheet {
  clientRef: string;
  /** The latest scan first. */
  lines: SheetLine[];
  note: string;
  /** It was sent and no answer came. It may be saved already, so it can only be sent again as it is. */
  unconfirmed: boolean;
}

/** After this long, another scan of the same product is taken to be in another place. */
const SAME_PLACE_MS = 2 * MINUTE;

export const lineForm = z.object({
  quantity: field.quantityFromZero.out,
  earlier: field.quantityFromZero.out,
  costPrice: field.moneyFromZero.out.optional(),
  salePrice: field.moneyFromZero.out.optional(),
});

export const totalOf = (line: SheetLine): Milli => line.earlier + line.quantity;

/** The product's line, ready to take what is found in a new place. */
export function lineForNewPlace(
  lines: readonly SheetLine[],
  { id, name, unit }: SheetProduct,
  at: Instant,
): SheetLine {
  const line = lines.find(({ product }) => product.id === id);
  if (line) return { ...line, earlier: totalOf(line), quantity: 0, lastAt: at };
  return { product: { id, name, unit }, earlier: 0, quantity: 0, firstAt: at, lastAt: at };
}

export function lineAfterScan(
  lines: readonly SheetLine[],
  product: SheetProduct,
  quantity: Milli,
  at: Instant,
): SheetLine {
  const [latest] = lines;
  if (latest?.product.id === product.id && at - latest.lastAt < SAME_PLACE_MS) {
    return { ...latest, quantity: latest.quantity + quantity, lastAt: at };
  }
  return { ...lineForNewPlace(lines, product, at), quantity };
}

export function withoutLine(lines: readonly SheetLine[], productId: string): SheetLine[] {
  return lines.filter(({ product }) => product.id !== productId);
}

/** A line that was just found goes to the top. A corrected one stays where it is. */
export function withLine(lines: readonly SheetLine[], line: SheetLine, kind: SheetKind): SheetLine[] {
  const total = totalOf(line);
  requireFitsUnit(total, line.product);
  if (total > LIMITS.quantity) throw new Refusal('quantity_too_large', {}, { field: 'quantity' });
  if (total === 0 && kind === 'delivery') throw new Refusal('above_zero', {}, { field: 'quantity' });

  const before = lines.find(({ product }) => product.id === line.product.id);
  if (!before && lines.length >= LIMITS.sheetLines) throw new Refusal('sheet_too_long');
  if (before?.lastAt === line.lastAt) return lines.map((other) => (other === before ? line : other));
  return [line, ...withoutLine(lines, line.product.id)];
}

/** A count holds from its first scan, since later sales may come off that shelf. Goods are all in by the last. */
export const timeOf = (line: SheetLine, kind: SheetKind): Instant =>
  kind === 'count' ? line.firstAt : line.lastAt;

export function countBody({ clientRef, note, lines }: StockSheet, storeId: string): CountSheet {
  return {
    clientRef,
    storeId,
    note,
    lines: lines.map((line) => ({
      productId: line.product.id,
      counted: totalOf(line),
      countedAt: timeOf(line, 'count'),
    })),
  };
}

export function deliveryBody({ clientRef, note, lines }: StockSheet, storeId: string): DeliverySheet {
  return {
    clientRef,
    storeId,
    note,
    lines: lines.map((line) => ({
      productId: line.product.id,
      quantity: totalOf(line),
      receivedAt: timeOf(line, 'delivery'),
      costPrice: line.costPrice,
      salePrice: line.salePrice,
    })),
  };
}

interface LineOutcome extends Standing {
  /** The movement that the line will write. */
  delta: Milli;
  levelAfter: Milli;
  /** The movement at cost. */
  value: Minor;
}

export interface ReviewedLine {
  line: SheetLine;
  /** Undefined when the product has been deleted. */
  outcome: LineOutcome | undefined;
}

function outcomeOf(line: SheetLine, standing: Standing, kind: SheetKind): LineOutcome {
  const delta = totalOf(line) - (kind === 'count' ? standing.levelThen : 0);
  return {
    ...standing,
    delta,
    levelAfter: standing.level + (standing.countedSince ? 0 : delta),
    value: amountFor(delta, line.costPrice ?? standing.costPrice),
  };
}

/** The lines that need a look come first: deleted products, then differences. */
export function reviewOf(
  lines: readonly SheetLine[],
  standings: readonly Standing[],
  kind: SheetKind,
): ReviewedLine[] {
  const byProduct = new Map(standings.map((standing) => [standing.productId, standing]));
  const rank = ({ outcome }: ReviewedLine): number => (!outcome ? 0 : outcome.delta === 0 ? 2 : 1);
  return lines
    .map((line) => {
      const standing = byProduct.get(line.product.id);
      return { line, outcome: standing && outcomeOf(line, standing, kind) };
    })
    .sort((a, b) => rank(a) - rank(b));
}

/** The sheet at cost. Undefined where absurd quantities and costs put it past what can be held exactly. */
export function valueOf(outcomes: readonly LineOutcome[]): Minor | undefined {
  const value = outcomes.reduce((total, outcome) => total + outcome.value, 0);
  return Number.isSafeInteger(value) ? value : undefined;
}
