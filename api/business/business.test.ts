import { expect, test } from 'vitest';
import { testShop } from '@/tests/support/api';

test('changed settings reach the tills, and the rest stay', async () => {
  const shop = await testShop();
  const feed = `/sync/changes?storeId=${shop.storeId}`;
  const { cursor, settings } = await shop.admin.get(feed);
  await shop.admin.put('/business', {
    currency: 'eur',
    scalePrefixes: ['22', '21', '22'],
    receiptFooter: 'Thank you',
  });
  expect((await shop.admin.get(`${feed}&cursor=${cursor}`)).settings.business).toEqual({
    ...settings.business,
    currency: 'EUR',
    scalePrefixes: ['21', '22'],
    receiptFooter: 'Thank you',
  });
});

test.each([
  [{ scalePrefixes: ['29'] }, 'scale_prefix_invalid'],
  [{ scalePrefixes: ['86'] }, 'scale_prefix_invalid'],
  [{ timeZone: 'Istanbul' }, 'time_zone_invalid'],
  [{ currency: 'TL' }, 'currency_invalid'],
])('%o is refused', async (change, code) => {
  const shop = await testShop();
  expect(await shop.admin.send('PUT', '/business', change)).toMatchObject({ status: 422, error: { code } });
});
