import { writeField, type TextBox } from './page-fields';

// A fast scanner sends keys quicker than a slow till can draw them, and its Enter would wait behind them all.
// So a burst is kept out of the scan field, and only put in if it turns out not to end as a scan.

/** Longer than a burst's gaps, and too short for someone typing a digit to notice. */
const HOLD_MS = 16;

let held: { box: TextBox; text: string } | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

export function dropHeldKeys(): void {
  clearTimeout(timer);
  held = undefined;
}

export function releaseHeldKeys(): void {
  if (!held) return;
  const { box, text } = held;
  dropHeldKeys();
  const before = box.value.slice(0, box.selectionStart ?? undefined) + text;
  const value = before + box.value.slice(box.selectionEnd ?? box.value.length);
  writeField({ box, value, start: before.length, end: before.length });
}

export function holdKey(event: KeyboardEvent, box: TextBox): void {
  event.preventDefault();
  event.stopImmediatePropagation();
  if (held?.box !== box) releaseHeldKeys();
  held = { box, text: (held?.text ?? '') + event.key };
  clearTimeout(timer);
  timer = setTimeout(releaseHeldKeys, HOLD_MS);
}
