import { toNestErrors } from '@hookform/resolvers';
import { useRef } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { explain, Refusal } from '@/domain/refusal';
import { currentLanguage } from '@/stores/preferences';

/** Validates with the schema that the server uses, in the reader's language. */
export function schemaResolver<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors: Record<string, FieldError> = {};
    for (const issue of result.error.issues) {
      errors[issue.path.join('.') || 'root'] ??= {
        type: issue.code,
        message: explain(issue, currentLanguage()),
      };
    }
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}

/** Puts a failed save beside the field that it names, or else in FormFailure. */
export function showFailure<Input extends FieldValues>(
  form: Pick<UseFormReturn<Input>, 'setError'> & { control: { _fields: object } },
  error: unknown,
): void {
  const message = explain(error, currentLanguage());
  const field = error instanceof Refusal ? error.field : undefined;
  // A field that no control shows would hide the message.
  const shown = field !== undefined && get(form.control._fields, `${field}._f.mount`);
  form.setError(shown ? (field as FieldPath<Input>) : 'root', { message }, { shouldFocus: true });
}

interface SchemaForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Validates, then saves. It does nothing while a save is under way. */
  submit: () => Promise<void>;
  saving: boolean;
  dirty: boolean;
}

/** A form whose rules are a schema. Whatever `save` throws is shown, and what was typed stays. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  save: (values: Output) => unknown,
): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ defaultValues, resolver: schemaResolver(schema) });
  const { isSubmitting, isDirty } = form.formState;
  const underWay = useRef(false);
  const submit = async () => {
    if (underWay.current) return;
    underWay.current = true;
    try {
      await form.handleSubmit((values) => save(values))();
    } catch (error) {
      showFailure(form, error);
    } finally {
      underWay.current = false;
    }
  };
  return { form, submit, saving: isSubmitting, dirty: isDirty };
}
