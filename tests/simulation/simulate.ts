import assert from 'node:assert/strict';
import { grantRefreshToken, revokeEverySignIn } from '@/api/auth/refresh-tokens';
import { HOUR, MINUTE } from '@/domain/day';
import { setUpShop, startServer } from '@/tests/support/shop';
import { itemsOf } from '@/tests/support/till-writes';
import { settle, virtualTime } from '@/tests/support/virtual-time';
import { simulatedDevice } from './device';
import { simulatedNetwork } from './network';
import { seededRandom } from './random';
import { judge } from './verdict';

const TILLS = 3;
const STEPS = 120;
const OPENING_STOCK = 50_000;
const KINDS = ['cash', 'cash', 'card', 'credit', 'credit', 'collection', 'income', 'expense'];

async function setScene(seed) {
  const random = seededRandom(seed);
  const time = virtualTime(Date.parse('2026-03-09T18:00:00Z'));
  const server = await startServer();
  server.followClock(() => time.now);
  const shop = await setUpShop(server);
  const network = simulatedNetwork(shop.app, random);
  const [products, users, devices] = [[], [], []];
  // Each till has a product that only it sells, so its level there can be checked at any moment.
  for (let index = 0; index <= TILLS; index++) {
    products.push(
      await shop.addProduct({ salePrice: `${index + 3}.00`, stock: String(OPENING_STOCK / 1000) }),
    );
  }
  for (const role of ['cashier', 'cashier', 'manager']) {
    const email = `${role}${users.length}@example.com`;
    users.push(await shop.admin.post('/staff', { displayName: role, email, role, storeIds: [shop.storeId] }));
  }
  const customer = await shop.admin.post('/customers', { name: 'Test Customer', creditLimit: '30.00' });

  async function signIn({ till }, user) {
    const { refreshToken } = await shop.database.write((tx) => grantRefreshToken(tx, user.id));
    const accessToken = await shop.tokens.issue(user.id);
    void till.signIn({ accessToken, refreshToken, user }).then(() => till.chooseStore(shop.storeId));
    await settle();
  }
  for (let index = 0; index < TILLS; index++) {
    const device = Object.assign(simulatedDevice({ network, time, random }), { own: products[index + 1] });
    devices.push(device);
    await device.restart();
    await signIn(device, users[index]);
  }
  await network.flush();
  return {
    random,
    time,
    shop,
    network,
    products,
    users,
    devices,
    customer,
    signIn,
    writes: [],
    openingStock: OPENING_STOCK,
  };
}

/** What a cashier does next at a till, with its effects on stock, the customer's debt and the drawer. */
function nextWrite({ random, products, customer }, { till, own }, kinds) {
  const items = itemsOf(till);
  if (!till.replica.openRegister()) return { item: items.register(100 * random.below(200)), waits: true };
  const amount = 100 * (1 + random.below(20));
  const kind = random.pick(kinds);
  if (kind === 'collection')
    return { item: items.collection(customer.id, amount), waits: true, owed: -amount, cash: amount };
  if (kind === 'income' || kind === 'expense') {
    return { item: items.cashEntry(kind, amount), waits: true, cash: kind === 'income' ? amount : -amount };
  }
  const lines = [products[0], own].map((product) => ({
    productId: product.id,
    quantity: 1000 * (1 + random.below(3)),
    unitPrice: 100 * parseInt(product.salePrice),
  }));
  const item = items.sale(lines, kind, customer.id);
  const sold = Object.fromEntries(lines.map((line) => [line.productId, line.quantity]));
  return {
    item,
    sold,
    waits: kind === 'credit',
    owed: kind === 'credit' ? item.amount : 0,
    cash: kind === 'cash' ? item.amount : 0,
  };
}

function actionsOf(scene) {
  const { random, time, shop, network, users, writes, signIn } = scene;
  const current = () => shop.admin.get(`/registers/current?storeId=${shop.storeId}`);

  async function work(device, kinds = KINDS) {
    const { till, life } = device;
    if (life.over) return device.restart();
    if (!till.account.getState().storeId) return signIn(device, random.pick(users));
    if (!till.replica.state.getState().ready) return;
    const { item, waits, ...effects } = nextWrite(scene, device, kinds);
    const write = { ref: item.ref, kind: item.kind, makerId: item.makerId, fate: 'unknown', ...effects };
    writes.push(write);
    // An app that has crashed shows the cashier nothing.
    (waits ? till.queue.addAndAwait(item) : till.queue.add(item)).then(
      () => life.over || (write.fate = 'confirmed'),
      () => life.over || (write.fate = 'rejected'),
    );
  }

  /** Enough sales in a row to be sent as a batch. */
  async function rush(device) {
    for (let count = 0; count < 6; count++) {
      await work(device, ['cash', 'cash', 'cash', 'card', 'credit']);
      await settle();
    }
  }

  const weighted = [
    [22, work],
    [2, rush],
    [
      40,
      async () => {
        for (let count = 0; count < 3; count++) await network.step(0.25);
      },
    ],
    [16, () => time.advance(random.pick([1, 20, 300, 1500, 5000]))],
    [2, () => time.advance(random.pick([20 * MINUTE, 3 * HOUR]))],
    [4, (device) => (device.offline = !device.offline)],
    [2, (device) => (device.diskFull = !device.diskFull && random.chance(0.5))],
    [2, (device) => device.restart()],
    [2, (device) => (device.writesUntilCrash = 1 + random.below(4))],
    [1, (device) => (device.skew = random.pick([-48, -1, 1, 48]) * HOUR)],
    [2, (device) => void device.till.signOut()],
    [1, () => shop.database.write((tx) => revokeEverySignIn(tx, random.pick(users).id))],
    [
      3,
      async () => {
        const open = await current();
        await (open
          ? shop.admin.post(`/registers/${open.id}/close`, { countedCash: '0.00' })
          : shop.openRegister('50.00'));
      },
    ],
  ];
  return weighted.flatMap(([weight, action]) => Array(weight).fill(action));
}

function assertNothingCountedTwice({ devices, writes }) {
  for (const { till, own } of devices) {
    if (!till.replica.state.getState().ready) continue;
    const rungUp = writes.reduce((sum, write) => sum + (write.sold?.[own.id] ?? 0), 0);
    assert.ok(till.replica.levelOf(own.id) >= OPENING_STOCK - rungUp, 'a till counted a sale twice');
  }
}

/** The faults end, and each user signs in at each till, so that nothing has a reason left to wait. */
async function recover({ devices, users, network, time, signIn }) {
  for (const device of devices) {
    Object.assign(device, { offline: false, diskFull: false, writesUntilCrash: Infinity });
    await network.flush();
    await device.restart();
    for (const user of users) {
      await signIn(device, user);
      await network.flush();
    }
  }
  for (let round = 0; round < 2; round++) {
    await time.advance(MINUTE);
    await network.flush();
  }
}

/** Runs one seed, and throws if a write was lost, doubled or miscounted. */
export async function simulate(seed) {
  const scene = await setScene(seed);
  try {
    const actions = actionsOf(scene);
    for (let step = 0; step < STEPS; step++) {
      await scene.random.pick(actions)(scene.random.pick(scene.devices));
      await settle();
      assertNothingCountedTwice(scene);
    }
    await recover(scene);
    return await judge(scene);
  } catch (cause) {
    throw new Error(`Seed ${seed} failed. Replay it with: npm run simulate -- --seed ${seed}`, { cause });
  } finally {
    await scene.shop.close();
  }
}
