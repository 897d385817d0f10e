import type { TillProduct } from '@/domain/catalogue';
import type { Format } from '@/domain/format';
import { saleStrings } from '@/locales/sale';
import { translator } from '@/locales/translate';

/** "₺39.90 / kg", or that the price will be asked. */
export function priceText(
  { unit, salePrice, askPrice }: Pick<TillProduct, 'unit' | 'salePrice'> & { askPrice?: boolean },
  format: Format,
): string {
  const t = translator(saleStrings, format.language);
  if (askPrice) return t('askPrice');
  return unit === 'piece' ? format.money(salePrice) : t(`per.${unit}`, { price: format.money(salePrice) });
}
