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
  /** Ids and barcode keys anywhere in the file. A product that has one belongs to that row, not to a namesake. */
  private readonly mentioned = new Set<string>();
  private readonly rowByProduct = new Map<string, number>();
  private readonly rowByKey = new Map<string, number>();
  private readonly rowByName = new Map<string, number>();

  expect({ id, barcodes }: Pick<Draft, 'id' | 'barcodes'>): void {
    if (id) this.mentioned.add(id);
    for (const code of barcodes) this.mentioned.add(barcodeKey(code));
  }

  /** The existing product, or undefined for a new one. */
  match(draft: Draft, { byId, byKey, byName }: Candidates): ProductRecord | undefined {
    const { id = '', barcodes, fields } = draft;
    this.refuseRepeat(id);
    let product = byId.get(id)?.state === 'deleted' ? undefined : byId.get(id);
    for (const code of barcodes) {
      const row = this.rowByKey.get(barcodeKey(code));
      if (row) throw new Refusal('row_repeats_barcode', { code, row });
      const holder = byKey.get(barcodeKey(code));
      product ??= holder;
      if (holder && holder.id !== product?.id) throw codeIsTaken(code, holder);
    }
    if (!product && barcodes.length === 0 && fields.name) {
      const row = id ? undefined : this.rowByName.get(fold(fields.name));
      if (row) throw new Refusal('row_repeats_name', { row });
      product = this.namesake(byName.get(fold(fields.name)) ?? []);
    }
    if (product?.state === 'archived') throw new Refusal('row_archived', { name: product.name });
    if (product) this.refuseRepeat(product.id);
    return product;
  }

  /** Call once the row is known to be good, so that later rows cannot mean the same product. */
  accept({ row, id, barcodes, fields }: Draft, productId: string): void {
    this.rowByProduct.set(productId, row).set(id ?? productId, row);
    for (const code of barcodes) this.rowByKey.set(barcodeKey(code), row);
    if (barcodes.length === 0 && fields.name) this.rowByName.set(fold(fields.name), row);
  }

  private refuseRepeat(productId: string): void {
    const row = this.rowByProduct.get(productId);
    if (row) throw new Refusal('row_repeats', { row });
  }

  private namesake(products: ProductRecord[]): ProductRecord | undefined {
    const free = products.filter(
      (product) =>
        !this.rowByProduct.has(product.id) &&
        ![product.id, ...editableOf(product).barcodes.map(barcodeKey)].some((key) => this.mentioned.has(key)),
    );
    const onSale = free.filter(({ state }) => state === 'active');
    const uncoded = onSale.filter(({ barcodes }) => barcodes === '[]');
    const best = uncoded.length > 0 ? uncoded : onSale;
    if (best.length > 1) throw new Refusal('row_name_ambiguous', { name: best[0]!.name });
    return best[0] ?? free.find(({ state }) => state === 'archived');
  }
}
