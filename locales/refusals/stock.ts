import { strings } from '@/locales/strings';

export const stockRefusals = strings({
  en: {
    adjustment_zero: 'A receipt or damage of 0 changes nothing. Enter how much',
    adjustment_needs_quantity: 'Give a delta, or for a count, what was counted',
    adjustment_ambiguous: 'Give either a delta, or counted and countedAt, but not both',
    counted_needs_count: 'Only a count takes counted and countedAt. Give a delta',
    sheet_empty: 'A sheet needs at least one line',
    sheet_too_long: 'A sheet can have at most 2,000 lines. Save it and start another',
    sheet_repeats_product: '{{name}} is on the sheet twice',
  },
  tr: {
    adjustment_zero: 'Miktarı 0 olan mal kabul veya fire stoku değiştirmez. Miktarı girin',
    adjustment_needs_quantity: 'Farkı (delta) ya da sayım için sayılan miktarı gönderin',
    adjustment_ambiguous: 'Ya delta ya da counted ile countedAt gönderin; ikisi birden olmaz',
    counted_needs_count: 'counted ve countedAt yalnızca sayımda kullanılır. Farkı (delta) gönderin',
    sheet_empty: 'Listede en az bir satır olmalı',
    sheet_too_long: 'Bir listede en fazla 2.000 satır olabilir. Kaydedip yenisine başlayın',
    sheet_repeats_product: '{{name}} listede iki kez geçiyor',
  },
});
