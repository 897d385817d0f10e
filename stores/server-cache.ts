import { QueryClient } from '@tanstack/react-query';
import { DAY } from '@/domain/day';
import { till } from '@/services/device';

/** In a rush of sales, live screens refresh at most this often. */
const REFRESH_GAP_MS = 500;

export const serverCache = new QueryClient({
  defaultOptions: {
    // The till judges the connection by its own requests, and refetches when it returns.
    queries: { networkMode: 'always', retry: false, gcTime: 7 * DAY },
  },
});

let refreshing = false;
let changedMeanwhile = false;

async function refreshLiveReads(): Promise<void> {
  changedMeanwhile = refreshing;
  if (refreshing) return;
  refreshing = true;
  await serverCache.invalidateQueries({ predicate: (query) => query.meta?.live !== false });
  await new Promise((resolve) => setTimeout(resolve, REFRESH_GAP_MS));
  refreshing = false;
  if (changedMeanwhile) void refreshLiveReads();
}

till.replica.state.subscribe((state, before) => {
  if (before.cursor && state.cursor && state.cursor !== before.cursor) void refreshLiveReads();
});
till.listen((event) => void (event.type === 'wrote' && serverCache.invalidateQueries()));
till.connection.subscribe(
  ({ online }) => void (online && serverCache.invalidateQueries({}, { cancelRefetch: false })),
);
