import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Catalogue } from './catalogue';
import { matchesWords, productSearchText, searchWords } from './search';
import { stockStatus } from './stock';
import { StockListing } from './stock-listing';

const letter = fc.constantFrom(...'abzİıÇ 1-');
const row = fc
  .tuple(fc.nat(30), fc.string({ unit: letter, minLength: 1, maxLength: 6 }), fc.integer({ min: -2, max: 9 }))
  .map(([id, name, level]) => [`${id}`, name, [`7${id}`], 'piece', 100, 0, 3, null, 0, level]);

/** Reads every product, as the index must never need to. */
function plainSearch(catalogue, query) {
  return [...catalogue.products.values()]
    .filter((product) => matchesWords(productSearchText(product), searchWords(query)))
    .sort((a, b) => (productSearchText(a) < productSearchText(b) ? -1 : 1));
}

test('a search finds the same whatever was typed, rubbed out or edited before it', () => {
  const step = fc.oneof(
    letter,
    letter,
    fc.constant('Backspace'),
    fc.array(row, { maxLength: 3 }),
    fc.nat(30),
  );
  fc.assert(
    fc.property(fc.array(row, { size: 'medium' }), fc.array(step, { size: 'medium' }), (rows, steps) => {
      const catalogue = new Catalogue();
      catalogue.apply(rows);
      let query = '';
      for (const taken of steps) {
        if (Array.isArray(taken)) catalogue.apply(taken);
        else if (typeof taken === 'number') catalogue.apply([], [`${taken}`]);
        else query = taken === 'Backspace' || query.length > 3 ? query.slice(0, -1) : query + taken;
        expect(catalogue.search(query)).toEqual(plainSearch(catalogue, query));
      }
    }),
    { seed: 7 },
  );
});

test("Stock's tabs follow the search, the order and the levels", () => {
  const order = fc.record({ by: fc.constantFrom('name', 'level'), descending: fc.boolean() });
  const steps = fc.array(fc.tuple(fc.string({ unit: letter, maxLength: 2 }), fc.option(fc.nat(30))));
  fc.assert(
    fc.property(fc.array(row, { size: 'medium' }), order, steps, (rows, { by, descending }, taken) => {
      const catalogue = new Catalogue();
      catalogue.apply(rows);
      const { index, levels } = catalogue;
      const listing = new StockListing(index.products, { by, descending });
      let levelOf = (id) => levels.get(id);
      for (const [query, soldId] of taken) {
        if (levels.has(`${soldId}`)) {
          levels.set(`${soldId}`, levelOf(`${soldId}`) - 4);
          levelOf = (id) => levels.get(id);
        }
        const all = plainSearch(catalogue, query);
        if (by === 'level') all.sort((a, b) => (levelOf(a.id) - levelOf(b.id)) * (descending ? -1 : 1));
        else if (descending) all.reverse();
        const only = (status) => all.filter(({ id }) => stockStatus(levelOf(id), 3) === status);
        expect(listing.tabsOf(index.placesOf(query), levelOf)).toEqual({
          all,
          critical: only('critical'),
          out: only('out'),
        });
      }
    }),
    { seed: 7 },
  );
});
