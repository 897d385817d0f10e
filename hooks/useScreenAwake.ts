import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';
import { AppState } from 'react-native';

/** Keeps the display on while the screen is in front. A browser may refuse, and lets go when its tab is hidden. */
export function useScreenAwake(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      const hold = () => activateKeepAwakeAsync(tag).catch(() => undefined);
      let held = hold();
      const watcher = AppState.addEventListener('change', (state) => {
        if (state === 'active') held = hold();
      });
      return () => {
        watcher.remove();
        held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
      };
    }, [tag]),
  );
}
