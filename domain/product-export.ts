import { productColumnStrings } from '@/locales/product-columns';
import type { Language } from '@/locales/strings';
import type { Product } from './contract/products';
import type { CsvRows } from './csv';
import type { Milli } from './quantity';

interface Shop {
  categories: readonly { id: string; name: string }[];
  levelOf(productId: string): Milli;
}

/** A file that imports back unchanged. Each barcode has a column of its own, so that a spreadsheet keeps it whole. */
export function productExportRows(products: readonly Product[], shop: Shop, language: Language): CsvRows {
  const words = productColumnStrings[language];
  const categoryNames = new Map(shop.categories.map(({ id, name }) => [id, name]));
  const mostCodes = products.reduce((most, { barcodes }) => Math.max(most, barcodes.length), 1);
  const codeTitles = Array.from({ length: mostCodes }, (_, index) =>
    index === 0 ? words.barcode : `${words.barcode} ${index + 1}`,
  );
  const { category, unit, salePrice, costPrice, vatRate, stock, criticalLevel, askPrice, id } = words;
  return [
    [
      words.name,
      ...codeTitles,
      category,
      unit,
      salePrice,
      costPrice,
      vatRate,
      stock,
      criticalLevel,
      askPrice,
      id,
    ],
    ...products.map((product) => [
      product.name,
      ...codeTitles.map((_, index) => ({ code: product.barcodes[index] ?? '' })),
      categoryNames.get(product.categoryId ?? ''),
      words[product.unit],
      { money: product.salePrice },
      { money: product.costPrice ?? 0 },
      product.vatRate,
      { quantity: shop.levelOf(product.id) },
      { quantity: product.criticalLevel },
      product.askPrice ? words.yes : words.no,
      product.id,
    ]),
  ];
}
