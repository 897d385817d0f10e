import { useEffectEvent, useLayoutEffect } from 'react';
import { isOverlayOpen } from './overlays';
import type { Shortcuts } from './useShortcuts';

/** They work wherever the focus is, and stand down while a dialog is open. A held key acts once. */
export function useShortcuts(shortcuts: Shortcuts): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const action = shortcuts[event.key];
    if (!action || event.altKey || event.ctrlKey || event.metaKey || event.shiftKey) return;
    if (event.defaultPrevented || isOverlayOpen()) return;
    event.preventDefault();
    if (!event.repeat) action();
  });
  // Before the paint, so that a key works as soon as its screen shows.
  useLayoutEffect(() => {
    const listener = (event: KeyboardEvent) => onKey(event);
    // Text fields stop their keys from bubbling.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);
}
