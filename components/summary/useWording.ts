import { useMemo } from 'react';
import { wordingOf, type Wording } from '@/domain/summary/section';
import { useFormat } from '@/hooks/useFormat';

export function useWording(): Wording {
  const format = useFormat();
  return useMemo(() => wordingOf(format), [format]);
}
