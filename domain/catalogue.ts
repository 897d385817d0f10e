import { barcodeKey, readingsOf } from './barcodes';
import type { ProductRow } from './contract/sync';
import type { Minor } from './money';
import type { Milli, Unit } from './quantity';
import { fold, matchesWords, productSearchText, searchWords } from './search';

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

interface SearchEntry {
  text: string;
  product: TillProduct;
}

const INDEX_STEP = 2000;

const entryOf = (product: TillProduct): SearchEntry => ({ text: productSearchText(product), product });
const byText = (a: SearchEntry, b: SearchEntry): number => (a.text < b.text ? -1 : a.text > b.text ? 1 : 0);

/** A store's products and levels in memory, changed in place: copying 50,000 entries would cost a frame. */
export class Catalogue {
  readonly products = new Map<string, TillProduct>();
  /** As the server has them, without this till's waiting sales. */
  readonly levels = new Map<string, Milli>();
  private readonly byKey = new Map<string, TillProduct>();
  /** Built on first use, because a scan does not need it. */
  private index: SearchEntry[] | undefined;
  /** The index so far. A map's iterator also reaches the products that are put in meanwhile. */
  private draft: { entries: SearchEntry[]; rest: Iterator<TillProduct> } | undefined;

  apply(rows: readonly ProductRow[], removedIds: readonly string[] = []): void {
    if (rows.length + removedIds.length === 0) return;
    for (const id of removedIds) this.forget(id);
    const added = rows.map((row) => this.put(row));
    // Nearly sorted already, so sorting again is one pass.
    this.index &&= this.index
      .filter(({ product }) => this.products.get(product.id) === product)
      .concat(added.map(entryOf))
      .sort(byText);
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

  /** By name or code, in name order. An empty query gives every product. */
  search(query: string, limit = Infinity): TillProduct[] {
    const words = searchWords(query);
    const found: TillProduct[] = [];
    for (const { text, product } of this.sorted()) {
      if (found.length >= limit) break;
      if (matchesWords(text, words)) found.push(product);
    }
    return found;
  }

  /** As `search`, with names that start with the query first. */
  suggest(query: string, limit: number): TillProduct[] {
    const index = this.sorted();
    const start = fold(query.trim());
    let first = 0;
    for (let end = index.length; first < end;) {
      const middle = (first + end) >> 1;
      if (index[middle]!.text < start) first = middle + 1;
      else end = middle;
    }
    const leading = index
      .slice(first, first + limit)
      .filter(({ text }) => text.startsWith(start))
      .map(({ product }) => product);
    const others = leading.length < limit ? this.search(query, limit) : [];
    return [...new Set([...leading, ...others])].slice(0, limit);
  }

  /** Does a small part of the work that the first search would do. False once there is none left. */
  prepareSearch(): boolean {
    if (this.index) return false;
    this.draft ??= { entries: [], rest: this.products.values() };
    const { entries, rest } = this.draft;
    for (let count = 0; count < INDEX_STEP; count++) {
      const next = rest.next();
      if (next.done) {
        this.index = entries.filter(({ product }) => this.products.get(product.id) === product).sort(byText);
        this.draft = undefined;
        return false;
      }
      entries.push(entryOf(next.value));
    }
    return true;
  }

  private sorted(): SearchEntry[] {
    while (!this.index) this.prepareSearch();
    return this.index;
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
    // A code may already have moved to another product in the same batch.
    for (const key of product.barcodes.map(barcodeKey))
      if (this.byKey.get(key) === product) this.byKey.delete(key);
  }
}
