import { barcodeKey, readingsOf } from './barcodes';
import type { ProductRow } from './contract/sync';
import type { Minor } from './money';
import type { Milli, Unit } from './quantity';
import { matchesWords, productSearchText, searchWords } from './search';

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
    for (const { text, product } of (this.index ??= [...this.products.values()].map(entryOf).sort(byText))) {
      if (found.length >= limit) break;
      if (matchesWords(text, words)) found.push(product);
    }
    return found;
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
