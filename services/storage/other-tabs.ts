import type { Platform } from '@/services/platform';

/** A phone runs one copy of the app. */
export const watchOtherTabs: Platform['watchOtherTabs'] = () => undefined;
