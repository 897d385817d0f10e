import { batches, statement } from '@/api/db/statement';
import type { Db } from '@/api/db/tables';
import { codeIsTaken, holdersOf } from '@/api/products/barcodes';
import { editableOf, type ProductRecord } from '@/api/products/record';
import { barcodeKey } from '@/domain/barcodes';
import { Refusal } from '@/domain/refusal';
import { fold } from '@/domain/search';
import type { Draft } from './row';

const selectByIds = statement((db, ids: string[]) =>
  db.selectFrom('products').selectAll().where('id', 'in', ids),
);

const selectInRanges = statement((db, ranges: { from: string; to: string }[]) =>
  db
    .selectFrom('products')
    .selectAll()
    .where((eb) =>
      eb.or(ranges.map(({ from, to }) => eb('searchText', '>=', from).and('searchText', '<', to))),
    ),
);

/** The stored products that a batch of rows may mean. */
export interface Candidates {
  byId: Map<string, ProductRecord>;
  byKey: Map<string, ProductRecord>;
  byName: Map<string, ProductRecord[]>;
}

export async function loadCandidates(db: Db, drafts: Draft[]): Promise<Candidates> {
  const byId = new Map<string, ProductRecord>();
  for (const ids of batches(drafts.flatMap(({ id }) => id ?? []))) {
    for (const product of await selectByIds(db, ids)) byId.set(product.id, product);
  }
  const names = drafts.flatMap(({ barcodes, fields: { name } }) =>
    barcodes.length === 0 && name ? fold(name) : [],
  );
  const byName = new Map<string, ProductRecord[]>(names.map((name) => [name, []]));
  // Search text is the folded name, a tab, then the codes.
  for (const ranges of batches([...byName.keys()].map((name) => ({ from: `${name}\t`, to: `${name}\n` })))) {
    for (const product of await selectInRanges(db, ranges)) byName.get(fold(product.name))?.push(product);
  }
  const byKey = await holdersOf(
    db,
    drafts.flatMap(({ barcodes }) => barcodes.map(barcodeKey)),
  );
  return { byId, byKey, byName };
}

/** Decides which product each row of one file means: by export id, then by barcode, then by name. */
export class Matcher {
  /** The first row with each id or barcode key. A product that has one belongs to that row, not to a namesake. */
  private readonly firstRowWith = new Map<string, number>();
  private readonly rowByProduct = new Map<string, number>();
  private readonly rowByName = new Map<string, number>();

  /** Call for every row, in the file's order, before matching any. */
  expect(row: number, { id, barcodes }: Pick<Draft, 'id' | 'barcodes'>): void {
    for (const key of barcodes.map(barcodeKey).concat(id ?? [])) {
      if (!this.firstRowWith.has(key)) this.firstRowWith.set(key, row);
    }
  }

  /** The existing product, or undefined for a new one. */
  match(draft: Draft, { byId, byKey, byName }: Candidates): ProductRecord | undefined {
    const { id = '', barcodes, fields } = draft;
    const first = this.firstRowWith.get(id) ?? draft.row;
    if (first !== draft.row) throw new Refusal('row_repeats', { row: first });
    let product = byId.get(id)?.state === 'deleted' ? undefined : byId.get(id);
    for (const code of barcodes) {
      const key = barcodeKey(code);
      const row = this.firstRowWith.get(key)!;
      if (row !== draft.row) throw new Refusal('row_repeats_barcode', { code, row });
      const holder = byKey.get(key);
      product ??= holder;
      if (holder && holder.id !== product?.id) throw codeIsTaken(code, holder);
    }
    if (!product && barcodes.length === 0 && fields.name) {
      const row = id ? undefined : this.rowByName.get(fold(fields.name));
      if (row) throw new Refusal('row_repeats_name', { row });
      product = this.namesake(byName.get(fold(fields.name)) ?? []);
    }
    if (product?.state === 'archived') throw new Refusal('row_archived', { name: product.name });
    const rival = product && this.rowByProduct.get(product.id);
    if (rival) throw new Refusal('row_repeats', { row: rival });
    return product;
  }

  /** Call once the row is known to be good, so that later rows cannot mean the same product. */
  accept({ row, barcodes, fields }: Draft, productId: string): void {
    this.rowByProduct.set(productId, row);
    if (barcodes.length === 0 && fields.name) this.rowByName.set(fold(fields.name), row);
  }

  private namesake(products: ProductRecord[]): ProductRecord | undefined {
    const free = products.filter(
      (product) =>
        !this.rowByProduct.has(product.id) &&
        ![product.id, ...editableOf(product).barcodes.map(barcodeKey)].some((key) =>
          this.firstRowWith.has(key),
        ),
    );
    const onSale = free.filter(({ state }) => state === 'active');
    const uncoded = onSale.filter(({ barcodes }) => barcodes === '[]');
    const best = uncoded.length > 0 ? uncoded : onSale;
    if (best.length > 1) throw new Refusal('row_name_ambiguous', { name: best[0]!.name });
    return best[0] ?? free.find(({ state }) => state === 'archived');
  }
}
