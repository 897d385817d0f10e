import { useStore } from 'zustand';
import { till } from '@/services/device';
import type { QueueState } from '@/services/queue/queue';

export function useQueue<Picked>(pick: (state: QueueState) => Picked): Picked {
  return useStore(till.queue.state, pick);
}
