import { once } from 'node:events';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { scratchDatabase } from '@/tests/support/database';
import { bundledProgram, overHttp } from '@/tests/support/program';
import { setUpShop } from '@/tests/support/shop';

describe.skipIf(!process.env.TEST_DATABASE_URL)('two servers on one PostgreSQL database', () => {
  const program = bundledProgram();

  /** Both start at once, on an empty database. */
  async function chain() {
    const { location, drop } = await scratchDatabase();
    onTestFinished(drop);
    const env = { DATABASE_URL: location.url };
    const servers = await Promise.all([program.serve(env), program.serve(env)]);
    const shop = await setUpShop(overHttp(servers[0]));
    const admins = [shop.admin, overHttp(servers[1]).as(shop.admin.user)];
    return {
      ...shop,
      env,
      servers,
      admins,
      /** Sends the bodies all at once, to each server in turn. */
      race: (path, bodies) =>
        Promise.all(bodies.map((body, index) => admins[index % 2].send('POST', path, body))),
      level: async (product) =>
        (await shop.admin.get(`/stock?storeId=${shop.storeId}&productId=${product.id}`))[0].quantity,
      async query(text) {
        const client = new pg.Client(location.url);
        await client.connect();
        return client.query(text).finally(() => client.end());
      },
    };
  }

  async function tillOn(server, shop) {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/api/live`).on('error', () => {});
    await once(socket, 'open');
    socket.send(JSON.stringify({ token: await shop.admin.token(), storeId: shop.storeId }));
    await once(socket, 'message');
    const till = { nudges: 0 };
    socket.on('message', () => till.nudges++);
    return till;
  }

  const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
  const accepted = (replies) => replies.filter((reply) => reply.status === 200);
  const PATIENTLY = { timeout: 20_000 };

  test('one register opens, and a sale sent to both is stored once', async () => {
    const shop = await chain();
    const openings = await shop.race(
      '/registers/open',
      times(10, () => ({ storeId: shop.storeId, openingFloat: '0.00' })),
    );
    expect(openings.map((reply) => reply.status).sort()).toEqual([200, ...times(9, () => 409)]);

    const milk = await shop.addProduct({ stock: '10' });
    const sale = shop.saleBody(accepted(openings)[0].data, [[milk, '3']]);
    const replies = await shop.race(
      '/sales',
      times(20, () => sale),
    );
    expect(accepted(replies).map((reply) => reply.data.id)).toEqual(times(20, () => replies[0].data.id));
    expect(await shop.level(milk)).toBe('7');
  });

  test('a credit limit holds', async () => {
    const shop = await chain();
    const [session, milk] = [await shop.openRegister(), await shop.addProduct()];
    const customer = await shop.admin.post('/customers', { name: 'Test Customer', creditLimit: '110.00' });
    const onCredit = { customerId: customer.id, payments: [{ method: 'credit', amount: '25.00' }] };
    const replies = await shop.race(
      '/sales',
      times(20, () => shop.saleBody(session, [[milk]], onCredit)),
    );
    expect(replies.flatMap((reply) => reply.error?.message ?? [])).toEqual(
      times(16, () => 'Credit limit exceeded'),
    );
    expect((await shop.admins[1].get(`/customers/${customer.id}`)).balance).toBe('100.00');
  });

  test('baskets in opposite orders neither deadlock nor lose a stock update', async () => {
    const shop = await chain();
    const session = await shop.openRegister();
    const basket = await Promise.all(
      times(5, async (index) => [await shop.addProduct({ name: `Item ${index}`, stock: '500' })]),
    );
    const sales = times(200, (index) => shop.saleBody(session, index % 2 ? basket : basket.toReversed()));
    expect(accepted(await shop.race('/sales', sales))).toHaveLength(200);
    for (const [product] of basket) expect(await shop.level(product)).toBe('300');
    expect((await program.run(['check'], shop.env)).code).toBe(0);
  });

  test('a sale on either server nudges the tills of the other, also after the database drops every connection', async () => {
    const shop = await chain();
    const [session, milk] = [await shop.openRegister(), await shop.addProduct()];
    const tills = await Promise.all(shop.servers.map((server) => tillOn(server, shop)));

    async function expectNudgesToCross() {
      for (const [seller, listener] of [
        [0, 1],
        [1, 0],
      ]) {
        // Several are awaited, so that a late nudge of an earlier write cannot pass for them.
        const wanted = tills[listener].nudges + 4;
        await expect
          .poll(async () => {
            const { status } = await shop.admins[seller].send(
              'POST',
              '/sales',
              shop.saleBody(session, [[milk]]),
            );
            return status === 200 && tills[listener].nudges >= wanted;
          }, PATIENTLY)
          .toBe(true);
      }
    }

    await expectNudgesToCross();
    await shop.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
    );
    await expectNudgesToCross();
  });

  test('a database from a newer version is refused', async () => {
    const shop = await chain();
    await shop.query("insert into kysely_migration values ('999-future', '')");
    expect(await program.run([], shop.env)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('A newer version'),
    });
  });
});
