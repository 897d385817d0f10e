// Writes this version's fixtures: npx tsx tests/releases/write.ts [--replace]
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { backUpAs } from '@/api/backups/back-up';
import { addProduct, discountCart } from '@/domain/cart';
import { authApi } from '@/domain/contract/auth';
import { MINUTE } from '@/domain/day';
import { PASSWORD, setUpShop, startServer } from '@/tests/support/shop';
import { itemsOf } from '@/tests/support/till-writes';
import { virtualTime } from '@/tests/support/virtual-time';
import { booksOf, DATE, startTill, TILL_STORES } from './scene';

const ref = () => ({ clientRef: randomUUID() });
const pay = (amounts) => ({
  payments: Object.entries(amounts).map(([method, amount]) => ({ method, amount })),
});

/** The server makes new ids each time that the queue is sent. */
const withoutIds = (value) =>
  JSON.parse(JSON.stringify(value, (key, part) => (key === 'id' ? undefined : part)));

/** A morning with one of each kind of record, up to the register's close. */
async function trade(shop, time) {
  const { admin, storeId } = shop;
  const milk = await shop.addProduct({
    barcodes: ['8690000000012'],
    stock: '20',
    costPrice: '18.00',
    vatRate: 1,
  });
  const cheese = await shop.addProduct({
    name: 'Kaşar',
    unit: 'kg',
    salePrice: '100.00',
    stock: '5',
    vatRate: 10,
  });
  const customer = await admin.post('/customers', { name: 'Test Customer', creditLimit: '100.00' });
  const session = await shop.openRegister('200.00');
  const sessionId = session.id;
  const sell = (lines, extra) => ((time.now += MINUTE), shop.sell(session, lines, extra));

  const split = await sell(
    [
      [milk, '2'],
      [cheese, '0.600'],
    ],
    { cartDiscount: '10.00', ...pay({ card: '60.00', cash: '50.00' }) },
  );
  await admin.post(`/sales/${split.id}/return`, {
    ...ref(),
    lines: [{ lineId: split.lines[0].id, quantity: '1' }],
  });
  await admin.post(`/sales/${(await sell([[milk]])).id}/void`, ref());
  await sell([[milk, '2']], { customerId: customer.id, ...pay({ credit: '50.00' }) });
  await admin.post(`/customers/${customer.id}/collections`, {
    ...ref(),
    sessionId,
    amount: '15.00',
    method: 'cash',
  });
  await admin.post('/cash-entries', {
    ...ref(),
    storeId,
    type: 'expense',
    category: 'Cleaning',
    amount: '12.50',
    method: 'cash',
  });
  await admin.post('/stock/adjust', { ...ref(), storeId, productId: milk.id, delta: '-1', reason: 'damage' });
  await admin.post(`/registers/${sessionId}/close`, { countedCash: '230.00' });
  return { milk, cheese, customer };
}

/** Leaves the till with a refused sale, one waiting item of each kind, a parked cart and a cart in hand. */
async function work({ till, link, openCarts }, shop, time, { milk, cheese, customer }) {
  const { user } = await shop.addStaff('cashier');
  link.up = true;
  await till.signIn(
    await till.client.call(authApi.login, { body: { email: user.email, password: PASSWORD } }),
  );
  await till.chooseStore(shop.storeId);
  const items = itemsOf(till);
  const milkLine = (pieces) => [{ productId: milk.id, quantity: pieces * 1000, unitPrice: 2500 }];
  const add = (item) => ((time.now += MINUTE), till.queue.add(item));

  const session = await shop.openRegister('200.00');
  await till.replica.pull();
  await add(items.sale(milkLine(4), 'credit', customer.id));
  await till.queue.drain();
  await till.attention.review();
  await shop.admin.post(`/registers/${session.id}/close`, { countedCash: '200.00' });
  await till.replica.pull();

  link.up = false;
  await add(items.register(15_000));
  await add(items.sale(milkLine(3)));
  await add(items.sale(milkLine(1), 'credit', customer.id));
  await add(items.collection(customer.id, 500));
  await add(items.cashEntry('income', 700));

  const { products } = till.replica.state.getState().catalogue;
  const carts = await openCarts();
  carts.edit((cart) => addProduct(cart, products.get(cheese.id), 350));
  carts.park(till.now());
  carts.edit((cart) =>
    discountCart(addProduct(cart, products.get(milk.id), 2000), { kind: 'percent', value: 1000 }),
  );
  // Lets the carts and the till's copy be saved.
  await time.advance(1000);
}

async function writeFixtures(folder, scratch) {
  const [file, backup] = ['shop.db', 'backup.db'].map((name) => path.join(scratch, name));
  const time = virtualTime(Date.parse(`${DATE}T08:00:00Z`));
  const server = await startServer({ location: { file } });
  server.followClock(() => time.now);
  const shop = await setUpShop(server);
  const device = await startTill(server, time);
  await work(device, shop, time, await trade(shop, time));

  await backUpAs(file, backup);
  const till = Object.fromEntries(
    TILL_STORES.map((name) => [name, Object.fromEntries(device.platform[name].entries)]),
  );
  const before = await booksOf(shop.admin, shop.storeId);
  device.link.up = true;
  await device.till.queue.drain();
  const expected = {
    now: time.now,
    admin: shop.admin.user,
    before,
    after: withoutIds(await booksOf(shop.admin, shop.storeId)),
  };
  device.till.stop();
  await server.close();

  mkdirSync(folder, { recursive: true });
  writeFileSync(path.join(folder, 'shop.db.gz'), gzipSync(readFileSync(backup), { level: 9 }));
  for (const [name, value] of Object.entries({ till, expected }))
    writeFileSync(path.join(folder, `${name}.json`), `${JSON.stringify(value, null, 2)}\n`);
}

async function main() {
  const folder = path.join('tests/releases', JSON.parse(readFileSync('package.json', 'utf8')).version);
  if (existsSync(folder) && !process.argv.includes('--replace'))
    throw new Error(`${folder} exists. If that version is not released yet, pass --replace.`);
  const scratch = mkdtempSync(path.join(tmpdir(), 'barcode-store-'));
  await writeFixtures(folder, scratch).finally(() => rmSync(scratch, { recursive: true, force: true }));
  console.log(`Wrote ${folder}.`);
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
