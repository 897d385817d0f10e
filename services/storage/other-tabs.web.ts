import type { Platform } from '@/services/platform';

/** async-storage is localStorage here, whose events reach every tab but the one that wrote. */
export const watchOtherTabs: Platform['watchOtherTabs'] = (listener) =>
  window.addEventListener('storage', ({ key, newValue }) => key && listener(key, newValue));
