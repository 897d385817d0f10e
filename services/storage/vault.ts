import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TextStore } from './types';

/** Holds tokens. */
export const vault: TextStore = { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync };
