import type { ReportedProduct } from '@/domain/contract/reports';
import type { Format } from '@/domain/format';
import { wordingOf, type Wording } from '@/domain/summary/section';
import { reportStrings } from '@/locales/reports';
import { translator, type TranslatorOf } from '@/locales/translate';

/** `t` has the Daily summary's words, so that a figure has one name on both screens. */
export interface ReportWording extends Wording {
  own: TranslatorOf<typeof reportStrings>;
}

export function reportWordingOf(format: Format): ReportWording {
  return { ...wordingOf(format), own: translator(reportStrings, format.language) };
}

export function productName({ name, archived }: ReportedProduct, { own }: ReportWording): string {
  return archived ? own('archived', { name }) : name;
}
