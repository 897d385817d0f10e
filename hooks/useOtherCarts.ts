import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { cartsKey, countOtherCarts, discardOtherCarts } from '@/services/other-carts';
import { useStoreId, useUser } from '@/stores/account';

export interface OtherCarts {
  /** What the carts hold is never shown. */
  count: number;
  discard(): Promise<void>;
}

/** The carts that other users, or this one in another store, have left on this device. */
export function useOtherCarts(): OtherCarts {
  const ownKey = cartsKey(useUser().id, useStoreId());
  const [count, setCount] = useState(0);
  useEffect(() => {
    void countOtherCarts(AsyncStorage, ownKey).then(setCount);
  }, [ownKey]);
  return {
    count,
    async discard() {
      await discardOtherCarts(AsyncStorage, ownKey);
      setCount(await countOtherCarts(AsyncStorage, ownKey));
    },
  };
}
