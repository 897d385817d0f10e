import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findDifferences } from '@/api/check';
import { MINUTE } from '@/domain/day';
import { stockShop } from '@/tests/support/stock';

const event = fc.record({
  kind: fc.constantFrom('sale', 'sale', 'count', 'countSheet', 'delivery', 'damage', 'signedCount'),
  quantity: fc.integer({ min: 1, max: 12 }),
  minutesLate: fc.oneof(fc.constant(0), fc.nat(15)),
  copies: fc.integer({ min: 1, max: 3 }),
});

/** The shelf itself: events in the order that they happened, however they reached the server. */
function shelfAfter(events) {
  let shelf = 10;
  for (const { kind, quantity } of events) {
    if (kind === 'count' || kind === 'countSheet') shelf = quantity;
    else shelf += kind === 'delivery' ? quantity : -quantity;
  }
  return shelf;
}

test('after any mix of concurrent, repeated and late writes, the level is the shelf and its movements add up', async () => {
  const shop = await stockShop();
  const { storeId } = shop;

  function request(product, { kind, quantity, at }) {
    const line = { productId: product.id };
    const base = { clientRef: randomUUID(), storeId };
    const count = { ...line, counted: `${quantity}`, countedAt: at };
    const lines = [{ ...line, quantity: `${quantity}`, receivedAt: at }];
    return {
      sale: ['/sales', shop.saleBody(shop.session, [[product, `${quantity}`]], { createdAt: at })],
      count: ['/stock/adjust', { ...base, ...count, reason: 'count' }],
      countSheet: ['/stock/counts', { ...base, lines: [count] }],
      delivery: ['/stock/deliveries', { ...base, lines }],
      damage: ['/stock/adjust', { ...base, ...line, reason: 'damage', delta: `${-quantity}` }],
      signedCount: ['/stock/adjust', { ...base, ...line, reason: 'count', delta: `${-quantity}` }],
    }[kind];
  }

  async function run(generated) {
    const product = await shop.addProduct({ stock: '10' });
    const start = shop.clock();
    const events = generated.map((each, index) => ({
      ...each,
      at: new Date(start + (index + 1) * MINUTE),
      // The server dates these two itself, so they cannot be late.
      arrives: index + 1 + (['damage', 'signedCount'].includes(each.kind) ? 0 : each.minutesLate),
    }));
    // A signed count states a difference from the server's level, so it is sent only when nothing is on its way.
    const happened = events.filter(
      (each, index) =>
        each.kind !== 'signedCount' || events.slice(0, index).every(({ arrives }) => arrives < each.arrives),
    );
    for (const minute of [...new Set(happened.map(({ arrives }) => arrives))].sort((a, b) => a - b)) {
      shop.setTime(start + minute * MINUTE);
      const sends = happened.filter(({ arrives }) => arrives === minute);
      await Promise.all(
        sends.flatMap((each) => {
          const [path, body] = request(product, each);
          return Array.from({ length: each.copies }, () => shop.admin.post(path, body));
        }),
      );
    }

    const oldestFirst = (await shop.movements(product, 4)).reverse();
    let sum = 0;
    for (const { delta, levelAfter, counted } of oldestFirst) {
      sum += Number(delta);
      expect(Number(levelAfter)).toBe(sum);
      if (counted !== null) expect(Number(counted)).toBe(sum);
    }
    expect(oldestFirst.filter(({ origin }) => !origin)).toHaveLength(happened.length);
    expect(sum).toBe(shelfAfter(happened));
    expect(Number(await shop.level(product))).toBe(sum);
  }

  await fc.assert(fc.asyncProperty(fc.array(event, { maxLength: 20, size: 'max' }), run), {
    seed: 3,
    numRuns: 25,
  });
  expect((await findDifferences(shop.database)).levels).toEqual([]);
}, 120_000);
