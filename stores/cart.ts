import AsyncStorage from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';
import { recordSale } from '@/repositories/sales';
import { createCarts, type CartsState } from '@/services/carts';
import { till } from '@/services/device';
import { later } from '@/services/later';
import { cartsKey } from '@/services/other-carts';
import { onLeavingApp } from '@/services/page';
import { watchOtherTabs } from '@/services/storage/other-tabs';
import type { Account } from '@/services/account';

/** The signed-in user's carts in the chosen store. Every tab of a browser shows the same ones. */
export const carts = createCarts({
  keyValue: AsyncStorage,
  newId: till.newId,
  nextReceiptNo: till.nextReceiptNo,
  record: recordSale,
  later,
});

function openFor({ user, storeId }: Account): void {
  void carts.open(user && storeId ? cartsKey(user.id, storeId) : undefined);
}

openFor(till.account.getState());
till.account.subscribe(openFor);
watchOtherTabs((key) => void carts.follow(key));
onLeavingApp(carts.flush);

export function useCarts<Picked>(pick: (state: CartsState) => Picked): Picked {
  return useStore(carts.state, pick);
}
