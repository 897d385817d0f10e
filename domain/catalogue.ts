import { barcodeKey, readingsOf } from './barcodes';
import type { ProductRow } from './contract/sync';
import type { Minor } from './money';
import { byText, entryOf, ProductIndex, type IndexEntry } from './product-index';
import type { Milli, Unit } from './quantity';

/** What a till knows of a product on sale. It never holds a cost. An edit replaces the object. */
export interface TillProduct {
  id: string;
  name: string;
  barcodes: string[];
  unit: Unit;
  salePrice: Minor;
  vatRate: number;
  criticalLevel: Milli;
  categoryId: string | null;
  askPrice: boolean;
}

export interface ScanMatch {
  product: TillProduct;
  /** From a scale label. */
  weight?: Milli;
}

const INDEX_STEP = 1000;

/** A store's products and levels in memory, changed in place: copying 50,000 entries would cost a frame. */
export class Catalogue {
  readonly products = new Map<string, TillProduct>();
  /** As the server has them, without this till's waiting sales. */
  readonly levels = new Map<string, Milli>();
  private readonly byKey = new Map<string, TillProduct>();
  private readonly replaced = new WeakSet<TillProduct>();
  /** Built on first use, because a scan does not need it. */
  private built: ProductIndex | undefined;
  /** The index so far. A map's iterator also reaches the products that are put in meanwhile. */
  private draft: { entries: IndexEntry[]; rest: Iterator<TillProduct> } | undefined;

  apply(rows: readonly ProductRow[], removedIds: readonly string[] = []): void {
    if (rows.length + removedIds.length === 0) return;
    for (const id of removedIds) this.forget(id);
    const added = rows.map((row) => this.put(row));
    this.built &&= this.indexOf(this.built.entries.concat(added.map(entryOf)));
  }

  rowOf(product: TillProduct): ProductRow {
    const { id, name, barcodes, unit, salePrice, vatRate, criticalLevel, categoryId, askPrice } = product;
    const quantity = this.levels.get(id) ?? 0;
    return [
      id,
      name,
      barcodes,
      unit,
      salePrice,
      vatRate,
      criticalLevel,
      categoryId,
      askPrice ? 1 : 0,
      quantity,
    ];
  }

  lookUp(scan: string, scalePrefixes: readonly string[]): ScanMatch | undefined {
    for (const { key, weight } of readingsOf(scan, scalePrefixes)) {
      const product = this.byKey.get(key);
      if (product) return { product, weight };
    }
    return undefined;
  }

  /** It is replaced whenever a product changes. */
  get index(): ProductIndex {
    while (!this.built) this.prepareSearch();
    return this.built;
  }

  /** By name or code, in name order. An empty query gives every product. */
  search(query: string, limit = Infinity): TillProduct[] {
    const { index } = this;
    const places = index.placesOf(query);
    const found = new Array<TillProduct>(Math.min(limit, places.length));
    for (let at = 0; at < found.length; at++) found[at] = index.products[places[at]!]!;
    return found;
  }

  /** As `search`, with names that start with the query first. */
  suggest(query: string, limit: number): TillProduct[] {
    const leading = this.index.startingWith(query, limit);
    const others = leading.length < limit ? this.search(query, limit) : [];
    return [...new Set([...leading, ...others])].slice(0, limit);
  }

  /** Does a small part of the work that the first search would do. False once there is none left. */
  prepareSearch(): boolean {
    if (this.built) return false;
    this.draft ??= { entries: [], rest: this.products.values() };
    const { entries, rest } = this.draft;
    const step: IndexEntry[] = [];
    while (step.length < INDEX_STEP) {
      const next = rest.next();
      if (next.done) break;
      step.push(entryOf(next.value));
    }
    entries.push(...step.sort(byText));
    if (step.length === INDEX_STEP) return true;
    this.built = this.indexOf(entries);
    this.draft = undefined;
    return false;
  }

  /** The entries come in sorted runs, which the sort only has to merge. */
  private indexOf(entries: readonly IndexEntry[]): ProductIndex {
    return new ProductIndex(entries.filter(({ product }) => !this.replaced.has(product)).sort(byText));
  }

  private put(row: ProductRow): TillProduct {
    const [id, name, barcodes, unit, salePrice, vatRate, criticalLevel, categoryId, askPrice, quantity] = row;
    this.forget(id);
    const product = {
      id,
      name,
      barcodes,
      unit,
      salePrice,
      vatRate,
      criticalLevel,
      categoryId,
      askPrice: askPrice === 1,
    };
    this.products.set(id, product);
    this.levels.set(id, quantity);
    for (const code of barcodes) this.byKey.set(barcodeKey(code), product);
    return product;
  }

  private forget(id: string): void {
    const product = this.products.get(id);
    if (!product) return;
    this.products.delete(id);
    this.replaced.add(product);
    // A code may already have moved to another product in the same batch.
    for (const key of product.barcodes.map(barcodeKey))
      if (this.byKey.get(key) === product) this.byKey.delete(key);
  }
}
