import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { fontFamily, useTheme } from '@/theme';
import type { DateFieldProps } from './DateField';
import { Field, useFieldStyles } from './Field';

export function DateField({
  value,
  onChange,
  min = '2000-01-01',
  max = '9999-12-31',
  testID,
  ...field
}: DateFieldProps): ReactElement {
  const frame = useFieldStyles();
  const { color } = useTheme();
  const [focused, setFocused] = useState(false);
  // Typing passes through blank and out-of-range dates, which the parent never sees.
  const [unfinished, setUnfinished] = useState<string>();
  return (
    <Field {...field}>
      <View style={[frame.box, Boolean(field.error) && frame.invalid, focused && frame.focused]}>
        <input
          type="date"
          required
          aria-label={field.label}
          data-testid={testID}
          min={min}
          max={max}
          value={unfinished ?? value}
          onChange={({ target }) => {
            setUnfinished(target.validity.valid ? undefined : target.value);
            if (target.validity.valid) onChange(target.value);
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            setUnfinished(undefined);
          }}
          style={{
            flex: 1,
            minWidth: 0,
            height: 50,
            padding: 0,
            border: 0,
            background: 'none',
            color: color.text,
            fontFamily,
            fontSize: 16,
          }}
        />
      </View>
    </Field>
  );
}
