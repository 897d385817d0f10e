import { createInstance } from 'i18next';
import type { Language, Strings } from './strings';

/** `items_one` and `items_other` are both asked for as `items`. */
type Singular<Key extends string> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

export type Translate<Key extends string> = (
  key: Singular<Key>,
  values?: Record<string, string | number>,
) => string;

/** The translator of one strings file: `TranslatorOf<typeof saleStrings>`. */
export type TranslatorOf<Text extends Strings> = Translate<keyof Text['en'] & string>;

// Without Intl.PluralRules, i18next falls back on "one or other", which is the rule of both languages.
const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: {},
  initAsync: false,
  fallbackLng: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});

const translators = new Map<Strings, Partial<Record<Language, Translate<string>>>>();
let bundles = 0;

function register(text: Strings, language: Language): Translate<string> {
  const ns = `strings${bundles++}`;
  i18n.addResourceBundle(language, ns, text[language]);
  // A list asks for the same few texts in every row, and i18next is slow to find them.
  const plain: Record<string, string> = Object.create(null);
  return (key, values) => {
    if (!values) return (plain[key] ??= i18n.t(key, { lng: language, ns }));
    const count = typeof values.count === 'number' ? values.count : undefined;
    return i18n.t(key, { lng: language, ns, count, replace: values });
  };
}

/** A strings file is registered on first use, so that it loads with the route that needs it. */
export function translator<Key extends string>(text: Strings<Key>, language: Language): Translate<Key> {
  const known = translators.get(text) ?? {};
  translators.set(text, known);
  return (known[language] ??= register(text, language));
}
