import { useIsFocused } from 'expo-router';
import { useImperativeHandle, useLayoutEffect, useState, type ReactElement, type Ref } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { SearchBox } from '@/components/ui/SearchBox';
import type { TextFieldProps } from '@/components/ui/TextField';
import { splitTimes } from '@/domain/scan/scan';
import { useStrings } from '@/hooks/useStrings';
import { scanStrings } from '@/locales/scan';
import { announceEntry, attachScanField } from '@/services/scanner/hub';
import { ScanFieldText } from '@/services/scanner/field-text';
import { foldCamera, useCameraStrip } from '@/stores/camera';

export interface ScanFieldHandle {
  /** Empties the field and returns the `3` of any `3*` in it. Call it when a result or a quick key is picked. */
  clear(): string | undefined;
}

interface Props extends Pick<TextFieldProps, 'testID' | 'style' | 'trailing' | 'onKeyPress' | 'error'> {
  label?: string;
  /** What a person is searching for, without any `3*`; empty when they stop. A scanner's keys never reach it. */
  onSearch?: (query: string) => void;
  ref?: Ref<ScanFieldHandle>;
}

/**
 * A screen's one field for scanning, typing a code or searching. Enter empties it and sends its text to the
 * screen's `useScanner`, with the source `typed` if a person typed it. In a browser F2 focuses it, and so does
 * any character typed outside a field. It holds its own text, so a key renders nothing else.
 */
export function ScanField({ label, onSearch, trailing, ref, ...field }: Props): ReactElement {
  const t = useStrings(scanStrings);
  const [shown, show] = useState('');
  const [entry] = useState(() => new ScanFieldText(show));
  const inFront = useIsFocused();
  const cameraFolded = useCameraStrip(({ folded, strips }) => folded && strips > 0);

  useLayoutEffect(() => entry.reportSearchTo(onSearch), [entry, onSearch]);
  useLayoutEffect(() => (inFront ? attachScanField(entry) : undefined), [entry, inFront]);
  useImperativeHandle(
    ref,
    () => ({
      clear() {
        const { times } = splitTimes(entry.text());
        entry.clear();
        return times;
      },
    }),
    [entry],
  );

  return (
    <SearchBox
      {...field}
      keys="scan"
      keyHint="F2"
      label={label ?? t('field')}
      spellCheck={false}
      value={shown}
      onChangeText={(text) => entry.change(text)}
      onSubmitEditing={() => {
        if (entry.text().trim()) announceEntry({ text: entry.text() }, 'typed', performance.now());
      }}
      trailing={
        <>
          {cameraFolded && (
            <IconButton icon="camera-outline" label={t('showCamera')} onPress={() => foldCamera(false)} />
          )}
          {trailing}
        </>
      }
    />
  );
}
