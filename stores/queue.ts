import { create, useStore } from 'zustand';
import { till } from '@/services/device';
import type { QueueState } from '@/services/queue/items';

/** Long enough to read that nothing is left. */
const ALL_SENT_SHOWN_MS = 2500;

export function useQueue<Picked>(pick: (state: QueueState) => Picked): Picked {
  return useStore(till.queue.state, pick);
}

type Outage = 'offline' | 'catchingUp' | 'heldBack' | undefined;

/** Why items are waiting, or that an outage has just ended. */
export const useOutage = create<Outage>(() => undefined);

let hiding: ReturnType<typeof setTimeout> | undefined;

function outageNow(before: Outage): Outage {
  const { stalled } = till.queue.state.getState();
  if (!till.connection.getState().online || stalled === 'server') return 'offline';
  if (stalled === 'signIn') return 'heldBack';
  return before && 'catchingUp';
}

function followOutage(): void {
  const outage = outageNow(useOutage.getState());
  useOutage.setState(outage, true);
  if (outage !== 'catchingUp') {
    clearTimeout(hiding);
    hiding = undefined;
  } else if (till.queue.state.getState().waiting.length === 0) {
    hiding ??= setTimeout(() => useOutage.setState(undefined, true), ALL_SENT_SHOWN_MS);
  }
}

followOutage();
till.connection.subscribe(followOutage);
till.queue.state.subscribe(followOutage);
