import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { breakpoint } from './metrics';

export interface Layout {
  /** The smallest phones, where ornaments make way for words. */
  narrow: boolean;
  /** One column, and sheets that rise from the bottom edge. */
  phone: boolean;
  /** Sidebar, two panes and tables. Between the two is an upright tablet. */
  wide: boolean;
}

const NARROW: Layout = { narrow: true, phone: true, wide: false };
const PHONE: Layout = { narrow: false, phone: true, wide: false };
const TABLET: Layout = { narrow: false, phone: false, wide: false };
const WIDE: Layout = { narrow: false, phone: false, wide: true };

function currentLayout(): Layout {
  const { width } = Dimensions.get('window');
  if (width >= breakpoint.wide) return WIDE;
  if (width >= breakpoint.tablet) return TABLET;
  return width >= breakpoint.phone ? PHONE : NARROW;
}

function watchWindow(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Renders again only when the window crosses a breakpoint. */
export function useLayout(): Layout {
  return useSyncExternalStore(watchWindow, currentLayout);
}
