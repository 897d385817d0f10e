import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { insertedText } from '@/domain/scan/inserted';
import { TAB_WITHIN_MS } from '@/domain/scan/keystrokes';
import { keyboardScan } from '@/domain/scan/scan';
import { announceEntry, announceScan, isListening } from '@/services/scanner/hub';
import { KeyTrail } from '@/services/scanner/trail';

/** What a field takes: amounts or quantities, other text, or scans and searches. */
export type FieldKeys = 'number' | 'text' | 'scan';

/** Props that take a scan back out of a field and hand it to `useScanner`, in place of submitting the field. */
export function useScanGuard(input: TextInputProps, keys: FieldKeys): TextInputProps {
  const [trail] = useState(() => new KeyTrail<string>());
  // Keys can outrun renders, so the text before a key is the last one reported, until the value changes.
  const reported = useRef<{ text: string; value?: string }>(undefined);
  const selection = useRef<{ start: number; end: number }>(undefined);
  const changedAt = useRef(-Infinity);

  function noteChange(text: string): void {
    const last = reported.current;
    const before = last && last.value === input.value ? last.text : (input.value ?? '');
    const inserted = insertedText(before, text, selection.current);
    const at = (changedAt.current = performance.now());
    if (!inserted && text !== before) trail.reset();
    // Several keys can come in one change, and a scan may start after the first of them, as in `2*`.
    let soFar = before;
    for (const character of inserted) {
      trail.push({ text: character, at }, soFar);
      if (text === before + inserted) soFar += character;
    }
    reported.current = { text, value: input.value };
    selection.current = undefined;
    input.onChangeText?.(text);
  }

  /** False if a person typed the latest keys. */
  function takeScanOut(): boolean {
    const at = performance.now();
    reported.current = undefined;
    const scan = isListening() && trail.takeScan(keys === 'number' ? 'number' : 'text', at);
    if (!scan) return false;
    input.onChangeText?.(scan.before[0] ?? '');
    if (keys === 'scan') announceEntry(scan.keyed, 'scanner', at);
    else announceScan(keyboardScan(scan.keyed, 'scanner', at));
    return true;
  }

  return {
    onSelectionChange(event) {
      selection.current = event.nativeEvent.selection;
      input.onSelectionChange?.(event);
    },
    onChangeText(text) {
      const tabbed = !input.multiline && text.includes('\t');
      noteChange(tabbed ? text.replaceAll('\t', '') : text);
      if (tabbed) takeScanOut();
    },
    onSubmitEditing(event) {
      if (!trail.takeSecondEnding(performance.now()) && !takeScanOut()) input.onSubmitEditing?.(event);
    },
    onEndEditing(event) {
      if (performance.now() - changedAt.current <= TAB_WITHIN_MS) takeScanOut();
      input.onEndEditing?.(event);
    },
  };
}
