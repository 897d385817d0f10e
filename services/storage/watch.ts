import { AppState } from 'react-native';

/** Only a browser has other tabs that write to the same storage. */
export function onSavedElsewhere(_listener: (key: string) => void): void {}

/** The last moment at which something can surely be saved. */
export function onLeavingApp(listener: () => void): void {
  AppState.addEventListener('change', (status) => status !== 'active' && listener());
}
