import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished } from 'vitest';
import { restore } from '@/api/backups/restore';
import { findDifferences } from '@/api/check';
import { paidInsteadBy } from '@/services/queue/contents';
import { scratchFolder } from '@/tests/support/program';
import { PASSWORD, startServer } from '@/tests/support/shop';
import { virtualTime } from '@/tests/support/virtual-time';
import { booksOf, startTill } from './scene';

const ROOT = 'tests/releases';
const RELEASES = readdirSync(ROOT).filter((name) => /^\d/.test(name));

it('has fixtures for this version', () => {
  expect(RELEASES).toContain(JSON.parse(readFileSync('package.json', 'utf8')).version);
});

describe.each(RELEASES)('what version %s wrote', (release) => {
  const read = (name) => readFileSync(path.join(ROOT, release, name));
  const expected = JSON.parse(read('expected.json').toString());
  const [storeId] = expected.admin.storeIds;

  async function openShop({ asBackup = false } = {}) {
    const folder = scratchFolder();
    const [file, backup] = ['shop.db', 'backup.db'].map((name) => path.join(folder, name));
    writeFileSync(asBackup ? backup : file, gunzipSync(read('shop.db.gz')));
    if (asBackup) await restore(file, backup);
    const server = await startServer({ location: { file } });
    onTestFinished(server.close);
    server.setTime(expected.now);
    const login = { email: expected.admin.email, password: PASSWORD };
    const credentials = await server.anonymous.post('/auth/login', login);
    return { server, credentials, books: () => booksOf(server.as(credentials.user), storeId) };
  }

  it.each([
    ['opens as a database', false],
    ['restores as a backup', true],
  ])('%s, with the same summary, levels and balances', async (_, asBackup) => {
    const { server, books } = await openShop({ asBackup });
    expect(await books()).toMatchObject(expected.before);
    expect(await findDifferences(server.database)).toEqual({ levels: [], balances: [] });
  });

  it("opens on a till: still signed in, with its carts, and each of its queue's items is stored once", async () => {
    const { server, credentials, books } = await openShop();
    const saved = JSON.parse(read('till.json').toString());
    let device;
    // The second time, the till knows nothing of what it has sent already.
    for (let start = 0; start < 2; start++) {
      device?.till.stop();
      device = await startTill(server, virtualTime(expected.now), saved);
      const { waiting, needsAttention } = device.till.queue.state.getState();
      expect(waiting.map((item) => item.kind)).toEqual([
        'register',
        'sale',
        'sale',
        'collection',
        'cashEntry',
      ]);
      expect(needsAttention).toMatchObject([{ amount: 10_000, refusal: { code: 'credit_limit_exceeded' } }]);
      device.link.up = true;
      await device.till.queue.drain();
      expect(device.till.queue.state.getState().waiting).toEqual([]);
      expect(await books()).toMatchObject(expected.after);
    }

    const { till, openCarts } = device;
    expect((await openCarts()).state.getState()).toMatchObject({
      cart: { total: 4500, lines: [{ name: 'Milk', quantity: 2000 }] },
      parked: [{ cart: { total: 3500, lines: [{ name: 'Kaşar', quantity: 350 }] } }],
    });
    const [refused] = till.queue.state.getState().needsAttention;
    await till.signIn(credentials);
    await till.attention.resend(refused, paidInsteadBy(refused, 'cash'));
    till.stop();
    expect((await books()).sales).toContainEqual([refused.ref, '100.00', 'completed']);
  });
});
