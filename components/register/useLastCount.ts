import type { ReplyOf } from '@/domain/contract/endpoint';
import type { registersApi } from '@/domain/contract/registers';
import { useServerData } from '@/hooks/useServerData';
import { fetchLastCount } from '@/repositories/registers';
import { useStoreId } from '@/stores/account';
import { useReplica } from '@/stores/replica';

/** It is read only while the register is closed, which is the only time that it is suggested. */
export function useLastCount(): ReplyOf<typeof registersApi.last> | undefined {
  const storeId = useStoreId();
  const closed = useReplica((replica) => replica.ready && !replica.register);
  return useServerData(['last-count', storeId], () => fetchLastCount(storeId), { enabled: closed }).data;
}

/** Fetches each count as the register closes, so that a till that opens offline suggests last night's. */
export function LastCountKeeper(): null {
  useLastCount();
  return null;
}
