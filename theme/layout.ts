import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { breakpoint } from './metrics';

export interface Layout {
  /** One column, and sheets that rise from the bottom edge. */
  phone: boolean;
  /** Sidebar, two panes and tables. Between the two is an upright tablet. */
  wide: boolean;
}

const PHONE: Layout = { phone: true, wide: false };
const TABLET: Layout = { phone: false, wide: false };
const WIDE: Layout = { phone: false, wide: true };

function currentLayout(): Layout {
  const { width } = Dimensions.get('window');
  if (width >= breakpoint.wide) return WIDE;
  return width >= breakpoint.tablet ? TABLET : PHONE;
}

function watchWindow(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Renders again only when the window crosses a breakpoint. */
export function useLayout(): Layout {
  return useSyncExternalStore(watchWindow, currentLayout);
}
