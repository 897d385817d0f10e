import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import type { StoreLevel } from '@/domain/contract/stock';
import type { Milli } from '@/domain/quantity';
import { stockStatus } from '@/domain/stock';
import { countStock, type StockCounts } from '@/domain/stock-listing';
import { fetchStoreLevels } from '@/repositories/stock';
import { till } from '@/services/device';
import { useReplica } from '@/stores/replica';
import { useOtherStores } from './useOtherStores';
import { useServerData, type ServerData } from './useServerData';

const { replica } = till;
const PACE_MS = 120;

type LevelOf = (productId: string) => Milli;

const readerNow = (): { revision: number; levelOf: LevelOf } => ({
  revision: replica.state.getState().levelsRevision,
  levelOf: (productId) => replica.levelOf(productId),
});

/**
 * Reads levels, for work on the whole catalogue: the function is a new one whenever they have changed. That
 * is at once after a single sale, a few times a second in a rush, and never while the screen is covered.
 */
export function useLevels(): LevelOf {
  const [reader, setReader] = useState(readerNow);
  useFocusEffect(
    useCallback(() => {
      let rest: ReturnType<typeof setTimeout> | undefined;
      let seen: number | undefined;
      const catchUp = (): void => {
        const next = readerNow();
        if (rest || next.revision === seen) return;
        seen = next.revision;
        setReader((shown) => (shown.revision === next.revision ? shown : next));
        rest = setTimeout(() => {
          rest = undefined;
          catchUp();
        }, PACE_MS);
      };
      catchUp();
      const unsubscribe = replica.state.subscribe(catchUp);
      return () => {
        unsubscribe();
        clearTimeout(rest);
      };
    }, []),
  );
  return reader.levelOf;
}

/** How many products the store has, and how many are critical or out. It is live, and works offline. */
export function useStockCounts(): StockCounts {
  const catalogue = useReplica((state) => state.catalogue);
  const levelOf = useLevels();
  return useMemo(() => countStock(catalogue.products.values(), levelOf), [catalogue, levelOf]);
}

/** A product's level in each of the user's stores. The till's own store includes its waiting sales. */
export function useStoreLevels(productId: string): ServerData<StoreLevel[]> {
  const levels = useServerData(['stock', 'by-store', productId], () => fetchStoreLevels(productId));
  const storeId = useReplica((state) => state.storeId);
  useOtherStores(levels.data?.some((level) => level.storeId !== storeId) ? undefined : storeId);
  const product = useReplica((state) => state.catalogue.products.get(productId));
  const quantity = useReplica(() => replica.levelOf(productId));
  const data = levels.data?.map((level) =>
    product && level.storeId === storeId
      ? { ...level, quantity, status: stockStatus(quantity, product.criticalLevel) }
      : level,
  );
  return { ...levels, data };
}
