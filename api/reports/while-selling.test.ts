import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { testShop } from '@/tests/support/api';

it('never shows half a sale, though two threads read the products while the till sells', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'reports-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const shop = await testShop({
    now: '2026-03-09T09:00:00Z',
    location: { file: path.join(folder, 'shop.db') },
  });
  const first = await shop.addProduct({ name: 'First' });
  const file = Buffer.from(
    ['Name,Price', ...Array.from({ length: 1200 }, (_, index) => `Item ${index},1`)].join('\n'),
  );
  await shop.admin.send('POST', `/products/import?storeId=${shop.storeId}`, file, {
    'content-type': 'application/octet-stream',
  });
  const last = await shop.addProduct({ name: 'Last' });
  const session = await shop.openRegister();
  const sell = () => shop.sell(session, [[first], [last]]);
  await sell();

  let reporting = true;
  const selling = (async () => {
    while (reporting) await sell();
  })();
  const seen = [];
  for (let count = 0; count < 15; count++) {
    const rows = await shop.admin.get('/reports/top-products?from=2026-03-09&to=2026-03-09');
    seen.push(rows.map((row) => row.quantity));
  }
  reporting = false;
  await selling;
  expect(seen).toEqual(seen.map(([quantity]) => [quantity, quantity]));
  expect(new Set(seen.flat()).size).toBeGreaterThan(1);
});
