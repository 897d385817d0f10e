import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip } from '@/components/ui/Chip';
import type { Choice } from '@/components/ui/choice';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Row } from '@/components/ui/Flex';
import { useBinding, type Bound } from './useBinding';

/** Any number of choices among a few. The value keeps the options' order. */
export function FormChips<Values extends FieldValues>({
  form,
  name,
  options,
  ...field
}: Bound<Values> & FieldProps & { options: readonly Choice<string>[] }): ReactElement {
  const { value: chosen, onChange, error } = useBinding<string[], Values>({ form, name });
  const toggle = (pressed: string) =>
    onChange(
      options.map(({ value }) => value).filter((value) => chosen.includes(value) !== (value === pressed)),
    );
  return (
    <Field {...field} error={error}>
      <Row wrap role="group" aria-label={field.label}>
        {options.map(({ value, label }) => {
          const selected = chosen.includes(value);
          return (
            <Chip
              key={value}
              label={label}
              icon={selected ? 'checkmark' : undefined}
              selected={selected}
              onPress={() => toggle(value)}
            />
          );
        })}
      </Row>
    </Field>
  );
}
