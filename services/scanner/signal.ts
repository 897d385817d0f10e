import { haptic } from '@/services/haptics';
import { playSound } from './sound';
import type { ScanOutcome } from './tones';

const FEELS = { hit: 'success', repeat: 'tap', miss: 'error' } as const;

/** Sounds and vibrates for a scan, after the next paint so that it never delays the cart line. */
export function signalScan(outcome: ScanOutcome): void {
  requestAnimationFrame(() =>
    setTimeout(() => {
      haptic(FEELS[outcome]);
      // A till with no speaker still sells.
      playSound(outcome).catch(() => undefined);
    }),
  );
}
