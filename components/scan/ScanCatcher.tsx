import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useStore } from 'zustand';
import { TAB_WITHIN_MS } from '@/domain/scan/keystrokes';
import { keyboardScan } from '@/domain/scan/scan';
import { announceScan, scanHub } from '@/services/scanner/hub';

const REFOCUS_MS = 200;
/** The catchers of the app and of each open dialog. Only the topmost may hold the focus. */
const catchers: TextInput[] = [];

/**
 * A phone sends a scanner's keys only to a focused field. While a screen listens for scans, this unseen one takes
 * the focus whenever no other has it, without raising the keyboard. The frame and each dialog hold one.
 */
export function ScanCatcher(): ReactElement | null {
  return useStore(scanHub, (hub) => hub.listeners.length > 0) ? <UnseenField /> : null;
}

function UnseenField(): ReactElement {
  const input = useRef<TextInput>(null);
  // Emptying the field after a scan would race with the next one's keys, so it is read on from here.
  const taken = useRef(0);
  const changedAt = useRef(-Infinity);

  function readOn(text: string): string[] {
    const codes = text.slice(taken.current).split('\t');
    taken.current = Math.max(taken.current, text.length);
    return codes.filter((code) => code.trim());
  }

  function announce(codes: string[]): void {
    for (const code of codes) announceScan(keyboardScan({ text: code }, 'scanner', performance.now()));
  }

  useEffect(() => {
    const own = input.current!;
    catchers.push(own);
    const claim = () => {
      const holder: unknown = TextInput.State.currentlyFocusedInput();
      const free = !holder || (holder !== own && catchers.includes(holder as TextInput));
      if (free && catchers.at(-1) === own) own.focus();
    };
    claim();
    const timer = setInterval(claim, REFOCUS_MS);
    return () => {
      clearInterval(timer);
      catchers.splice(catchers.indexOf(own), 1);
    };
  }, []);

  return (
    <TextInput
      ref={input}
      testID="scan-catcher"
      aria-hidden
      caretHidden
      contextMenuHidden
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      submitBehavior="submit"
      style={styles.unseen}
      onChangeText={(text) => {
        changedAt.current = performance.now();
        // A backspace may have eaten into what was read.
        taken.current = Math.min(taken.current, text.length);
        announce(readOn(text.slice(0, text.lastIndexOf('\t') + 1)));
      }}
      onSubmitEditing={({ nativeEvent: { text } }) => announce(readOn(text))}
      onEndEditing={({ nativeEvent: { text } }) => {
        const codes = readOn(text);
        if (codes.length === 0 || performance.now() - changedAt.current > TAB_WITHIN_MS) return;
        input.current?.focus();
        announce(codes);
      }}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
