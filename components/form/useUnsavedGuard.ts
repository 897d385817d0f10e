import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { confirmDiscard } from '@/components/ui/confirm';
import { askBeforeLeaving } from '@/services/page';

/** The releases of the guards that now hold something unsaved. */
const guards = new Set<() => void>();

/** Ask this before going anywhere but back: a browser drops the screen that it leaves. */
export async function mayLeave(): Promise<boolean> {
  if (guards.size > 0 && !(await confirmDiscard())) return false;
  guards.forEach((release) => release());
  return true;
}

/** Asks before a screen with unsaved changes is left. Call the result after saving, before navigating. */
export function useUnsavedGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const disarm = useRef<() => void>(undefined);
  const release = useCallback(() => {
    disarm.current?.();
    disarm.current = undefined;
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!dirty) return;
      const stopAsking = askBeforeLeaving(mayLeave);
      guards.add(release);
      disarm.current = () => {
        stopAsking();
        guards.delete(release);
      };
      return release;
    }, [dirty, release]),
  );

  usePreventRemove(dirty, async ({ data }) => {
    if (disarm.current && !(await confirmDiscard())) return;
    release();
    navigation.dispatch(data.action);
  });
  return release;
}
