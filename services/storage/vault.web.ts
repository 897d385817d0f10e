import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TextStore } from './types';

/** Browsers have no secure store, so tokens live in the origin's own storage. */
export const vault: TextStore = AsyncStorage;
