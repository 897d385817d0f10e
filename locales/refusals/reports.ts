import { strings } from '@/locales/strings';

export const reportRefusals = strings({
  en: {
    period_reversed: 'The period ends before it starts',
    period_too_long: 'A report covers at most 20 years',
    stock_value_too_large: 'The stock is worth too much to add up. Check the prices and quantity of {{name}}',
  },
  tr: {
    period_reversed: 'Dönemin bitişi başlangıcından önce',
    period_too_long: 'Bir rapor en fazla 20 yılı kapsayabilir',
    stock_value_too_large:
      'Stok değeri toplanamayacak kadar büyük. Şu ürünün fiyatlarını ve miktarını kontrol edin: {{name}}',
  },
});
