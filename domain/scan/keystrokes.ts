import { barcodeKey, isGtin } from '@/domain/barcodes';
import { spellingsOf, type KeyedText } from './scan';

// A scanner is a keyboard, so only what was typed and how evenly tells it from a person.

export interface Keystroke extends KeyedText {
  at: number;
}

/** Where the keys went: into an amount or a quantity, into other text, or into no field. */
export type KeyTarget = 'number' | 'text' | 'none';

/** Keys further apart than this are never one code. */
export const LONGEST_KEY_GAP_MS = 1000;
/** Nobody keeps up this pace by hand. */
export const FAST_KEY_GAP_MS = 35;
/** Nor keeps time this closely. */
export const STEADY_WITHIN_MS = 12;
/** The least that a person takes to reach for the scanner. */
const PAUSE_MS = 250;

/** A phone hides a Tab key, and only moves the focus. Losing it this soon after a key is taken for one. */
export const TAB_WITHIN_MS = PAUSE_MS;

/** Too likely as a sum to be taken for an unknown code: 20, 1250, 58.99. */
const EVERYDAY_SUM = /^([1-9]\d{0,2}0?|\d{1,6}[.,]\d{1,3})$/;
/** Nobody types these as a sum: eight digits that are not round, a leading zero, or a long run with a letter. */
const NO_SUM = /\d{8}(?!\d)(?<!000)|\d{10}|^0\d{3}|^(?=.*[a-z]).{6}/i;

export function joinKeys(keys: readonly Keystroke[]): KeyedText {
  return {
    text: keys.map((key) => key.text).join(''),
    usText: keys.map((key) => key.usText ?? key.text).join(''),
  };
}

const gapsOf = (keys: readonly Keystroke[]): number[] =>
  keys.slice(1).map((key, index) => key.at - keys[index]!.at);

const median = (values: readonly number[]): number =>
  [...values].sort((a, b) => a - b)[(values.length - 1) >> 1] ?? Infinity;

function byMachine(keys: readonly Keystroke[]): boolean {
  const gaps = gapsOf(keys);
  const pace = median(gaps);
  if (pace <= FAST_KEY_GAP_MS) return true;
  const steady = gaps.filter((gap) => Math.abs(gap - pace) <= STEADY_WITHIN_MS);
  return gaps.length >= 3 && steady.length >= gaps.length * 0.75;
}

/** A person may type a product's code or a valid GTIN too, so the shorter it is the more its timing must show. */
function isScannedCode(
  keys: readonly Keystroke[],
  target: KeyTarget,
  isKnown: (code: string) => boolean,
): boolean {
  const keyed = joinKeys(keys);
  const { text } = keyed;
  const known = spellingsOf(keyed).some(isKnown);
  if (!known && !spellingsOf(keyed).some(isGtin)) return false;
  if (target === 'none' || (known && text.length >= 8)) return true;
  if (target === 'number' && (NO_SUM.test(text) || text.length >= 6)) return true;
  return text.length >= 3 && byMachine(keys);
}

function isScannedUnknown(keys: readonly Keystroke[], target: KeyTarget): boolean {
  const { text } = joinKeys(keys);
  if (target === 'none') return text.length >= 3 || byMachine(keys);
  if (target === 'number')
    return NO_SUM.test(text) || (!EVERYDAY_SUM.test(text) && text.length >= 4 && byMachine(keys));
  return /^(?=.*\d)\S{6,}$/.test(text) && byMachine(keys);
}

/**
 * Given the keys before an Enter or a Tab, finds where a scan starts among them: a person may have typed the first
 * few. Undefined when a person typed them all.
 */
export function findScanStart(
  keys: readonly Keystroke[],
  target: KeyTarget,
  isKnown: (code: string) => boolean,
): number | undefined {
  if (keys.length === 0) return undefined;
  const gaps = gapsOf(keys);
  const pace = median(gaps);
  const startsAfter = (gapMs: number): number[] => [
    0,
    ...gaps.flatMap((gap, index) => (gap > gapMs ? [index + 1] : [])),
  ];
  const textFrom = (start: number): string => joinKeys(keys.slice(start)).text;

  // A wireless scanner may stall in mid-code, so the longest reading that makes sense wins.
  const starts = startsAfter(pace * 2 + STEADY_WITHIN_MS);
  const longest = starts.find((start) => isScannedCode(keys.slice(start), target, isKnown));
  if (longest !== undefined) {
    // A typed 0 pads a GTIN without spoiling it, and is still no part of the scan.
    const key = barcodeKey(textFrom(longest));
    return starts.filter((start) => barcodeKey(textFrom(start)) === key).at(-1);
  }

  // A slow scanner can follow a short sum with no change of pace.
  const afterSum = [keys.length - 13, keys.length - 12].find(
    (start) =>
      start > 0 &&
      EVERYDAY_SUM.test(joinKeys(keys.slice(0, start)).text) &&
      isGtin(textFrom(start)) &&
      isKnown(textFrom(start)),
  );
  if (afterSum !== undefined && target === 'number') return afterSum;

  return startsAfter(Math.max(PAUSE_MS, pace * 3))
    .reverse()
    .find((start) => isScannedUnknown(keys.slice(start), target));
}
