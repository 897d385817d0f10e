import { strings } from '@/locales/strings';

export const productRefusals = strings({
  en: {
    product_not_found: 'This product was not found',
    category_not_found: 'This category was not found',
    barcode_taken: 'Barcode {{code}} already belongs to {{name}}',
    barcode_archived: 'Barcode {{code}} belongs to the archived product {{name}}',
    unit_has_fraction:
      'A store holds {{quantity}} of this product. Adjust that to a whole number before changing the unit to piece',
    vat_rate_invalid: 'A VAT rate is a whole number from 0 to 100, not "{{text}}"',
    category_name_taken: 'There is already a category named {{name}}',
    category_not_empty:
      'Only an empty category can be deleted. Products in {{name}}, archived ones included: {{count}}',
  },
  tr: {
    product_not_found: 'Bu ürün bulunamadı',
    category_not_found: 'Bu kategori bulunamadı',
    barcode_taken: '{{code}} barkodu zaten {{name}} ürününe ait',
    barcode_archived: '{{code}} barkodu arşivlenmiş {{name}} ürününe ait',
    unit_has_fraction:
      'Bir mağazada bu üründen {{quantity}} var. Birimi adet yapmadan önce stoku tam sayıya düzeltin',
    vat_rate_invalid: 'KDV oranı 0 ile 100 arasında bir tam sayı olmalı; "{{text}}" olamaz',
    category_name_taken: '{{name}} adında bir kategori zaten var',
    category_not_empty:
      'Yalnızca boş bir kategori silinebilir. {{name}} içindeki ürün sayısı (arşivdekiler dahil): {{count}}',
  },
});
