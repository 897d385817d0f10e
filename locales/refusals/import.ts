import { strings } from '@/locales/strings';

export const importRefusals = strings({
  en: {
    file_missing: 'Send the file itself as the body, as application/octet-stream',
    file_empty: 'The file has no rows to import',
    file_unreadable:
      'This is not a CSV or xlsx file that can be read. In Excel, save it as "CSV UTF-8" or as a workbook (.xlsx) with no password',
    file_too_large: 'A file can be at most 25 MB. Split it into smaller files',
    file_too_many_rows: 'A file can have at most 200,000 rows. Split it into smaller files',
    file_unpacks_too_large:
      'The file unpacks to more than the limit of 128 MB or 5,000,000 cells. Split it into smaller files',
    file_row_broken:
      'Row {{row}} has a quotation mark that is not closed, or is far too long. Correct it and try again',
    columns_missing:
      'The columns were not recognised. Put titles such as Name, Barcode and Price above them, or choose them by hand',
    row_too_wide:
      'The row has more cells than the header. Put quotation marks around any text or number that holds the separator',
    row_is_total: '"{{name}}" looks like a total, not a product',
    row_repeats: 'Row {{row}} already has this product',
    row_repeats_barcode: 'Barcode {{code}} is already on row {{row}}',
    row_repeats_name:
      'Row {{row}} has the same name. Give one of them a barcode if they are different products',
    row_name_ambiguous: 'Several products are named {{name}}. Add its barcode to the row',
    row_archived: '{{name}} is archived. Restore it to update it',
    too_many_barcodes: 'A product can have at most 50 barcodes',
    row_needs_name: 'A new product needs a name',
    row_needs_price: 'A new product needs a sale price',
    cell_code_damaged:
      'Excel has damaged this code ({{text}}). Format the column as text and enter the code again',
    cell_garbled: 'The letters of "{{text}}" are garbled. In Excel, save the file as "CSV UTF-8"',
    cell_error: 'The cell shows the error {{text}}',
    cell_unit: '"{{text}}" is not a known unit. Use piece, kg or litre',
    cell_yes_no: '"{{text}}" is neither yes nor no',
    cell_id: '"{{text}}" is not an id from an export. Leave it empty for a new product',
  },
  tr: {
    file_missing: 'Dosyanın kendisini istek gövdesinde application/octet-stream olarak gönderin',
    file_empty: 'Dosyada içe aktarılacak satır yok',
    file_unreadable:
      'Bu, okunabilen bir CSV veya xlsx dosyası değil. Excel\'de "CSV UTF-8" ya da parolasız çalışma kitabı (.xlsx) olarak kaydedin',
    file_too_large: 'Dosya en fazla 25 MB olabilir. Daha küçük dosyalara bölün',
    file_too_many_rows: 'Dosyada en fazla 200.000 satır olabilir. Daha küçük dosyalara bölün',
    file_unpacks_too_large:
      'Dosya açıldığında 128 MB veya 5.000.000 hücre sınırını aşıyor. Daha küçük dosyalara bölün',
    file_row_broken:
      '{{row}}. satırda kapanmamış bir tırnak işareti var ya da satır çok uzun. Düzeltip yeniden deneyin',
    columns_missing:
      'Sütunlar tanınmadı. Üstlerine Ürün adı, Barkod ve Fiyat gibi başlıklar yazın ya da sütunları elle seçin',
    row_too_wide: 'Satırda başlıktan daha çok hücre var. Ayırıcı içeren metin ve sayıları tırnak içine alın',
    row_is_total: '"{{name}}" ürün değil, bir toplam satırına benziyor',
    row_repeats: 'Bu ürün {{row}}. satırda zaten var',
    row_repeats_barcode: '{{code}} barkodu {{row}}. satırda zaten var',
    row_repeats_name: '{{row}}. satırda aynı ad var. Farklı ürünlerse birine barkod verin',
    row_name_ambiguous: '{{name}} adında birden çok ürün var. Satıra barkodunu ekleyin',
    row_archived: '{{name}} arşivde. Güncellemek için geri yükleyin',
    too_many_barcodes: 'Bir ürünün en fazla 50 barkodu olabilir',
    row_needs_name: 'Yeni bir ürünün adı olmalı',
    row_needs_price: 'Yeni bir ürünün satış fiyatı olmalı',
    cell_code_damaged:
      'Excel bu kodu bozmuş ({{text}}). Sütunu metin olarak biçimlendirip kodu yeniden girin',
    cell_garbled: '"{{text}}" içindeki harfler bozulmuş. Dosyayı Excel\'de "CSV UTF-8" olarak kaydedin',
    cell_error: 'Hücrede {{text}} hatası var',
    cell_unit: '"{{text}}" bilinen bir birim değil. Adet, kg veya litre yazın',
    cell_yes_no: '"{{text}}" yerine evet ya da hayır yazın',
    cell_id: '"{{text}}" dışa aktarılmış bir kimlik değil. Yeni ürün için boş bırakın',
  },
});
