export type ScanOutcome = 'hit' | 'repeat' | 'miss';

export interface Tone {
  hertz: number;
  startMs: number;
  lengthMs: number;
}

export const TONE_VOLUME = 0.2;

/** A high beep, a short lower tick and two low buzzes, so that a cashier need not look. */
export const TONES: Record<ScanOutcome, Tone[]> = {
  hit: [{ hertz: 1760, startMs: 0, lengthMs: 70 }],
  repeat: [{ hertz: 660, startMs: 0, lengthMs: 40 }],
  miss: [
    { hertz: 220, startMs: 0, lengthMs: 130 },
    { hertz: 185, startMs: 180, lengthMs: 220 },
  ],
};
