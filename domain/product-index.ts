import type { TillProduct } from './catalogue';
import { fold, matchesWords, productSearchText, searchWords } from './search';

export interface IndexEntry {
  text: string;
  /** A bit for each of a to z that the text has. */
  letters: number;
  product: TillProduct;
}

const ONE_LETTER = /^[a-z]$/;

function lettersOf(text: string): number {
  let letters = 0;
  for (let at = 0; at < text.length; at++) {
    const letter = text.charCodeAt(at) - 97;
    if (letter >= 0 && letter < 26) letters |= 1 << letter;
  }
  return letters;
}

export function entryOf(product: TillProduct): IndexEntry {
  const text = productSearchText(product);
  return { text, letters: lettersOf(text), product };
}

export function byText(a: IndexEntry, b: IndexEntry): number {
  return a.text < b.text ? -1 : a.text > b.text ? 1 : 0;
}

/** A fixed set of products in name order, searched as someone types. A product's place is its position in it. */
export class ProductIndex {
  readonly products: readonly TillProduct[];
  private readonly letters: Int32Array;
  /** The answers to the last query and to its beginnings: another letter narrows one, and Backspace returns to one. */
  private readonly trail: { query: string; places: Int32Array }[];

  constructor(readonly entries: readonly IndexEntry[]) {
    this.products = entries.map(({ product }) => product);
    this.letters = new Int32Array(entries.length).map((_, place) => entries[place]!.letters);
    this.trail = [{ query: '', places: this.letters.map((_, place) => place) }];
  }

  /** Where the products that match by name or code are, in rising order. */
  placesOf(typed: string): Int32Array {
    const { entries, letters, trail } = this;
    const words = searchWords(typed);
    const query = words.join(' ');
    while (!query.startsWith(trail.at(-1)!.query)) trail.pop();
    const wider = trail.at(-1)!;
    if (wider.query === query) return wider.places;

    // The letters rule out most products, and answer a first key, without reading any text.
    const needed = lettersOf(query);
    const longWords = words.filter((word) => !ONE_LETTER.test(word));
    const found = new Int32Array(wider.places.length);
    let count = 0;
    for (let at = 0; at < found.length; at++) {
      const place = wider.places[at]!;
      if ((letters[place]! & needed) !== needed) continue;
      if (longWords.length === 0 || matchesWords(entries[place]!.text, longWords)) found[count++] = place;
    }
    const places = found.slice(0, count);
    trail.push({ query, places });
    return places;
  }

  /** The first products whose names start with the query. */
  startingWith(typed: string, limit: number): TillProduct[] {
    const { entries } = this;
    const start = fold(typed.trim());
    let first = 0;
    for (let end = entries.length; first < end;) {
      const middle = (first + end) >> 1;
      if (entries[middle]!.text < start) first = middle + 1;
      else end = middle;
    }
    return entries
      .slice(first, first + limit)
      .filter(({ text }) => text.startsWith(start))
      .map(({ product }) => product);
  }
}
