import { useQuery } from '@tanstack/react-query';
import type { authApi } from '@/domain/contract/auth';
import type { ReplyOf } from '@/domain/contract/endpoint';
import { fetchSetupStatus } from '@/repositories/auth';
import { useServerAddress } from '@/stores/account';
import { serverCache } from '@/stores/server-cache';

interface SetupStatus {
  status: ReplyOf<typeof authApi.status> | undefined;
  error: Error | null;
  retry: () => void;
}

/** Never answered from an old copy, which could send the user back and forth between sign-in and set-up. */
export function useSetupStatus(): SetupStatus {
  const address = useServerAddress();
  const { data, error, isFetchedAfterMount, refetch } = useQuery(
    { queryKey: ['setup-status', address], queryFn: fetchSetupStatus, enabled: Boolean(address), gcTime: 0 },
    serverCache,
  );
  return { status: isFetchedAfterMount ? data : undefined, error, retry: () => void refetch() };
}
