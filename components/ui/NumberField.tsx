import { useState, type ReactElement } from 'react';
import type { Unit } from '@/domain/quantity';
import { explain } from '@/domain/refusal';
import { prefillMoney, prefillQuantity, readMoney, readQuantity } from '@/domain/typed-number';
import { useFormat } from '@/hooks/useFormat';
import type { Language } from '@/locales/strings';
import { useLanguage } from '@/stores/preferences';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: number | null | undefined;
  /** Undefined when blank. NaN when unreadable, so that even an optional field cannot be saved as blank. */
  onChange: (value: number | undefined) => void;
}

interface Notation {
  read: (text: string) => number;
  write: (value: number, language: Language) => string;
}

function attempt(read: Notation['read'], text: string): { value?: number; refusal?: unknown } {
  try {
    return text.trim() ? { value: read(text) } : {};
  } catch (refusal) {
    return { value: NaN, refusal };
  }
}

/** Keeps the text as typed for as long as it means the value that the parent holds. */
export function NumberField({
  value,
  onChange,
  read,
  write,
  error,
  onBlur,
  ...field
}: NumberFieldProps & Notation): ReactElement {
  const language = useLanguage();
  const [typed, setTyped] = useState<{ text: string; value?: number; refusal?: unknown }>({ text: '' });
  const [left, setLeft] = useState(false);

  const held = value ?? undefined;
  const asTyped = Object.is(typed.value, held);
  const prefill = held === undefined || Number.isNaN(held) ? '' : write(held, language);
  const refused = asTyped && typed.refusal && (left || error);
  return (
    <TextField
      numeric
      selectTextOnFocus
      autoComplete="off"
      keyboardType="decimal-pad"
      {...field}
      value={asTyped ? typed.text : prefill}
      error={refused ? explain(typed.refusal, language) : error}
      onChangeText={(text) => {
        const reading = attempt(read, text);
        setTyped({ text, ...reading });
        setLeft(false);
        onChange(reading.value);
      }}
      onBlur={(event) => {
        setLeft(true);
        onBlur?.(event);
      }}
    />
  );
}

/** Its value is in minor units. */
export function MoneyField(props: NumberFieldProps): ReactElement {
  return <NumberField suffix={useFormat().currencySign} read={readMoney} write={prefillMoney} {...props} />;
}

const UNIT_SIGNS = { piece: undefined, kg: 'kg', litre: 'L' };

/** Its value is in thousandths. */
export function QuantityField({ unit, ...props }: NumberFieldProps & { unit: Unit }): ReactElement {
  return (
    <NumberField
      suffix={UNIT_SIGNS[unit]}
      read={(text) => readQuantity(text, unit)}
      write={prefillQuantity}
      {...props}
    />
  );
}
