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
import { RequestFailure } from '@/services/http/failure';
import { currentLanguage } from '@/stores/preferences';

/** Validates with the schema that the server uses, in the reader's language. */
function schemaResolver<Input extends FieldValues, Output>(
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

function fieldsAtFault(error: unknown, message: string): Record<string, string> {
  if (error instanceof RequestFailure) return error.fields;
  return error instanceof Refusal && error.field ? { [error.field]: message } : {};
}

/** Puts a failed save beside the fields that it names, or else in FormFailure. */
export function showFailure<Input extends FieldValues>(
  form: Pick<UseFormReturn<Input>, 'setError'> & { control: { _fields: object } },
  error: unknown,
): void {
  const message = explain(error, currentLanguage());
  const fields = Object.entries(fieldsAtFault(error, message));
  // A field that no control shows would hide its message.
  const shown = fields.filter(([name]) => get(form.control._fields, `${name}._f.mount`));
  shown.forEach(([name, text], index) =>
    form.setError(name as FieldPath<Input>, { message: text }, { shouldFocus: index === 0 }),
  );
  if (shown.length === 0) form.setError('root', { message });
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
