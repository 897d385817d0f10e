/** Actions by the name of their key, such as F2 or Escape. */
export type Shortcuts = Record<string, (() => void) | undefined>;

/** React Native reports no function keys, so only the browser has shortcuts. */
export function useShortcuts(_shortcuts: Shortcuts): void {}
