import { describe, expect, it } from 'vitest';
import { DAY, HOUR } from '@/domain/day';
import { errorReply } from '@/tests/support/inject-fetch';
import { standInTill, until } from '@/tests/support/stand-in-till';
import { itemsOf } from '@/tests/support/till-writes';

const waitingIn = (till) => till.queue.state.getState().waiting;

describe('the queue', () => {
  it.each([408, 429, 500, 'offline', 'loginPage', 'loginJson', 'proxyNotFound', 'lostReply'])(
    'keeps a sale through %s, and its timer alone then stores it once',
    async (fault) => {
      const { backend, till, time, items, milkLine, milk, storedSales } = await standInTill();
      backend.fault = fault;
      await till.queue.add(items.sale(milkLine(3)));
      await till.queue.drain();
      expect(till.queue.state.getState()).toMatchObject({
        stalled: 'server',
        needsAttention: [],
        waiting: [{}],
      });
      expect(till.replica.levelOf(milk.id)).toBe(7000);
      expect(till.account.getState().user).toBeDefined();

      backend.fault = undefined;
      await time.advance(15_000);
      await until(() => expect(waitingIn(till)).toEqual([]));
      expect(await storedSales()).toMatchObject([{ total: '75.00' }]);
      expect(till.replica.levelOf(milk.id)).toBe(7000);
    },
  );

  it('backs off, doubling up to 15 seconds', async () => {
    const { backend, till, time, platform, items, milkLine } = await standInTill();
    const attempts = [];
    const start = time.now;
    // Only sales fail: a till that goes offline and hears from the server again retries at once.
    platform.fetch = async (url, init) => {
      if (!url.endsWith('/sales')) return backend.fetch(url, init);
      attempts.push((time.now - start) / 1000);
      return errorReply(500, 'server_fault');
    };
    await till.queue.add(items.sale(milkLine()));
    await time.advance(0);
    for (let second = 0; second < 45; second++) await time.advance(1000);
    expect(attempts).toEqual([0, 1, 3, 7, 15, 30, 45]);
    expect(await backend.admin.get('/sales')).toEqual([]);
  });

  it('sends in order, across a restart', async () => {
    const { backend, till, items, milkLine, restart, storedSales } = await standInTill();
    backend.fault = 'offline';
    for (const pieces of [1, 2, 3]) await till.queue.add(items.sale(milkLine(pieces)));
    backend.fault = undefined;
    await (await restart()).queue.drain();
    expect((await storedSales()).map((sale) => sale.total)).toEqual(['75.00', '50.00', '25.00']);
  });

  it('leaves 25 of a balance of 40 after a collection of 15 that is sent twice', async () => {
    const { backend, till, items, customer } = await standInTill();
    await backend.admin.post(`/customers/${customer.id}/adjustments`, {
      clientRef: till.newId(),
      amount: '40.00',
      note: 'Book',
    });
    await till.replica.pull();
    const collection = items.collection(customer.id, 1500);
    backend.fault = 'lostReply';
    await Promise.all([till.queue.addAndAwait(collection), till.queue.addAndAwait(collection)]);
    expect(till.replica.balanceOf(customer.id)).toBe(2500);
    backend.fault = undefined;
    await till.queue.drain();
    expect((await backend.admin.get(`/customers/${customer.id}`)).balance).toBe('25.00');
    expect(till.replica.balanceOf(customer.id)).toBe(2500);
  });

  it('hands a refusal of a credit sale back to the cashier, and keeps nothing', async () => {
    const { till, items, milkLine, customer, unsettled } = await standInTill();
    await expect(till.queue.addAndAwait(items.sale(milkLine(3), 'credit', customer.id))).rejects.toThrow(
      'Credit limit exceeded',
    );
    await till.queue.drain();
    expect(till.queue.state.getState()).toEqual({ waiting: [], needsAttention: [], stalled: false });
    expect(await unsettled()).toEqual([]);
  });

  it('lets a credit sale stand, queued, after a time-out', async () => {
    const { backend, till, time, items, milkLine, customer } = await standInTill();
    backend.fault = 'timeout';
    const outcome = till.queue.addAndAwait(items.sale(milkLine(), 'credit', customer.id));
    await time.advance(0);
    await time.advance(4000);
    expect(await outcome).toEqual({ status: 'queued' });
    await time.advance(15_000);
    expect(till.queue.state.getState()).toMatchObject({ stalled: 'server', waiting: [{}] });
    expect(till.replica.balanceOf(customer.id)).toBe(2500);
  });

  it('says why a full disk cannot save a sale, and still sends what it holds', async () => {
    const { backend, till, platform, items, milkLine, storedSales } = await standInTill();
    backend.fault = 'offline';
    await till.queue.add(items.sale([{ ...milkLine()[0], unitPrice: 1 }]));
    await till.queue.add(items.sale(milkLine()));
    platform.keyValue.setItem = platform.vault.setItem = () => Promise.reject(new Error('quota exceeded'));
    await expect(till.queue.add(items.sale(milkLine(2)))).rejects.toThrow(
      /could not save it \(quota exceeded\)/,
    );
    backend.fault = undefined;
    await till.queue.drain();
    expect(await storedSales()).toMatchObject([{ total: '25.00' }]);
    expect(till.queue.state.getState()).toMatchObject({ waiting: [], needsAttention: [{ amount: 1 }] });
  });

  it('starts past an entry that it cannot read, and leaves that entry alone', async () => {
    const { platform, restart } = await standInTill();
    await platform.keyValue.setItem('queue.torn', '[1,"sale",17');
    expect(waitingIn(await restart())).toEqual([]);
    expect(await platform.keyValue.getItem('queue.torn')).toBe('[1,"sale",17');
  });

  it("dates a sale by the server's clock when the device's is a day fast, and sends it on the next day", async () => {
    const { backend, till, time, device, items, milkLine, storedSales } = await standInTill();
    device.skew = DAY;
    await till.replica.pull();
    backend.fault = 'offline';
    time.now = Date.parse('2026-03-09T20:50:00Z');
    await till.queue.add(items.sale(milkLine()));
    time.now += 12 * HOUR;
    backend.fault = undefined;
    await till.queue.drain();
    expect(await storedSales()).toMatchObject([{ createdAt: '2026-03-09T20:50:00.000Z' }]);
  });

  it("runs on from the last time it knew when a power cut resets the device's clock", async () => {
    const { backend, till, time, device, milkLine, restart, storedSales } = await standInTill();
    await time.advance(3 * HOUR);
    await till.replica.pull();
    await time.advance(1000);
    backend.fault = 'offline';
    device.skew = -time.now;
    const restarted = await restart();
    restarted.now();
    time.now += HOUR;
    await restarted.queue.add(itemsOf(restarted).sale(milkLine()));
    backend.fault = undefined;
    await restarted.queue.drain();
    expect(await storedSales()).toMatchObject([{ createdAt: '2026-03-09T12:00:00.000Z' }]);
  });

  it('does not keep a credit sale waiting for a server that is known to be away', async () => {
    const { backend, till, items, milkLine, customer } = await standInTill();
    backend.fault = 'offline';
    await till.replica.pull();
    backend.fault = 'timeout';
    const outcome = await till.queue.addAndAwait(items.sale(milkLine(), 'credit', customer.id));
    expect(outcome).toEqual({ status: 'queued' });
  });

  it('sends a backlog in few requests, in order, past a lost reply and a refused sale', async () => {
    const { backend, till, platform, items, milkLine, milk } = await standInTill();
    const backlog = Array.from({ length: 120 }, (_, index) =>
      items.sale([{ ...milkLine()[0], unitPrice: index === 70 ? 1 : 2500 }]),
    );
    for (const item of backlog) await till.queue.add(item);
    let requests = 0;
    platform.fetch = (url, init) => ((requests += Number(url.includes('/sales'))), backend.fetch(url, init));
    backend.fault = 'lostReply';
    await till.queue.drain();
    backend.fault = undefined;
    await till.queue.drain();

    const [refused] = backlog.splice(70, 1);
    const stored = await backend.database.read((db) =>
      db.selectFrom('sales').select('clientRef').orderBy('id').execute(),
    );
    expect(stored.map((sale) => sale.clientRef)).toEqual(backlog.map((item) => item.ref));
    expect(till.queue.state.getState()).toMatchObject({
      waiting: [],
      needsAttention: [{ ref: refused.ref }],
    });
    expect(requests).toBeLessThan(30);
    await till.replica.pull();
    expect(till.replica.levelOf(milk.id)).toBe(-109_000);
  });

  it('opens the register offline, and joins one that another till opened meanwhile', async () => {
    const { backend, till, items, milkLine, storedSales } = await standInTill({ open: false });
    const replies = [];
    till.listen((event) => replies.push(event.reply));
    backend.fault = 'offline';
    expect(await till.queue.addAndAwait(items.register(10_000))).toEqual({ status: 'queued' });
    await till.queue.add(items.sale(milkLine()));
    const other = await backend.openRegister('200.00');

    backend.fault = undefined;
    await till.queue.drain();
    await till.replica.pull();
    expect(replies[0]).toMatchObject({ id: other.id, joined: true });
    expect(await storedSales()).toMatchObject([{ sessionId: other.id, late: false }]);
    expect(till.replica.openRegister().id).toBe(other.id);
  });
});
