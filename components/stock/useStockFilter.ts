import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import type { TillProduct } from '@/domain/catalogue';
import { STOCK_TABS, StockListing, type StockTab, type StockTabs } from '@/domain/stock-listing';
import { useLevels } from '@/hooks/useStock';
import { useReplica } from '@/stores/replica';

export const ORDERS = {
  name: { by: 'name', descending: false },
  nameReversed: { by: 'name', descending: true },
  lowest: { by: 'level', descending: false },
  highest: { by: 'level', descending: true },
} as const;
export type OrderName = keyof typeof ORDERS;
export const ORDER_NAMES = Object.keys(ORDERS) as OrderName[];

export const ANY_CATEGORY = '';
export const NO_CATEGORY = 'none';
const ADDRESS_DELAY_MS = 250;

export interface StockFilter {
  tab: StockTab;
  query: string;
  category: string;
  order: OrderName;
}

export function isInCategory({ categoryId }: Pick<TillProduct, 'categoryId'>, category: string): boolean {
  return category === ANY_CATEGORY || category === (categoryId ?? NO_CATEGORY);
}

/** The filter lives in the address, so that it survives a reload or a visit to a product. */
export function useStockFilter(): [StockFilter, (change: Partial<StockFilter>) => void] {
  const params = useLocalSearchParams<Partial<Record<keyof StockFilter, string>>>();
  const addressed = String(params.query ?? '');
  // Navigating on every key would slow typing down, so the address follows after a pause.
  const [query, setQuery] = useState(addressed);
  useEffect(() => {
    if (query === addressed) return;
    const timer = setTimeout(() => router.setParams({ query: query || undefined }), ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query, addressed]);

  const filter = {
    query,
    tab: STOCK_TABS.find((tab) => tab === params.tab) ?? 'all',
    category: String(params.category ?? ANY_CATEGORY),
    order: ORDER_NAMES.find((order) => order === params.order) ?? 'name',
  };
  const change = ({ query: typed, ...rest }: Partial<StockFilter>): void => {
    if (typed !== undefined) setQuery(typed);
    if (Object.keys(rest).length > 0) router.setParams(rest);
  };
  return [filter, change];
}

/** The products that match, in each tab. A sale only rearranges them: it does not search again. */
export function useStockTabs({ query, category, order }: StockFilter): StockTabs {
  const index = useReplica((state) => state.catalogue.index);
  const levelOf = useLevels();
  const listing = useMemo(() => new StockListing(index.products, ORDERS[order]), [index, order]);
  const places = useMemo(() => {
    const found = index.placesOf(query);
    if (category === ANY_CATEGORY) return found;
    return found.filter((place) => isInCategory(index.products[place]!, category));
  }, [index, query, category]);
  return useMemo(() => listing.tabsOf(places, levelOf), [listing, places, levelOf]);
}
