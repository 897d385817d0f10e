import { useMemo } from 'react';
import { useReplica } from '@/stores/replica';

export function useCategoryNames(): ReadonlyMap<string | null, string> {
  const categories = useReplica((state) => state.settings?.categories);
  return useMemo(() => new Map(categories?.map(({ id, name }) => [id, name])), [categories]);
}
