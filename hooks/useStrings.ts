import type { Strings } from '@/locales/strings';
import { translator, type Translate } from '@/locales/translate';
import { useLanguage } from '@/stores/preferences';

/** The function keeps its identity until the language changes. */
export function useStrings<Key extends string>(text: Strings<Key>): Translate<Key> {
  return translator(text, useLanguage());
}
