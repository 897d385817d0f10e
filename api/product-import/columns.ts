import { HEADER_ROWS, type Cell, type SheetRow } from '@/api/sheets/rows';
import { IMPORT_FIELDS, type ColumnUse, type ImportField } from '@/domain/contract/product-import';
import { fold } from '@/domain/search';
import { productColumnStrings } from '@/locales/product-columns';

/** Letters and digits only, so that case, accents, spaces and punctuation make no difference. */
export const squash = (text: Cell): string => fold(String(text)).replace(/[^a-z\d]/g, '');

/** Besides our own titles, best first. */
const OTHER_TITLES: Record<ImportField, string> = {
  name: 'productname itemname urunismi stokadi malzemeadi ad adi isim urun product item title description aciklama',
  barcode:
    'barcodes barkodlar barkodu barkodno barkodnumarasi urunbarkodu ean gtin upc upceanisbn itemnumber',
  salePrice:
    'sellingprice retailprice salesprice defaultprice kdvdahilsatisfiyati satisfiyat kdvdahilfiyat price unitprice fiyat fiyati birimfiyat birimfiyati satis',
  costPrice: 'cost unitcost purchaseprice purchasecost buyingprice alisfiyat maliyet alis',
  category: 'categoryname productcategory kategoriadi kategorisi urungrubu department group grup reyon',
  unit: 'unitofmeasure uom birimi olcubirimi',
  vatRate: 'vat kdv taxrate tax1percent taxpercent tax',
  stock:
    'instock openingstock stockquantity quantity qty onhand location stokmiktari stokadedi mevcutstok miktar adet',
  criticalLevel:
    'lowstock reorderlevel minstock minimumstock kritikstok kritikstokseviyesi minimumstok minstok kritik',
  askPrice: 'askthepriceatthetill',
  byWeight: '',
  id: '',
};
/** Taken as barcodes only by a file that has no better column. */
const SHOP_CODE_TITLES = 'sku code productcode itemcode stockcode stokkodu urunkodu kod plu';

const MEANINGS = new Map<string, { use: ImportField; rank: number }>();
for (const use of IMPORT_FIELDS) {
  const own = Object.values(productColumnStrings).map((words) => squash(words[use]));
  const titles = [...own, ...OTHER_TITLES[use].split(' ').filter(Boolean)];
  // Every barcode column is read, so they all rank alike.
  titles.forEach((title, rank) => MEANINGS.set(title, { use, rank: use === 'barcode' ? 0 : rank }));
}
SHOP_CODE_TITLES.split(' ').forEach((title, rank) => MEANINGS.set(title, { use: 'barcode', rank: rank + 1 }));

/** `Price (TL)`, Loyverse's `In stock [Shop]` and opensourcepos's `location_Shop`. */
const QUALIFIED = /^(.+?)\s*[([](.*)[)\]]$|^(location)_(.+)$/i;
const WITHOUT_VAT = /haric|excl|exvat/;
const LONGEST_TITLE = 200;

function meaningOf(cell: Cell, storeName: string): { use: ImportField; rank: number } | undefined {
  const text = String(cell).slice(0, LONGEST_TITLE);
  const [stem = '', qualifier = ''] = (QUALIFIED.exec(text)?.slice(1).filter(Boolean) ?? [text]).map(squash);
  const numbered = MEANINGS.get(stem.replace(/\d+$/, ''));
  const meaning = MEANINGS.get(stem) ?? (numbered?.use === 'barcode' ? numbered : undefined);
  if (meaning?.use === 'salePrice' && WITHOUT_VAT.test(qualifier)) return undefined;
  return meaning && qualifier && qualifier === squash(storeName) ? { ...meaning, rank: -1 } : meaning;
}

/** Gives each field to the column whose title fits best, preferring one that names the store. */
export function matchColumns(titles: Cell[], storeName = ''): ColumnUse[] {
  const meanings = titles.map((title) => meaningOf(title, storeName));
  return meanings.map((meaning, index) => {
    if (!meaning) return '';
    const { use, rank } = meaning;
    const beaten = meanings.some(
      (other, at) =>
        other?.use === use && (other.rank < rank || (other.rank === rank && at < index && use !== 'barcode')),
    );
    return beaten ? '' : use;
  });
}

/** Something to find the product by, and something to say about it. */
export function isUsable(uses: ColumnUse[]): boolean {
  const fields = new Set(uses.filter(Boolean));
  return fields.size >= 2 && (fields.has('name') || fields.has('barcode') || fields.has('id'));
}

/** The index of the row with the most known titles, or -1. Anything above it is a heading. */
export function findHeader(rows: SheetRow[]): number {
  const scores = rows.slice(0, HEADER_ROWS).map(({ cells }) => {
    const uses = matchColumns(cells);
    return isUsable(uses) ? uses.filter(Boolean).length : 0;
  });
  const best = Math.max(0, ...scores);
  return best > 0 ? scores.indexOf(best) : -1;
}
