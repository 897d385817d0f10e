import { useInfiniteQuery, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Page } from '@/domain/contract/endpoint';
import { till } from '@/services/device';
import { isRefused } from '@/services/http/failure';
import { useAccount } from '@/stores/account';
import { useOnline } from '@/stores/replica';
import { serverCache } from '@/stores/server-cache';

/** A read from the server. With `data` undefined, it is loading unless there is an `error`. */
export interface ServerData<Data> {
  data: Data | undefined;
  error: Error | null;
  /** The time of the copy shown, when it could not be refreshed. */
  staleSince: number | undefined;
  refresh(): Promise<unknown>;
}

interface ReadOptions {
  enabled?: boolean;
  /** Reads refresh whenever the store's data changes. Turn this off for a costly one. */
  live?: boolean;
}

type Result<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'dataUpdatedAt'> & {
  refetch(): Promise<unknown>;
};

function useShownData<Data>({ data, error, dataUpdatedAt, refetch }: Result<Data>): ServerData<Data> {
  const online = useOnline();
  // After a refusal the old copy may be something that this user can no longer see.
  const shown = isRefused(error) ? undefined : data;
  const stale = shown !== undefined && (Boolean(error) || !online);
  // The cache goes by the device's clock, which may be wrong.
  const staleSince = stale ? dataUpdatedAt + till.clockOffset() : undefined;
  return { data: shown, error, staleSince, refresh: () => refetch() };
}

function useReadSettings(key: QueryKey, { enabled, live }: ReadOptions) {
  const userId = useAccount((account) => account.user?.id);
  return { queryKey: [userId, ...key], enabled, meta: { live } };
}

/** `key` names the read and everything that it depends on. The last copy is kept for when the server is away. */
export function useServerData<Data>(
  key: QueryKey,
  read: () => Promise<Data>,
  options: ReadOptions = {},
): ServerData<Data> {
  return useShownData(useQuery({ ...useReadSettings(key, options), queryFn: read }, serverCache));
}

export function useServerList<Item>(
  key: QueryKey,
  readPage: (cursor: string | undefined) => Promise<Page<Item>>,
  options: ReadOptions = {},
): ServerData<Item[]> & { hasMore: boolean; loadMore(): void } {
  const list = useInfiniteQuery(
    {
      ...useReadSettings([...key, 'pages'], options),
      queryFn: ({ pageParam }) => readPage(pageParam ?? undefined),
      initialPageParam: null as string | null,
      getNextPageParam: (page) => page.nextCursor,
    },
    serverCache,
  );
  const data = useMemo(() => list.data?.pages.flatMap((page) => page.data), [list.data]);
  const { error, dataUpdatedAt, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = list;
  return {
    ...useShownData({ data, error, dataUpdatedAt, refetch }),
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && !isFetchingNextPage && fetchNextPage()),
  };
}
