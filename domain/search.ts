const ASCII = /^[ -~]*$/;

/** Folds case and accents, with I, İ, ı and i as one letter. It needs no locale support from the engine. */
export function fold(text: string): string {
  if (ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ı/g, 'i')
    .toLowerCase();
}

export function searchWords(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean);
}

/** Names that differ only in case, accents or spacing are one category. */
export const categoryKey = (name: string): string => searchWords(name).join(' ');

/** Words match in any order. `folded` has been through `fold`. */
export function matchesWords(folded: string, words: readonly string[]): boolean {
  for (const word of words) if (!folded.includes(word)) return false;
  return true;
}

/** What a product is found by. It starts with the name, so it also sorts by name. */
export function productSearchText(product: { name: string; barcodes: readonly string[] }): string {
  return fold(`${product.name}\t${product.barcodes.join(' ')}`);
}
