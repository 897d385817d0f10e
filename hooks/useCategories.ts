import { useMemo } from 'react';
import type { ShopSettings } from '@/domain/contract/sync';
import { useReplica } from '@/stores/replica';

const NONE: ShopSettings['categories'] = [];

/** From the till's own copy, in name order. */
export function useCategories(): ShopSettings['categories'] {
  return useReplica((state) => state.settings?.categories ?? NONE);
}

export function useCategoryNames(): ReadonlyMap<string | null, string> {
  const categories = useCategories();
  return useMemo(() => new Map(categories.map(({ id, name }) => [id, name])), [categories]);
}
