import { useIsFocused } from 'expo-router';
import { useEffectEvent, useLayoutEffect } from 'react';
import type { Scan } from '@/domain/scan/scan';
import { listenForScans } from '@/services/scanner/hub';
import { watchKeyboard } from '@/services/scanner/keyboard';

// At once, so that it comes before any listener that a screen adds for its shortcuts.
watchKeyboard();

/**
 * Calls `onScan` for each read while this screen is in front: from a hardware scanner wherever the focus is, and
 * from any `ScanField` or `CameraStrip`. A scan into another field leaves it as it was and never submits it.
 * Of several callers only the one enabled last hears, so a dialog can take over from its screen.
 *
 * Follow it with `lookUpScan` (services/scanner/look-up), `signalScan` (services/scanner/signal) and, where a
 * double read matters, a `RepeatWindow` (domain/scan/repeats).
 */
export function useScanner(
  onScan: (scan: Scan) => void,
  { enabled = true }: { enabled?: boolean } = {},
): void {
  const listening = useIsFocused() && enabled;
  const hear = useEffectEvent(onScan);
  useLayoutEffect(() => (listening ? listenForScans((scan) => hear(scan)) : undefined), [listening]);
}
