import { text } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { reportsApi } from '@/domain/contract/reports';
import { testShop } from '@/tests/support/api';
import { streamList } from './long-list';

it("streams what the reply's schema would write, and no field that it does not name", async () => {
  const shop = await testShop({ now: '2026-03-09T09:00:00Z' });
  const session = await shop.openRegister();
  await shop.sell(session, [[await shop.addProduct({ name: '"Çay"\\', unit: 'kg', stock: '2' }), '0.250']]);
  await shop.admin.post(`/registers/${session.id}/close`, { countedCash: '1.00' });
  await shop.openRegister();

  for (const endpoint of Object.values(reportsApi)) {
    const report = endpoint.reply.parse(
      await shop.admin.send('GET', `${endpoint.path}?from=2026-03-09&to=2026-03-09`),
    );
    const data = Array.from({ length: 2000 }, (_, index) => ({
      ...report.data[index % report.rowCount],
      secret: index,
    }));
    const long = { ...report, data, secret: true };
    expect(await text(streamList(endpoint, long))).toBe(JSON.stringify(endpoint.reply.encode(long)));
  }
});
