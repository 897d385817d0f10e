import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { insertedText } from '@/domain/scan/inserted';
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
  return {
    onSelectionChange(event) {
      selection.current = event.nativeEvent.selection;
      input.onSelectionChange?.(event);
    },
    onChangeText(text) {
      const last = reported.current;
      const before = last && last.value === input.value ? last.text : (input.value ?? '');
      const inserted = insertedText(before, text, selection.current);
      const at = performance.now();
      if (!inserted) trail.reset();
      // Several keys can come in one change, and a scan may start after the first of them, as in `2*`.
      let soFar = before;
      for (const character of inserted) {
        trail.push({ text: character, at }, soFar);
        if (text === before + inserted) soFar += character;
      }
      reported.current = { text, value: input.value };
      selection.current = undefined;
      input.onChangeText?.(text);
    },
    onSubmitEditing(event) {
      const at = performance.now();
      reported.current = undefined;
      if (trail.takeSecondEnding(at)) return;
      const scan = isListening() && trail.takeScan(keys === 'number' ? 'number' : 'text', at);
      if (!scan) return input.onSubmitEditing?.(event);
      input.onChangeText?.(scan.before[0] ?? '');
      if (keys === 'scan') announceEntry(scan.keyed, 'scanner', at);
      else announceScan(keyboardScan(scan.keyed, 'scanner', at));
    },
  };
}
