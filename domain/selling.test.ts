import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { barcodeKey, DEFAULT_SCALE_PREFIXES, internalCode, isGtin } from './barcodes';
import { addProduct, changeLine, discountCart, EMPTY_CART, followCatalogue, removeLine } from './cart';
import { Catalogue } from './catalogue';
import { saleOf } from './checkout';
import { apportion, sum, sumOf } from './fixed-point';
import { amountFor } from './money';
import { settlePayments } from './payments';
import { chooseQuickKeys } from './quick-keys';
import { vatByRate } from './receipt';
import { chooseMethod, suggestedNotes } from './tender';
import { priceSale } from './totals';
import { prefillMoney, prefillQuantity, readMoney, readQuantity } from './typed-number';

const holds = (property) => fc.assert(property, { seed: 7, numRuns: 300 });
const cash = (amount) => ({ method: 'cash', amount });
const card = (amount) => ({ method: 'card', amount });
const row = (name, barcodes = [], price = 100, unit = 'piece') => [
  name,
  name,
  barcodes,
  unit,
  price,
  10,
  0,
  null,
  0,
  0,
];
const weighed = (id, salePrice) => ({ id, name: id, unit: 'kg', salePrice, vatRate: 10, askPrice: false });

function catalogueOf(...rows) {
  const catalogue = new Catalogue();
  catalogue.apply(rows);
  return catalogue;
}

describe('money', () => {
  test('rounds half up, once per line', () => {
    const line = { quantity: 575, unitPrice: 380 };
    expect(amountFor(575, 380)).toBe(219);
    expect(priceSale([line, line]).total).toBe(438);
    expect(readQuantity('0.300', 'kg') - readQuantity('0.100', 'kg') - readQuantity('0.200', 'kg')).toBe(0);
  });

  test('shares add up to the whole, each within one unit of its exact part', () => {
    holds(
      fc.property(
        fc.nat(1e6),
        fc.array(fc.integer({ min: 1, max: 1e6 }), { minLength: 1 }),
        (total, weights) => {
          const shares = apportion(total, weights);
          expect(sum(shares)).toBe(total);
          shares.forEach((share, at) =>
            expect(Math.abs(share - (total * weights[at]) / sum(weights))).toBeLessThan(1),
          );
        },
      ),
    );
  });

  test('only cash may exceed what is due, and a free sale needs no payment', () => {
    expect(settlePayments(6000, [cash(10_000)])).toEqual({ payments: [cash(6000)], change: 4000 });
    expect(() => settlePayments(6000, [card(10_000)])).toThrow('Only cash');
    expect(() => settlePayments(6000, [card(7000), cash(1000)])).toThrow('Only cash');
    expect(() => settlePayments(6000, [cash(5999)])).toThrow('0.01 short');
    expect(settlePayments(0, [])).toEqual({ payments: [], change: 0 });
  });

  test('typed numbers take either decimal mark, and refuse what is ambiguous', () => {
    expect(['58,99', '58.99', '1.250,50', '1,250.50'].map(readMoney)).toEqual([5899, 5899, 125_050, 125_050]);
    expect(() => readMoney('1.250')).toThrow('thousands');
    expect(() => readQuantity('1.250', 'piece')).toThrow('thousands');
    expect(readQuantity('1,250', 'kg')).toBe(1250);
    holds(
      fc.property(fc.nat(1e9), fc.constantFrom('en', 'tr'), (value, language) => {
        expect(readMoney(prefillMoney(value, language))).toBe(value);
        expect(readQuantity(prefillQuantity(value, language), 'kg')).toBe(value);
      }),
    );
  });

  test('VAT is within the net totals, by rate', () => {
    const lines = [20, 10, 20, 0].map((vatRate) => ({ vatRate, netTotal: 6600 }));
    expect(vatByRate(lines)).toEqual([
      { rate: 10, vat: 600 },
      { rate: 20, vat: 2200 },
    ]);
  });

  test('a method replaces a whole payment, or takes what is left', () => {
    expect(chooseMethod(10_000, [cash(10_000)], 'card')).toEqual([card(10_000)]);
    expect(chooseMethod(10_000, [card(6000)], 'cash')).toEqual([card(6000), cash(4000)]);
    expect(suggestedNotes(8493)).toEqual([9000, 10_000, 20_000]);
  });
});

