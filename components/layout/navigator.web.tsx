import { router, Slot } from 'expo-router';
import type { ReactElement } from 'react';

/** Only the current screen is mounted. State that must outlive it belongs in the address or a store. */
export function Screens(): ReactElement {
  return <Slot />;
}

export function showSection(route: string): void {
  router.navigate(route);
}
