import type { TillProduct } from './catalogue';
import type { Milli } from './quantity';
import { stockStatus, type StockStatus } from './stock';

export const STOCK_TABS = ['all', 'critical', 'out'] as const;
export type StockTab = (typeof STOCK_TABS)[number];
export type StockCounts = Record<StockTab, number>;
export type StockTabs = Record<StockTab, readonly TillProduct[]>;

export interface StockOrder {
  by: 'name' | 'level';
  descending: boolean;
}

type LevelOf = (productId: string) => Milli;

export function countStock(products: Iterable<TillProduct>, levelOf: LevelOf): StockCounts {
  const counts = { all: 0, critical: 0, out: 0 };
  for (const { id, criticalLevel } of products) {
    const status = stockStatus(levelOf(id), criticalLevel);
    counts.all += 1;
    if (status !== 'normal') counts[status] += 1;
  }
  return counts;
}

const isSameList = (a: readonly unknown[], b: readonly unknown[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

interface Entry {
  product: TillProduct;
  /** Its position by name. */
  place: number;
  level: Milli;
  status: StockStatus;
}

/**
 * Keeps every product in order, and in its tab, while levels change. It remembers the last order, so that sorting
 * again is about one pass, a search reads no levels, and a tab that did not change keeps its array.
 */
export class StockListing {
  private readonly entries: Entry[];
  private arrangedBy: LevelOf | undefined;
  private tabs: StockTabs = { all: [], critical: [], out: [] };

  constructor(
    byName: readonly TillProduct[],
    private readonly order: StockOrder,
  ) {
    this.entries = byName.map((product, place) => ({ product, place, level: 0, status: 'out' }));
    if (order.by === 'name' && order.descending) this.entries.reverse();
  }

  /** The products at these places by name. `levelOf` must be a new function whenever levels have changed. */
  tabsOf(places: Int32Array, levelOf: LevelOf): StockTabs {
    if (levelOf !== this.arrangedBy) this.arrange(levelOf);
    const wanted = new Uint8Array(this.entries.length);
    for (let at = 0; at < places.length; at++) wanted[places[at]!] = 1;

    const fresh: Record<StockTab, TillProduct[]> = { all: [], critical: [], out: [] };
    this.entries.forEach(({ product, place, status }) => {
      if (!wanted[place]) return;
      fresh.all.push(product);
      if (status !== 'normal') fresh[status].push(product);
    });
    const kept = (tab: StockTab): readonly TillProduct[] =>
      isSameList(fresh[tab], this.tabs[tab]) ? this.tabs[tab] : fresh[tab];
    return (this.tabs = { all: kept('all'), critical: kept('critical'), out: kept('out') });
  }

  private arrange(levelOf: LevelOf): void {
    const { entries, order } = this;
    for (const entry of entries) {
      entry.level = levelOf(entry.product.id);
      entry.status = stockStatus(entry.level, entry.product.criticalLevel);
    }
    const direction = order.descending ? -1 : 1;
    if (order.by === 'level') entries.sort((a, b) => (a.level - b.level) * direction || a.place - b.place);
    this.arrangedBy = levelOf;
  }
}
