export const LANGUAGES = ['en', 'tr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One feature's text in every language. `{{name}}` marks a value; `key_one` and `key_other` are plurals. */
export type Strings<Key extends string = string> = Record<Language, Record<Key, string>>;

/** Fails to compile unless Turkish has exactly the English keys. */
export function strings<Key extends string>(text: {
  en: Record<Key, string>;
  tr: Record<NoInfer<Key>, string>;
}): Strings<Key> {
  return text;
}
