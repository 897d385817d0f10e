import { strings } from '@/locales/strings';

export const productRefusals = strings({
  en: {
    product_not_found: 'This product was not found',
    category_not_found: 'This category was not found',
    barcode_taken: 'Barcode {{code}} already belongs to {{name}}',
    barcode_archived: 'Barcode {{code}} belongs to the archived product {{name}}',
  },
  tr: {
    product_not_found: 'Bu ürün bulunamadı',
    category_not_found: 'Bu kategori bulunamadı',
    barcode_taken: '{{code}} barkodu zaten {{name}} ürününe ait',
    barcode_archived: '{{code}} barkodu arşivlenmiş {{name}} ürününe ait',
  },
});
