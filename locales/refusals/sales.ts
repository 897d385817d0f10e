import { strings } from '@/locales/strings';

export const saleRefusals = strings({
  en: {
    sale_not_found: 'This sale was not found',
    sale_empty: 'A sale needs at least one line',
    sale_too_long: 'A sale can have at most 2,000 lines',
    line_discount_too_large: 'The discount is more than the line total',
    cart_discount_too_large: 'The discount is more than the cart total',
    payments_short: 'The payments are {{amount}} short of the total',
    only_cash_exceeds: 'Only cash may exceed the amount due',
    price_not_allowed: '{{price}} is not a price that {{name}} has had in the last 30 days',
    credit_needs_customer: 'Choose a customer for a credit sale',
    credit_limit_exceeded: 'Credit limit exceeded',
    customer_not_found: 'This customer was not found',
  },
  tr: {
    sale_not_found: 'Bu satış bulunamadı',
    sale_empty: 'Satışta en az bir satır olmalı',
    sale_too_long: 'Bir satışta en fazla 2.000 satır olabilir',
    line_discount_too_large: 'İndirim satır tutarından büyük',
    cart_discount_too_large: 'İndirim sepet tutarından büyük',
    payments_short: 'Ödemeler toplamdan {{amount}} eksik',
    only_cash_exceeds: 'Yalnızca nakit, ödenecek tutarı aşabilir',
    price_not_allowed: '{{name}} ürününün son 30 günde {{price}} tutarında bir fiyatı olmadı',
    credit_needs_customer: 'Veresiye satış için müşteri seçin',
    credit_limit_exceeded: 'Veresiye limiti aşıldı',
    customer_not_found: 'Bu müşteri bulunamadı',
  },
});
