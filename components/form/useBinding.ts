import { useCallback, useSyncExternalStore } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
  type UseFormReturn,
} from 'react-hook-form';

export interface Bound<Values extends FieldValues> {
  form: Pick<UseFormReturn<Values, unknown, FieldValues>, 'control' | 'getValues' | 'watch'>;
  name: FieldPath<Values>;
}

interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  input: { ref: RefCallBack; onBlur: () => void };
}

export function useBinding<Value, Values extends FieldValues>({ form, name }: Bound<Values>): Binding<Value> {
  const { control, watch, getValues } = form;
  const { field, fieldState } = useController({ control, name });
  // The controller reports a cleared field as its default value, so the value is read from the form.
  const subscribe = useCallback((notify: () => void) => watch(notify).unsubscribe, [watch]);
  const value = useSyncExternalStore(subscribe, () => getValues(name) as Value);
  return {
    value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    input: { ref: field.ref, onBlur: field.onBlur },
  };
}
