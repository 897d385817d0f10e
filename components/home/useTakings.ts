import { useIsFocused } from 'expo-router';
import type { Takings } from '@/domain/contract/home';
import { useServerData, type ServerData } from '@/hooks/useServerData';
import { useToday } from '@/hooks/useToday';
import { fetchTakings } from '@/repositories/home';
import { useStoreId } from '@/stores/account';
import { useReplica } from '@/stores/replica';

/** Keyed by day and register, so that an offline till never shows an earlier one's figures as today's. */
export function useTakings(): ServerData<Takings | null> {
  const storeId = useStoreId();
  const today = useToday();
  const registerId = useReplica((replica) => replica.register?.id);
  const ready = useReplica((replica) => replica.ready);
  const focused = useIsFocused();
  return useServerData(['takings', storeId, today, registerId], () => fetchTakings(storeId), {
    enabled: ready && focused,
  });
}

/** Undefined while it loads, and a dash when there is nothing to show. */
export function takingsFigure(
  { data, error }: ServerData<Takings | null>,
  show: (takings: Takings) => string,
): string | undefined {
  if (data) return show(data);
  return data === null || error ? '–' : undefined;
}
