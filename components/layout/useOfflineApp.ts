import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { isOverlayOpen } from '@/components/ui/overlays';
import { keepAppOffline } from '@/services/offline-app';
import { carts } from '@/stores/cart';

const RESTING_SCREENS = ['/', '/sale', '/stock', '/summary', '/more'];
/** The first screen's own files come first. */
const INSTALL_DELAY_MS = 500;

let currentScreen = '';

/** Call once, at the root. */
export function useOfflineApp(): void {
  const pathname = usePathname();
  useEffect(() => {
    currentScreen = pathname;
  }, [pathname]);

  useEffect(() => {
    const timer = setTimeout(keepAppOffline, INSTALL_DELAY_MS, {
      inMidSale: () => carts.state.getState().cart.lines.length > 0,
      atRest: () => RESTING_SCREENS.includes(currentScreen) && !isOverlayOpen(),
    });
    return () => clearTimeout(timer);
  }, []);
}
