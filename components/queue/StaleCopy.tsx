import type { ReactElement } from 'react';
import { StaleMarker } from '@/components/ui/StaleMarker';
import { till } from '@/services/device';
import { useOnline, useReplica } from '@/stores/replica';

/** For a screen that reads the till's own copy of the store. It shows nothing while that copy is kept fresh. */
export function StaleCopy(): ReactElement {
  const online = useOnline();
  const since = useReplica(({ ready, failure, syncedAt }) =>
    ready && (failure || !online) ? syncedAt : undefined,
  );
  return <StaleMarker since={since} onRetry={till.retryNow} />;
}
