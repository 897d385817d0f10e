import type { KeyTarget } from '@/domain/scan/keystrokes';

// The browser's text fields, as the page-wide listener sees them.

export type TextBox = HTMLInputElement | HTMLTextAreaElement;

export interface FieldSnapshot {
  box: TextBox;
  value: string;
  start: number | null;
  end: number | null;
}

export function textBoxOf(target: EventTarget | null): TextBox | undefined {
  const typable = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
  return typable && !target.readOnly ? target : undefined;
}

export function isScanBox(box: TextBox | undefined): box is TextBox {
  return box?.dataset.keys === 'scan';
}

export function keyTargetOf(box: TextBox | undefined): KeyTarget {
  if (!box) return 'none';
  return box.dataset.keys === 'number' ? 'number' : 'text';
}

export function snapshotOf(box: TextBox | undefined): FieldSnapshot | undefined {
  return box && { box, value: box.value, start: box.selectionStart, end: box.selectionEnd };
}

/** Sets a field, and tells React as typing would. */
export function writeField({ box, value, start, end }: FieldSnapshot): void {
  // React wraps the element's own `value`, and ignores a change made through it.
  Reflect.set(Object.getPrototypeOf(box), 'value', value, box);
  box.dispatchEvent(new Event('input', { bubbles: true }));
  // A new value puts the caret at its end.
  if (start !== null && start < value.length) box.setSelectionRange(start, end);
}

/** Puts each field back as it first was. */
export function restoreFields(snapshots: readonly (FieldSnapshot | undefined)[]): void {
  const restored = new Set<TextBox>();
  for (const snapshot of snapshots) {
    if (!snapshot || restored.has(snapshot.box)) continue;
    restored.add(snapshot.box);
    if (snapshot.box.value !== snapshot.value) writeField(snapshot);
  }
}

/** One function, so that adding it again for each key adds nothing. */
const allowKeyboard = ({ target }: Event): void => (target as TextBox).removeAttribute('inputmode');

/** Moves the focus to the scan field, unless there is none or a dialog covers it. */
export function focusScanBox(): TextBox | undefined {
  const dialog = Array.from(document.querySelectorAll('[aria-modal="true"]')).at(-1);
  const box = textBoxOf((dialog ?? document).querySelector('[data-keys="scan"]'));
  if (!box || box === document.activeElement) return box;
  // The keys come from hardware, so a tablet keeps its own keyboard down until the field is tapped.
  box.inputMode = 'none';
  box.addEventListener('pointerdown', allowKeyboard, { once: true });
  box.focus({ preventScroll: true });
  return box === document.activeElement ? box : undefined;
}
