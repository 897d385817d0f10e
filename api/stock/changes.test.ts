import { expect, test } from 'vitest';
import { testShop } from '@/tests/support/api';
import { LISTED_VERSIONS } from './changes';

test.each([0, LISTED_VERSIONS - 150, LISTED_VERSIONS - 100, 3 * LISTED_VERSIONS])(
  'a till that missed %i other writes hears of just the levels that changed in its store',
  async (missed) => {
    const shop = await testShop();
    const [early, late, elsewhere] = await Promise.all(
      ['Early', 'Late', 'Elsewhere'].map((name) => shop.addProduct({ name, stock: '10' })),
    );
    const otherStore = await shop.addStore();
    const receive = ({ id }, storeId = shop.storeId) =>
      shop.admin.post('/stock/adjust', { productId: id, storeId, delta: '1', reason: 'receipt' });
    const changesAfter = (cursor) => shop.admin.get(`/sync/changes?storeId=${shop.storeId}&cursor=${cursor}`);
    const { cursor } = await changesAfter('');

    await receive(early);
    await receive(elsewhere, otherStore.id);
    await shop.database.write(({ db, version }) =>
      db
        .updateTable('serverState')
        .set({ version: version + missed })
        .execute(),
    );
    await Promise.all(Array.from({ length: 100 }, () => receive(late)));

    const changes = await changesAfter(cursor);
    expect(changes.reset).toBe(false);
    expect(Object.fromEntries(changes.levels)).toEqual({ [early.id]: 11_000, [late.id]: 110_000 });
    expect((await changesAfter(changes.cursor)).levels).toEqual([]);

    const listed = await shop.database.read((db) => db.selectFrom('levelChanges').selectAll().execute());
    if (missed > LISTED_VERSIONS) expect(listed).toHaveLength(100);
  },
);
