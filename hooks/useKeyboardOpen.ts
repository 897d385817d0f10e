import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Whether the on-screen keyboard is up. Always false in a browser. */
export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      // iOS also reports the empty keyboard of the field that waits for a scanner.
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setOpen(endCoordinates.height > 100)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return open;
}
