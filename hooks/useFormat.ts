import { useMemo } from 'react';
import { createFormat, type Format } from '@/domain/format';
import { useBusiness } from '@/stores/business';
import { currentLanguage, useLanguage } from '@/stores/preferences';

export function useFormat(): Format {
  const language = useLanguage();
  const currency = useBusiness((business) => business.currency);
  const timeZone = useBusiness((business) => business.timeZone);
  return useMemo(() => createFormat({ language, currency, timeZone }), [language, currency, timeZone]);
}

/** The same outside a component. */
export function currentFormat(): Format {
  const { currency, timeZone } = useBusiness.getState();
  return createFormat({ language: currentLanguage(), currency, timeZone });
}
