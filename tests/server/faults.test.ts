import path from 'node:path';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { findDifferences } from '@/api/check';
import { testShop } from '@/tests/support/api';
import { scratchFolder } from '@/tests/support/program';

async function quietShop(options = {}) {
  const shop = await testShop(options);
  shop.app.log.level = 'silent';
  const [session, milk] = [await shop.openRegister(), await shop.addProduct({ stock: '10' })];
  return {
    ...shop,
    newSale: () => shop.saleBody(session, Array(20).fill([milk])),
    send: (sale) => shop.admin.send('POST', '/sales', sale),
    stored: async () =>
      (await shop.database.read((db) => db.selectFrom('sales').select('id').execute())).length,
  };
}

test('a full disk answers 500 and stores nothing, and the same sales go through once there is room', async () => {
  const shop = await quietShop({ location: { file: path.join(scratchFolder(), 'shop.db') } });
  const allowPages = (count) => sql.raw(`pragma max_page_count = ${count}`).execute(shop.database.engine.db);
  // SQLite then reports a full disk as soon as the file has to grow.
  await allowPages(1);
  const sales = Array.from({ length: 10 }, shop.newSale);
  const statuses = (await Promise.all(sales.map(shop.send))).map((reply) => reply.status);
  expect(statuses).toContain(500);
  expect(statuses.filter((status) => status !== 200 && status !== 500)).toEqual([]);
  expect(await shop.stored()).toBe(statuses.filter((status) => status === 200).length);

  await allowPages(1_000_000);
  for (const sale of sales) expect((await shop.send(sale)).status).toBe(200);
  expect(await shop.stored()).toBe(10);
  expect(await findDifferences(shop.database)).toEqual({ levels: [], balances: [] });
});

test('a fault in the middle of a sale answers 500 without its details, and undoes the rest', async () => {
  const shop = await quietShop();
  const rename = (from, to) => shop.database.engine.db.schema.alterTable(from).renameTo(to).execute();
  const sale = shop.newSale();
  await rename('payments', 'elsewhere');
  const reply = await shop.send(sale);
  expect(reply).toMatchObject({ status: 500, error: { code: 'server_fault' } });
  expect(JSON.stringify(reply)).not.toContain('payments');
  expect(await shop.stored()).toBe(0);

  await rename('elsewhere', 'payments');
  expect((await shop.send(sale)).status).toBe(200);
  expect(await shop.stored()).toBe(1);
});

test('a till that hangs up before a long reply has its sale stored, and no fault is logged', async () => {
  const log = { write: vi.fn() };
  const shop = await testShop({ log });
  const sale = shop.saleBody(await shop.openRegister(), Array(200).fill([await shop.addProduct()]));
  const url = await shop.app.listen({ port: 0, host: '127.0.0.1' });
  shop.app.server.prependListener('request', (request) => request.on('end', () => request.socket.destroy()));
  const headers = {
    authorization: `Bearer ${await shop.tokens.issue(shop.admin.user.id)}`,
    'content-type': 'application/json',
  };
  await expect(
    fetch(`${url}/api/sales`, { method: 'POST', headers, body: JSON.stringify(sale) }),
  ).rejects.toThrow();

  await shop.admin.post('/sales', sale);
  expect(await shop.admin.get('/sales')).toHaveLength(1);
  expect(log.write).not.toHaveBeenCalled();
});
