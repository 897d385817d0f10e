import { strings } from './strings';

export const categoryStrings = strings({
  en: {
    add: 'Add category',
    newTitle: 'New category',
    renameTitle: 'Rename category',
    rename: 'Rename {{name}}',
    delete: 'Delete {{name}}',
    deleteTitle: 'Delete {{name}}?',
    deleteMessage: 'It holds no products.',
    deleted: '{{name}} deleted',
    emptyTitle: 'No categories yet',
    emptyHint: 'Categories group products, such as Dairy or Drinks.',
  },
  tr: {
    add: 'Kategori ekle',
    newTitle: 'Yeni kategori',
    renameTitle: 'Kategoriyi yeniden adlandır',
    rename: '{{name}} kategorisini yeniden adlandır',
    delete: '{{name}} kategorisini sil',
    deleteTitle: '{{name}} silinsin mi?',
    deleteMessage: 'İçinde ürün yok.',
    deleted: '{{name}} silindi',
    emptyTitle: 'Henüz kategori yok',
    emptyHint: 'Kategoriler ürünleri gruplar; örneğin Süt Ürünleri ya da İçecekler.',
  },
});
