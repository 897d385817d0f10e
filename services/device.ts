import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { Language } from '@/locales/strings';
import { later } from './later';
import { defaultServerAddress } from './server-address';
import { bulkStore } from './storage/bulk';
import { watchOtherTabs } from './storage/other-tabs';
import { vault } from './storage/vault';
import { createTill } from './till';

/** The user's choices that requests depend on. The stores keep it current. */
export const deviceSettings = createStore<{ serverAddress: string; language: Language }>(() => ({
  serverAddress: defaultServerAddress,
  language: 'en',
}));

/** This device's till. */
export const till = createTill({
  keyValue: AsyncStorage,
  watchOtherTabs,
  vault,
  bulk: bulkStore,
  fetch: (input, init) => fetch(input, init),
  openSocket: (url) => new WebSocket(url),
  deviceTime: () => Date.now(),
  // Ids that rise with time land together in the server's index of refs, which spares it a page for each sale.
  newId: () => v7({ random: getRandomValues(new Uint8Array(16)) }),
  later,
  serverAddress: () => deviceSettings.getState().serverAddress,
  language: () => deviceSettings.getState().language,
});