describe('a cart', () => {
  const half = addProduct(EMPTY_CART, weighed('a', 4000), 500);
  const off = (kind, value) => changeLine(half, 'a', { quantity: 500, discount: { kind, value } });

  test('takes a discount up to the line total', () => {
    expect(off('amount', 200).total).toBe(1800);
    expect(off('percent', 1000).total).toBe(1800);
    expect(() => off('amount', 2001)).toThrow('more than the line total');
    expect(() => off('percent', 10_001)).toThrow('more than the line total');
  });

  test('forgets its discount once empty, and follows a new price', () => {
    expect(removeLine(discountCart(half, { kind: 'amount', value: 5 }), 'a')).toBe(EMPTY_CART);
    expect(followCatalogue(half, new Map([['a', weighed('a', 5000)]])).total).toBe(2500);
  });

  test("always has the server's totals", () => {
    const step = fc.tuple(fc.nat(3), fc.nat(4), fc.integer({ min: 1, max: 10_000 }));
    holds(
      fc.property(fc.array(step, { maxLength: 30 }), (steps) => {
        let cart = EMPTY_CART;
        for (const [kind, item, value] of steps) {
          const id = `p${item}`;
          if (kind === 0) cart = addProduct(cart, weighed(id, 380 + item), value);
          if (kind === 1)
            cart = changeLine(cart, id, { quantity: value, discount: { kind: 'percent', value } });
          if (kind === 2) cart = discountCart(cart, { kind: 'amount', value: Math.min(value, cart.total) });
          if (kind === 3) cart = removeLine(cart, id);
          const { lines, ...totals } = priceSale(saleOf(cart, 'ref', {}).lines, cart.cartDiscount);
          expect(cart).toMatchObject(totals);
          expect(sumOf(lines, (line) => line.netTotal)).toBe(cart.total);
        }
      }),
    );
  });
});

describe('the catalogue', () => {
  const catalogue = catalogueOf(
    row('PEPSI', ['050000463916']),
    row('İÇİM SÜT', ['8690000000012']),
    row('ISPANAK', ['00051'], 70_000, 'kg'),
    row('Sütlaç', ['0123']),
  );
  const find = (code) => catalogue.lookUp(code, DEFAULT_SCALE_PREFIXES);
  const names = (products) => products.map(({ name }) => name);

  test.each([
    ['0050000463916', 'PEPSI'],
    ['00050000463916', 'PEPSI'],
    ['0123', 'Sütlaç'],
    ['123', undefined],
    ['01086900000000121727123110AB1', 'İÇİM SÜT'],
    [']d201086900000000121727123110AB1', 'İÇİM SÜT'],
    ['https://example.com/01/08690000000012/10/AB1', 'İÇİM SÜT'],
    ['https://example.com/8690000000012', undefined],
  ])('%s finds %s', (code, name) => expect(find(code)?.product.name).toBe(name));

  test('scale labels add up', () => {
    const ring = (cart, code) => addProduct(cart, find(code).product, find(code).weight);
    const first = ring(EMPTY_CART, '2800051003504');
    expect(first.lines).toMatchObject([{ quantity: 350, lineTotal: 24_500 }]);
    expect(ring(first, '2700051012509').lines).toMatchObject([{ quantity: 1600, lineTotal: 112_000 }]);
  });

  test('internal codes are valid, and one code across their padded forms', () => {
    expect(internalCode(1)).toBe('2900000000018');
    holds(
      fc.property(
        fc.nat().map(internalCode),
        (code) => isGtin(code) && barcodeKey(`0${code}`) === barcodeKey(code),
      ),
    );
  });

  test('search folds case and accents, and suggests names that start with the query first', () => {
    const found = ['icim', 'ıspanak', 'pepsi', 'sut icim'].flatMap((query) => names(catalogue.search(query)));
    expect(found).toEqual(['İÇİM SÜT', 'ISPANAK', 'PEPSI', 'İÇİM SÜT']);
    expect(names(catalogue.suggest('süt', 5))).toEqual(['Sütlaç', 'İÇİM SÜT']);
  });

  test('edits made while the search is being prepared are found', () => {
    const large = catalogueOf(...Array.from({ length: 3000 }, (_, index) => row(`item ${index}`)));
    expect(large.prepareSearch()).toBe(true);
    large.apply([row('item 0', ['renamed']), row('added')], ['item 1']);
    expect(large.search('')).toHaveLength(3000);
    expect(names([...large.search('renamed'), ...large.search('added')])).toEqual(['item 0', 'added']);
  });

  test('quick keys take goods without a barcode, then best sellers', () => {
    const { products } = catalogueOf(
      ...Array.from({ length: 30 }, (_, at) => row(`p${at}`, [`${at}`])),
      row('bread'),
    );
    const keys = names(chooseQuickKeys(products, ['gone', 'p29']));
    expect(keys).toHaveLength(12);
    expect(keys).toEqual(expect.arrayContaining(['bread', 'p29']));
  });
});
