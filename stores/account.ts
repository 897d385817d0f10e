import AsyncStorage from '@react-native-async-storage/async-storage';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { StaffUser } from '@/domain/contract/staff';
import { can, type Permission } from '@/domain/permissions';
import type { Account } from '@/services/account';
import { deviceSettings, till } from '@/services/device';
import { onNetworkChange } from '@/services/network';
import { serverAddressIsSetting } from '@/services/server-address';
import { currentLanguage, usePreferences } from './preferences';
import { keepReadsOnDevice } from './saved-reads';

const ADDRESS_KEY = 'server-address';

/** Call once, when the app starts. */
export async function startTill(): Promise<void> {
  const followLanguage = (): void => deviceSettings.setState({ language: currentLanguage() });
  followLanguage();
  usePreferences.subscribe(followLanguage);
  const serverAddress = serverAddressIsSetting && (await AsyncStorage.getItem(ADDRESS_KEY));
  if (serverAddress) deviceSettings.setState({ serverAddress });
  await till.start();
  keepReadsOnDevice();
  onNetworkChange(till.retryNow);
}

export async function chooseServerAddress(serverAddress: string): Promise<void> {
  deviceSettings.setState({ serverAddress });
  await AsyncStorage.setItem(ADDRESS_KEY, serverAddress);
}

/** For state that must not outlive its user or its store. */
export function onUserOrStoreChange(listener: () => void): void {
  till.account.subscribe(({ user, storeId }, before) => {
    if (user?.id !== before.user?.id || storeId !== before.storeId) listener();
  });
}

export function useServerAddress(): string {
  return useStore(deviceSettings, (settings) => settings.serverAddress);
}

export function useAccount<Picked>(pick: (account: Account) => Picked): Picked {
  return useStore(till.account, pick);
}

/** A screen renders once more between a sign-out and its own removal, so it keeps what it began with. */
function useWhileSignedIn<Value>(pick: (account: Account) => Value | undefined): Value {
  const value = useAccount(pick);
  const [first] = useState(value);
  return (value ?? first)!;
}

/** For screens behind sign-in. */
export function useUser(): StaffUser {
  return useWhileSignedIn((account) => account.user);
}

/** For screens behind the store picker. */
export function useStoreId(): string {
  return useWhileSignedIn((account) => account.storeId);
}

export function useCan(permission: Permission): boolean {
  return useAccount(({ user }) => Boolean(user && can(user.role, permission)));
}
