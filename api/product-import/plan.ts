import { findCategoryNamed } from '@/api/categories/save';
import { newId } from '@/api/db/ids';
import { batches, statement } from '@/api/db/statement';
import type { Db } from '@/api/db/tables';
import { distinctCodes } from '@/api/products/barcodes';
import { editableOf, PRODUCT_DEFAULTS, type Editable, type ProductRecord } from '@/api/products/record';
import { requireStockFits } from '@/api/products/save';
import { LIMITS } from '@/domain/limits';
import type { Milli } from '@/domain/quantity';
import { Refusal } from '@/domain/refusal';
import { squash } from './columns';
import { loadCandidates, type Candidates, type Matcher } from './matcher';
import type { Draft } from './row';

const TOTAL_WORDS = /^(total|totals|subtotal|grandtotal|sum|toplam|aratoplam|geneltoplam)$/;

const BLANK: Editable = { ...PRODUCT_DEFAULTS, name: '', barcodes: [], unit: 'piece', salePrice: 0 };

/** What one good row will do. */
export interface Step {
  id: string;
  before?: ProductRecord;
  fields: Editable;
  /** The name of a category that has to be made for it. */
  newCategory?: string;
  /** Whether the product itself is new or different. */
  edits: boolean;
  openingStock: Milli;
  stockKept: boolean;
}

export interface PlanContext {
  storeId: string;
  matcher: Matcher;
  refuse(row: number, error: unknown): void;
}

const selectLevels = statement((db, storeId: string, ids: string[]) =>
  db
    .selectFrom('stockLevels')
    .select(['productId', 'quantity'])
    .where('storeId', '=', storeId)
    .where('productId', 'in', ids),
);

async function levelsIn(
  db: Db,
  storeId: string,
  { byId, byKey, byName }: Candidates,
): Promise<Map<string, Milli>> {
  const products = [...byId.values(), ...byKey.values(), ...[...byName.values()].flat()];
  const levels = new Map<string, Milli>();
  for (const ids of batches([...new Set(products.map(({ id }) => id))])) {
    for (const { productId, quantity } of await selectLevels(db, storeId, ids))
      levels.set(productId, quantity);
  }
  return levels;
}

function startingPoint({ id, barcodes, fields: { name, salePrice, askPrice } }: Draft): Editable {
  if (!name) throw new Refusal('row_needs_name');
  if (!id && barcodes.length === 0 && TOTAL_WORDS.test(squash(name)))
    throw new Refusal('row_is_total', { name });
  if (salePrice === undefined && !askPrice) throw new Refusal('row_needs_price');
  return BLANK;
}

/** Reads only, so a preview and the import itself reach the same decisions. */
export async function planBatch(
  db: Db,
  drafts: Draft[],
  { storeId, matcher, refuse }: PlanContext,
): Promise<Step[]> {
  const candidates = await loadCandidates(db, drafts);
  const levels = await levelsIn(db, storeId, candidates);
  const categoryIds = new Map<string | undefined, string | undefined>();
  for (const name of new Set(drafts.map(({ category }) => category))) {
    if (name) categoryIds.set(name, (await findCategoryNamed(db, name))?.id);
  }

  async function stepFor(draft: Draft): Promise<Step> {
    const before = matcher.match(draft, candidates);
    const old = before ? editableOf(before) : startingPoint(draft);
    const fields = { ...old, ...draft.fields, barcodes: distinctCodes([...old.barcodes, ...draft.barcodes]) };
    if (fields.barcodes.length > LIMITS.barcodesPerProduct) throw new Refusal('too_many_barcodes');
    if (before) await requireStockFits(db, before, fields.unit);
    const { stock, criticalLevel } = draft.quantitiesIn(fields.unit);
    fields.criticalLevel = criticalLevel ?? old.criticalLevel;
    fields.categoryId = categoryIds.get(draft.category) ?? old.categoryId;
    const newCategory = categoryIds.get(draft.category) ? undefined : draft.category;

    // Another shop's export keeps its ids, so that importing it again finds the same products.
    const id = before?.id ?? (draft.id && !candidates.byId.has(draft.id) ? draft.id : newId());
    matcher.accept(draft, id);
    // Once a product has moved in this store its level is the sum of what happened, which no file overwrites.
    const level = levels.get(id);
    return {
      id,
      before,
      fields,
      newCategory,
      edits: !before || newCategory !== undefined || JSON.stringify(fields) !== JSON.stringify(old),
      openingStock: level === undefined ? (stock ?? 0) : 0,
      stockKept: level !== undefined && stock !== undefined && stock !== level,
    };
  }

  const steps: Step[] = [];
  for (const draft of drafts) {
    try {
      steps.push(await stepFor(draft));
    } catch (error) {
      refuse(draft.row, error);
    }
  }
  return steps;
}
