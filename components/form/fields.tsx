import type { ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { MoneyField, QuantityField, type NumberFieldProps } from '@/components/ui/NumberField';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Select, type SelectProps } from '@/components/ui/Select';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { ToggleRow, type ToggleRowProps } from '@/components/ui/ToggleRow';
import type { Unit } from '@/domain/quantity';
import { useBinding, type Bound } from './useBinding';

type Props<Values extends FieldValues, Control> = Bound<Values> &
  Omit<Control, 'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'ref' | 'error'>;

/** `blankAs` is for a schema that takes null, rather than undefined, for "none". */
type NumberProps = NumberFieldProps & { blankAs?: null };

export function FormText<Values extends FieldValues>({
  form,
  name,
  ...rest
}: Props<Values, TextFieldProps>): ReactElement {
  const { value, onChange, error, input } = useBinding<string | null | undefined, Values>({ form, name });
  return <TextField {...rest} {...input} value={value ?? ''} onChangeText={onChange} error={error} />;
}

export function FormMoney<Values extends FieldValues>({
  form,
  name,
  blankAs,
  ...rest
}: Props<Values, NumberProps>): ReactElement {
  const { value, onChange, error, input } = useBinding<number | null | undefined, Values>({ form, name });
  return (
    <MoneyField
      {...rest}
      {...input}
      value={value}
      onChange={(next) => onChange(next ?? blankAs)}
      error={error}
    />
  );
}

export function FormQuantity<Values extends FieldValues>({
  form,
  name,
  blankAs,
  ...rest
}: Props<Values, NumberProps & { unit: Unit }>): ReactElement {
  const { value, onChange, error, input } = useBinding<number | null | undefined, Values>({ form, name });
  return (
    <QuantityField
      {...rest}
      {...input}
      value={value}
      onChange={(next) => onChange(next ?? blankAs)}
      error={error}
    />
  );
}

export function FormChoice<Values extends FieldValues, Value>({
  form,
  name,
  look = 'segments',
  ...rest
}: Props<Values, SelectProps<Value> & { look?: 'segments' | 'select' }>): ReactElement {
  const { value, onChange, error } = useBinding<Value, Values>({ form, name });
  if (look === 'select') return <Select {...rest} value={value} onChange={onChange} error={error} />;
  const choice = { label: rest.label, options: rest.options, testID: rest.testID, value, onChange };
  return (
    <Field {...rest} error={error}>
      <SegmentBar {...choice} />
    </Field>
  );
}

export function FormToggle<Values extends FieldValues>({
  form,
  name,
  ...rest
}: Props<Values, ToggleRowProps>): ReactElement {
  const { value, onChange, error } = useBinding<boolean | undefined, Values>({ form, name });
  return (
    <Field label={rest.label} hideLabel error={error}>
      <ToggleRow {...rest} value={value ?? false} onChange={onChange} />
    </Field>
  );
}

/** Shows a failed save that belongs to no one field. Every form has one, near its save button. */
export function FormFailure<Values extends FieldValues>({ form }: Pick<Bound<Values>, 'form'>): ReactElement {
  const { errors } = useFormState({ control: form.control });
  return <Notice kind="error" message={errors.root?.message} testID="form-failure" />;
}
