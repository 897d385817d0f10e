import type { ReactElement } from 'react';
import { useStrings } from '@/hooks/useStrings';
import { kitStrings } from '@/locales/kit';
import { translator } from '@/locales/translate';
import { LANGUAGES } from '@/locales/strings';
import { chooseLanguage, useLanguage } from '@/stores/preferences';
import { PillSwitch } from './PillSwitch';

/** Each language is named in itself, so that anyone can find their own. */
export function LanguageSwitch(): ReactElement {
  return (
    <PillSwitch
      label={useStrings(kitStrings)('language')}
      options={LANGUAGES.map((value) => ({ value, label: translator(kitStrings, value)('languageName') }))}
      value={useLanguage()}
      onChange={chooseLanguage}
      worded
    />
  );
}
