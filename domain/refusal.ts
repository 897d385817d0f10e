import type { core } from 'zod';
import { refusalStrings, type RefusalCode } from '@/locales/refusals';
import type { Language } from '@/locales/strings';

export type { RefusalCode };
type Values = Record<string, string | number>;

/** A rule said no. It carries a code and values, so that it can be worded in the reader's language. */
export class Refusal extends Error {
  readonly status: number;
  readonly field: string | undefined;

  constructor(
    readonly code: RefusalCode,
    readonly values: Values = {},
    options: { status?: number; field?: string } = {},
  ) {
    super(wordRefusal(code, values, 'en'));
    this.status = options.status ?? 422;
    this.field = options.field;
  }
}

export const forbidden = (code: RefusalCode = 'forbidden'): Refusal => new Refusal(code, {}, { status: 403 });
export const notFound = (code: RefusalCode = 'not_found'): Refusal => new Refusal(code, {}, { status: 404 });
export const conflict = (code: RefusalCode, values: Values = {}, field?: string): Refusal =>
  new Refusal(code, values, { status: 409, field });

export function wordRefusal(code: RefusalCode, values: Values, language: Language): string {
  return refusalStrings[language][code].replace(/{{(\w+)}}/g, (_, name: string) =>
    String(values[name] ?? ''),
  );
}

const isRefusalCode = (text: string): text is RefusalCode => Object.hasOwn(refusalStrings.en, text);

/** Schemas name their own failures with a refusal code as the message. Zod's built-in ones are mapped here. */
export function refusalForIssue(issue: core.$ZodIssue): Refusal {
  const options = { field: issue.path.join('.') };
  const limit = 'maximum' in issue ? issue.maximum : 'minimum' in issue ? issue.minimum : '';
  const values = { limit: String(limit).replace(/\B(?=(\d{3})+$)/g, '\u00a0') };
  if (isRefusalCode(issue.message)) return new Refusal(issue.message, values, options);
  switch (issue.code) {
    case 'too_big':
      return new Refusal(issue.origin === 'string' ? 'too_long' : 'too_big', values, options);
    case 'too_small':
      return new Refusal(issue.origin === 'number' ? 'too_small' : 'required', values, options);
    case 'invalid_value':
      return new Refusal('not_an_option', { options: issue.values.join(', ') }, options);
    case 'invalid_type':
      return new Refusal('required', {}, options);
    default:
      return new Refusal('invalid', {}, options);
  }
}

/** Words a refusal, a schema issue or any other error for the reader. */
export function explain(error: unknown, language: Language): string {
  if (error instanceof Refusal) return wordRefusal(error.code, error.values, language);
  if (typeof error === 'object' && error !== null) {
    if ('issues' in error && Array.isArray(error.issues)) return explain(error.issues[0], language);
    if ('path' in error && Array.isArray(error.path)) {
      return explain(refusalForIssue(error as core.$ZodIssue), language);
    }
    if (error instanceof Error && error.message) return error.message;
  }
  return wordRefusal('unexpected', {}, language);
}
