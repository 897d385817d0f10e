import { isGtin } from '@/domain/barcodes';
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
const STEADY_WITHIN_MS = 12;
/** The least that a person takes to reach for the scanner. */
const PAUSE_MS = 250;

const EVERYDAY_SUM = /^([1-9]\d{0,2}0?|\d{1,6}[.,]\d{1,3})$/;
const NO_SUM = /\d{8}|^0\d{3}|[^\d\s.,%+−-].*\d|\d.*[^\d\s.,%+−-].|[^\d\s.,%+−-]{4}/;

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

/** For keys that spell a product's code or a valid GTIN. A person may type the same by chance or on purpose. */
function codeWasScanned(keys: readonly Keystroke[], target: KeyTarget): boolean {
  const { text } = joinKeys(keys);
  if (target === 'none') return true;
  if (target === 'number' && (NO_SUM.test(text) || /^\d{6}/.test(text))) return true;
  return text.length >= 3 && byMachine(keys);
}

function unknownWasScanned(keys: readonly Keystroke[], target: KeyTarget): boolean {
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
  const spells = (start: number, test: (code: string) => boolean): boolean =>
    spellingsOf(joinKeys(keys.slice(start))).some(test) && codeWasScanned(keys.slice(start), target);

  // A wireless scanner may stall in mid-code, so the longest reading that makes sense wins.
  const starts = startsAfter(pace * 2 + STEADY_WITHIN_MS);
  const recognised = starts.find((start) => spells(start, (code) => isKnown(code) || isGtin(code)));
  if (recognised !== undefined) return recognised;

  // A slow scanner can follow typing with no change of pace.
  const tail = [13, 12]
    .map((length) => keys.length - length)
    .find((start) => start > 0 && spells(start, (code) => isGtin(code) && isKnown(code)));
  if (tail !== undefined && target !== 'none' && keys.length - tail > tail) return tail;

  return startsAfter(Math.max(PAUSE_MS, pace * 3))
    .reverse()
    .find((start) => unknownWasScanned(keys.slice(start), target));
}
