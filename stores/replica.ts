import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { TillProduct } from '@/domain/catalogue';
import type { OpenRegister } from '@/domain/contract/sync';
import type { Minor } from '@/domain/money';
import type { Milli } from '@/domain/quantity';
import { till } from '@/services/device';
import type { ReplicaState } from '@/services/replica/state';

const { replica } = till;

/** The catalogue and the customers change in place, so derive from them by their revision numbers. */
export function useReplica<Picked>(pick: (state: ReplicaState) => Picked): Picked {
  return useStore(replica.state, pick);
}

export function useTillProduct(productId: string): TillProduct | undefined {
  return useReplica((state) => state.catalogue.products.get(productId));
}

/** The server's level less this till's waiting sales. */
export function useLevel(productId: string): Milli {
  return useReplica(() => replica.levelOf(productId));
}

export function useBalance(customerId: string): Minor {
  return useReplica(() => replica.balanceOf(customerId));
}

export function useOpenRegister(): OpenRegister | null {
  return useReplica(useShallow(replica.openRegister));
}

export function useOnline(): boolean {
  return useStore(till.connection, (connection) => connection.online);
}
