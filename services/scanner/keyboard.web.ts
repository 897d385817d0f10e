import { isGtin } from '@/domain/barcodes';
import { usCharacter } from '@/domain/scan/layouts';
import { keyboardScan, spellingsOf, splitTimes } from '@/domain/scan/scan';
import { dropHeldKeys, holdKey, releaseHeldKeys } from './held-keys';
import { announceEntry, announceScan, isListening } from './hub';
import { isKnownCode } from './look-up';
import {
  focusScanBox,
  isScanBox,
  keyTargetOf,
  restoreFields,
  snapshotOf,
  textBoxOf,
  type FieldSnapshot,
} from './page-fields';
import { KeyTrail } from './trail';

const GROUP_SEPARATOR = '\u001d';
const MODIFIERS = new Set(['Shift', 'Control', 'Alt', 'AltGraph', 'Meta', 'CapsLock', 'NumLock']);
/** Scanners send control characters as Ctrl with a key: these are CR and LF. */
const CONTROL_ENDINGS = new Set(['KeyM', 'KeyJ']);

// Times come from the events, because a busy page handles keys late and in bunches.
const trail = new KeyTrail<FieldSnapshot | undefined>();
const swallowed = new Set<string>();
/** The key that is down is in the trail already, so the text that it inserts is not added again. */
let keyRecorded = false;

function swallow(event: KeyboardEvent): void {
  event.preventDefault();
  event.stopImmediatePropagation();
  swallowed.add(event.code);
}

function breakTrail(): void {
  releaseHeldKeys();
  trail.reset();
}

function isCode(text: string): boolean {
  return spellingsOf({ text: splitTimes(text).rest }).some((code) => isGtin(code) || isKnownCode(code));
}

function onEnding(event: KeyboardEvent): void {
  const at = event.timeStamp;
  if (trail.takeSecondEnding(at)) return swallow(event);
  if (!isListening()) return breakTrail();

  const box = textBoxOf(event.target);
  const scan = trail.takeScan(keyTargetOf(box), at);
  if (scan) {
    swallow(event);
    dropHeldKeys();
    restoreFields(scan.before);
    if (isScanBox(box)) announceEntry(scan.keyed, 'scanner', at);
    else announceScan(keyboardScan(scan.keyed, 'scanner', at));
    return;
  }
  releaseHeldKeys();
  if (isScanBox(box) && box.value.trim()) {
    // Enter goes on to the field. So does a person's Tab, which follows a search and not a code.
    if (event.key === 'Tab' && !isCode(box.value)) return;
    trail.ended(at);
    if (event.key === 'Enter') return;
    swallow(event);
    announceEntry({ text: box.value }, 'typed', at);
  }
}

function onCharacter(event: KeyboardEvent, text: string, usText?: string): void {
  let box = textBoxOf(event.target);
  if (!box && isListening()) {
    // A space presses the focused button, unless it is part of a code.
    if (text === ' ' && !trail.continuesAt(event.timeStamp)) return;
    box = focusScanBox();
    if (text === ' ') {
      if (box) event.stopImmediatePropagation();
      else swallow(event);
    }
  }
  const inBurst = trail.inBurstAt(event.timeStamp);
  if (!inBurst) releaseHeldKeys();
  // A digit may well begin a burst.
  if (isScanBox(box) && text === event.key && (inBurst || /\d/.test(text))) holdKey(event, box);
  else releaseHeldKeys();
  trail.push({ text, usText, at: event.timeStamp }, snapshotOf(box));
  keyRecorded = true;
}

function onKeyDown(event: KeyboardEvent): void {
  const { key = '', code, ctrlKey, altKey } = event;
  const control = ctrlKey && !altKey;
  keyRecorded = false;
  if (MODIFIERS.has(key) || event.isComposing || key === 'Unidentified') return;
  // Alt with the keypad spells one character, which arrives as inserted text.
  if (altKey && !ctrlKey && code.startsWith('Numpad')) return;
  if (event.repeat || event.metaKey) {
    keyRecorded = true;
    return breakTrail();
  }

  if (key === 'Enter' || key === 'Tab' || (control && CONTROL_ENDINGS.has(code))) {
    onEnding(event);
  } else if (control && code === 'BracketRight' && isListening()) {
    onCharacter(event, GROUP_SEPARATOR);
    swallow(event);
  } else if (!control && (key.length === 1 || key === 'Dead')) {
    onCharacter(event, key === 'Dead' ? '' : key, usCharacter(code, event.shiftKey));
  } else {
    breakTrail();
    if (key === 'F2') focusScanBox()?.select();
  }
}

function onKeyUp(event: KeyboardEvent): void {
  keyRecorded = false;
  if (!swallowed.delete(event.code)) return;
  event.preventDefault();
  event.stopImmediatePropagation();
}

/** Some characters come with no key of their own. Pasted text is never part of a scan. */
function onInsert({ data, inputType, target, timeStamp }: InputEvent): void {
  if (keyRecorded) return;
  releaseHeldKeys();
  if (inputType !== 'insertText' || data?.length !== 1) return breakTrail();
  trail.push({ text: data, at: timeStamp }, snapshotOf(textBoxOf(target)));
}

/** Hears keys before any control does. It stays on, so that a code that spans a change of screen is whole. */
export function watchKeyboard(): void {
  window.addEventListener('keydown', onKeyDown, true);
  window.addEventListener('keyup', onKeyUp, true);
  window.addEventListener('beforeinput', onInsert, true);
  window.addEventListener('pointerdown', breakTrail, true);
}
