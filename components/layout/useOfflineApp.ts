import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { isOverlayOpen } from '@/components/ui/overlays';
import { till } from '@/services/device';
import { keepAppOffline, type Activity } from '@/services/offline-app';
import { carts } from '@/stores/cart';

const RESTING_SCREENS = ['/', '/sale', '/stock', '/summary', '/more'];
/** The first screen's own files come first. */
const INSTALL_DELAY_MS = 500;

let currentScreen = '';

const activity: Activity = {
  inMidSale: () => carts.state.getState().cart.lines.length > 0,
  atRest: () => RESTING_SCREENS.includes(currentScreen) && !isOverlayOpen(),
  onReconnect: (listener) => void till.connection.subscribe(({ online }) => online && listener()),
};

/** Call once, at the root. */
export function useOfflineApp(): void {
  const pathname = usePathname();
  useEffect(() => {
    currentScreen = pathname;
  }, [pathname]);

  useEffect(() => {
    const timer = setTimeout(keepAppOffline, INSTALL_DELAY_MS, activity);
    return () => clearTimeout(timer);
  }, []);
}
