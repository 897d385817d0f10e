import { LIMITS } from '@/domain/limits';
import {
  findScanStart,
  joinKeys,
  LONGEST_KEY_GAP_MS,
  STEADY_WITHIN_MS,
  type Keystroke,
  type KeyTarget,
} from '@/domain/scan/keystrokes';
import type { KeyedText } from '@/domain/scan/scan';
import { isKnownCode } from './look-up';

/** A scanner that ends with CR+LF presses Enter twice. */
const SECOND_ENDING_MS = 500;
/** A QR code can hold far more than a product's code, and must still be kept out of a field. */
const MOST_KEYS = LIMITS.barcodeLength * 32;

/** The latest keys, each with the state of its field before it, so that a scan can be taken back out. */
export class KeyTrail<Before> {
  private keys: (Keystroke & { before: Before })[] = [];
  private endedAt = -Infinity;

  push(key: Keystroke, before: Before): void {
    if (!this.continuesAt(key.at) || this.keys.length >= MOST_KEYS) this.reset();
    this.keys.push({ ...key, before });
  }

  continuesAt(at: number): boolean {
    return at - (this.keys.at(-1)?.at ?? -Infinity) <= LONGEST_KEY_GAP_MS;
  }

  /** A key this soon after the last is a machine's, and never the first of a scan. */
  inBurstAt(at: number): boolean {
    return at - (this.keys.at(-1)?.at ?? -Infinity) <= STEADY_WITHIN_MS;
  }

  reset(): void {
    this.keys = [];
    this.endedAt = -Infinity;
  }

  /** Notes an Enter or a Tab that ended a code. */
  ended(at: number): void {
    this.keys = [];
    this.endedAt = at;
  }

  /** True, once, for the LF that follows a code's CR. */
  takeSecondEnding(at: number): boolean {
    const second = at - this.endedAt <= SECOND_ENDING_MS;
    this.endedAt = -Infinity;
    return second;
  }

  /** Call on Enter or Tab. `before` has an entry for each of the scan's keys. */
  takeScan(target: KeyTarget, at: number): { keyed: KeyedText; before: Before[] } | undefined {
    const keys = this.continuesAt(at) ? this.keys : [];
    const start = findScanStart(keys, target, isKnownCode);
    this.reset();
    if (start === undefined) return undefined;
    this.ended(at);
    const scanned = keys.slice(start);
    return { keyed: joinKeys(scanned), before: scanned.map((key) => key.before) };
  }
}
