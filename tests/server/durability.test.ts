import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { listBackups } from '@/api/backups/folder';
import { bundledProgram, overHttp, scratchFolder } from '@/tests/support/program';
import { setUpShop } from '@/tests/support/shop';

const program = bundledProgram();
const TILLS = 8;

async function sellingShop() {
  const env = { DATA_DIR: scratchFolder() };
  const server = await program.serve(env);
  const shop = await setUpShop(overHttp(server));
  const session = await shop.openRegister('200.00');
  const basket = [];
  for (const name of ['Milk', 'Bread', 'Tea']) basket.push([await shop.addProduct({ name, stock: '1000' })]);
  return {
    ...shop,
    env,
    server,
    file: path.join(env.DATA_DIR, 'barcode-store.db'),
    backupDir: path.join(env.DATA_DIR, 'backups'),
    sellBasket: (extra = {}) => shop.sell(session, basket, extra),
    newSale: () => shop.saleBody(session, basket),
    restart: async () => void Object.assign(server, await program.serve(env)),
  };
}

/** The sales in a database file, once it has shown that each is whole. */
function wholeSalesIn(file) {
  const db = new Sqlite(file, { readonly: true });
  const column = (query) => db.prepare(query).pluck().all();
  const sales = column('select clientRef from sales');
  expect(column('pragma integrity_check')).toEqual(['ok']);
  expect(column('select count(*) from saleLines group by saleId')).toEqual(sales.map(() => 3));
  expect(column('select amount from payments')).toEqual(sales.map(() => 7500));
  expect(column("select count(*) from stockMovements where reason = 'sale'")).toEqual([3 * sales.length]);
  expect(column('select quantity from stockLevels')).toEqual(Array(3).fill((1000 - sales.length) * 1000));
  db.close();
  return sales.sort();
}

test('twenty kill -9s under load lose no acknowledged sale and leave no half-written one', async () => {
  const shop = await sellingShop();
  const acknowledged = [];
  const unanswered = [];

  for (let round = 0; round < 20; round++) {
    const killAt = acknowledged.length + 20 + round * 3;
    async function till() {
      for (;;) {
        const sale = shop.newSale();
        const reply = await shop.admin.send('POST', '/sales', sale).catch(() => undefined);
        if (!reply) return void unanswered.push(sale);
        expect(reply.status).toBe(200);
        // The delay varies where in the server's work the signal lands.
        if (acknowledged.push(sale.clientRef) === killAt) setTimeout(shop.server.stop, round % 7, 'SIGKILL');
      }
    }
    await Promise.all(Array.from({ length: TILLS }, till));
    await shop.server.ended;
    await shop.restart();
    const stored = new Set(wholeSalesIn(shop.file));
    expect(acknowledged.filter((clientRef) => !stored.has(clientRef))).toEqual([]);
  }

  for (const sale of unanswered) await shop.admin.post('/sales', sale);
  expect(wholeSalesIn(shop.file)).toEqual(
    [...acknowledged, ...unanswered.map((sale) => sale.clientRef)].sort(),
  );
}, 300_000);

test('a backup taken in a rush of sales is whole', async () => {
  const shop = await sellingShop();
  const before = await shop.sellBasket();
  let backingUp = true;
  const backup = program.run(['backup'], shop.env).finally(() => (backingUp = false));
  while (backingUp) await Promise.all([shop.sellBasket(), shop.sellBasket()]);

  expect(await backup).toMatchObject({ code: 0, stderr: '' });
  expect(wholeSalesIn(listBackups(shop.backupDir)[0].file)).toContain(before.clientRef);
  expect(readdirSync(shop.backupDir)).toHaveLength(1);
});

test('a server that starts without a recent backup makes one', async () => {
  const shop = await sellingShop();
  const sale = await shop.sellBasket();
  await shop.server.stop();
  await shop.restart();
  await expect.poll(() => listBackups(shop.backupDir), { timeout: 30_000 }).toHaveLength(1);
  expect(wholeSalesIn(listBackups(shop.backupDir)[0].file)).toEqual([sale.clientRef]);
});

test('a restored backup gives the same Daily summary, resets tills, and sets later data aside', async () => {
  const shop = await sellingShop();
  const first = await shop.sellBasket();
  await shop.sellBasket({ payments: [{ method: 'card', amount: '75.00' }] });
  const date = new Date(first.createdAt).toLocaleDateString('sv', { timeZone: 'Europe/Istanbul' });
  const summary = async () => ({
    ...(await shop.admin.get(`/reports/daily?storeId=${shop.storeId}&date=${date}`)),
    computedAt: undefined,
  });
  const changes = (cursor) => shop.admin.get(`/sync/changes?storeId=${shop.storeId}&cursor=${cursor}`);
  const [saved, { cursor }] = [await summary(), await changes('')];
  expect(saved.salesCount).toBeGreaterThan(0);

  const backup = path.join(scratchFolder(), 'evening.db');
  expect((await program.run(['backup', backup], shop.env)).code).toBe(0);
  expect((await program.run(['backup', backup], shop.env)).stderr).toContain('already exists');
  await shop.sellBasket();
  expect((await changes(cursor)).reset).toBe(false);
  await shop.server.stop('SIGKILL');

  const { stdout } = await program.run(['restore', backup], shop.env);
  await shop.restart();
  expect(await summary()).toEqual(saved);
  expect((await changes(cursor)).reset).toBe(true);

  const setAside = path.join(/replaced is in (.+)/.exec(stdout)[1], 'barcode-store.db');
  await shop.server.stop('SIGKILL');
  await expect
    .poll(async () => (await program.run(['restore', setAside], shop.env)).code, { timeout: 30_000 })
    .toBe(0);
  expect(wholeSalesIn(shop.file)).toHaveLength(3);
});

test('a damaged, foreign or newer backup is refused, and changes nothing', async () => {
  const shop = await sellingShop();
  await shop.sellBasket();
  await shop.server.stop();
  const backup = path.join(scratchFolder(), 'backup.db');
  await program.run(['backup', backup], shop.env);
  const whole = readFileSync(backup);
  const [data, names] = [readFileSync(shop.file), readdirSync(shop.env.DATA_DIR)];

  new Sqlite(backup).exec("insert into kysely_migration values ('999-future', '')").close();
  const source = new Sqlite(backup, { readonly: true });
  const salesPage = source.prepare("select rootpage from sqlite_master where name = 'sales'").pluck().get();
  source.close();
  for (const [content, cause] of [
    [readFileSync(backup), /a newer version/],
    [whole.subarray(0, whole.length / 2), /malformed/],
    [Buffer.from(whole).fill(0xff, (salesPage - 1) * 4096, salesPage * 4096), /damaged|malformed/],
    ['', /not a Barcode Store backup/],
    ['name;price\n'.repeat(100), /not a database/],
  ]) {
    writeFileSync(backup, content);
    expect(await program.run(['restore', backup], shop.env)).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(cause),
    });
  }
  expect(readFileSync(shop.file).equals(data)).toBe(true);
  expect(readdirSync(shop.env.DATA_DIR)).toEqual(names);
});
