import { createStore } from 'zustand/vanilla';
import { keyboardScan, spellingsOf, splitTimes, type KeyedText, type Scan } from '@/domain/scan/scan';
import { isKnownCode } from './look-up';

// Scans from the keyboard, the scan field and the camera strip all meet here.

type Listener = (scan: Scan) => void;

/** The screen's scan field. */
export interface ScanFieldPort {
  text(): string;
  clear(): void;
}

/** The last listener is the one that hears. */
export const scanHub = createStore<{ listeners: Listener[]; field?: ScanFieldPort }>(() => ({
  listeners: [],
}));

export function listenForScans(listener: Listener): () => void {
  scanHub.setState(({ listeners }) => ({ listeners: [...listeners, listener] }));
  return () =>
    scanHub.setState(({ listeners }) => ({ listeners: listeners.filter((other) => other !== listener) }));
}

export function attachScanField(field: ScanFieldPort): () => void {
  scanHub.setState({ field });
  return () => scanHub.setState((hub) => (hub.field === field ? { field: undefined } : hub));
}

export function isListening(): boolean {
  return scanHub.getState().listeners.length > 0;
}

/** Empties the scan field, and hands on any `3*` that was waiting in it. */
export function announceScan(scan: Scan): void {
  const { listeners, field } = scanHub.getState();
  const times = scan.times ?? splitTimes(field?.text() ?? '').times;
  field?.clear();
  listeners.at(-1)?.({ ...scan, times });
}

/** For text that ended in the scan field, where it may start with `3*`. */
export function announceEntry(entry: KeyedText, source: 'scanner' | 'typed', at: number): void {
  const { times, rest } = splitTimes(entry.text);
  if (!rest.trim()) return;
  const { field } = scanHub.getState();
  if (field?.text() === entry.text) field.clear();
  // A code may itself hold a star.
  if (times === undefined || spellingsOf(entry).some(isKnownCode)) {
    announceScan(keyboardScan(entry, source, at));
  } else {
    const usText = entry.usText?.slice(entry.text.length - rest.length);
    announceScan({ ...keyboardScan({ text: rest, usText }, source, at), times });
  }
}
