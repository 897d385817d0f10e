import { useMemo, type ReactElement } from 'react';
import { qrPattern } from '@/domain/labels/qr-pattern';
import { PatternView } from './PatternView';

interface Props {
  value: string;
  /** Its side, with the white margin that a camera needs. */
  size: number;
  /** Its name for screen readers. */
  label: string;
}

/** Black on white in either theme. */
export function QrCode({ value, size, label }: Props): ReactElement {
  const pattern = useMemo(() => qrPattern(value), [value]);
  return <PatternView pattern={pattern} width={size} height={size} label={label} />;
}
