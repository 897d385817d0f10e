import { fromTurkishQ } from './layouts';

/** One read of a code. */
export interface Scan {
  /** The code to show or store. One that a keyboard layout has plainly garbled is already repaired. */
  code: string;
  /** Everything that the read may stand for, in look-up order. */
  spellings: string[];
  /** `typed` is text entered by hand in the scan field, which may be a search and not a code. */
  source: 'scanner' | 'typed' | 'camera';
  /** When it was read, on the clock of `performance.now()`. */
  at: number;
  /** The `3` of a `3*` typed in the scan field first. Read it with `readQuantity`. */
  times?: string;
}

/** Text as it arrived, and what the same physical keys give on a US layout, where that is known. */
export interface KeyedText {
  text: string;
  usText?: string;
}

const NOT_ASCII = /[^\u0000-\u007f]/;
const TIMES = /^\s*(\d*[.,]?\d+)\s*\*\s*/;

export function spellingsOf({ text, usText = text }: KeyedText): string[] {
  return [...new Set([text, usText, fromTurkishQ(text)].map((spelling) => spelling.trim()))];
}

export function keyboardScan(keyed: KeyedText, source: 'scanner' | 'typed', at: number): Scan {
  const spellings = spellingsOf(keyed);
  const repaired = source === 'scanner' ? spellings.find((spelling) => !NOT_ASCII.test(spelling)) : undefined;
  return { code: repaired ?? keyed.text.trim(), spellings, source, at };
}

export function cameraScan(code: string, at: number): Scan {
  return { code, spellings: [code], source: 'camera', at };
}

/** Parts `3*milk` into `3` and `milk`. */
export function splitTimes(text: string): { times?: string; rest: string } {
  const match = TIMES.exec(text);
  return match ? { times: match[1], rest: text.slice(match[0].length) } : { rest: text };
}
