import assert from 'node:assert/strict';
import { loadSession } from '@/api/registers/sessions';

const total = (items, pick) => items.reduce((sum, item) => sum + pick(item), 0);
const minor = (text) => Math.round(Number(text) * 100);

/**
 * Compares the server and the tills with what the cashiers did. Each of `writes` has its effects as the
 * simulation meant them, and a `fate`: confirmed, rejected, or unknown when the app crashed before answering.
 */
export async function judge({ shop, devices, products, customer, writes, openingStock }) {
  const rows = (table) => shop.database.read((db) => db.selectFrom(table).selectAll().execute());
  const refs = new Map((await rows('clientRefs')).map((row) => [row.clientRef, row.recordId]));
  const [sales, payments, entries] = [await rows('sales'), await rows('payments'), await rows('cashEntries')];
  const records = new Map([...sales, ...payments, ...entries].map((row) => [row.id, row]));
  const reported = (await rows('refusedItems'))
    .filter((row) => row.settledAt === null)
    .map((row) => row.clientRef);
  const setAside = devices.flatMap(({ till }) =>
    till.queue.state.getState().needsAttention.map((item) => item.ref),
  );

  for (const { till } of devices)
    assert.deepEqual(till.queue.state.getState().waiting, [], 'a queue did not drain');
  assert.deepEqual(
    reported.sort(),
    setAside.sort(),
    'the server and the tills differ on what needs attention',
  );
  for (const { ref, fate } of writes) {
    const places = Number(refs.has(ref)) + Number(setAside.includes(ref));
    if (fate === 'confirmed') assert.equal(places, 1, `confirmed write ${ref} is in ${places} places`);
    if (fate === 'rejected') assert.equal(places, 0, `rejected write ${ref} was kept`);
  }

  const stored = writes
    .filter(({ ref, kind }) => kind !== 'register' && refs.has(ref))
    .map((write) => ({ ...write, record: records.get(refs.get(write.ref)) }));
  const collections = payments.filter((payment) => payment.kind === 'collection');
  assert.equal(sales.length + collections.length + entries.length, stored.length, 'a write was stored twice');
  for (const { record, makerId } of stored) assert.equal(record.cashierId ?? record.userId, makerId);

  const levels = await rows('stockLevels');
  for (const { id } of products) {
    const level = openingStock - total(stored, (write) => write.sold?.[id] ?? 0);
    assert.equal(levels.find((row) => row.productId === id).quantity, level, "the server's level");
    for (const { till } of devices) assert.equal(till.replica.levelOf(id), level, "a till's level");
  }

  const balance = total(stored, (write) => write.owed ?? 0);
  assert.equal(
    minor((await shop.admin.get(`/customers/${customer.id}`)).balance),
    balance,
    "the server's balance",
  );
  for (const { till } of devices)
    assert.equal(till.replica.balanceOf(customer.id), balance, "a till's balance");

  const sessions = await rows('registerSessions');
  for (const { record } of stored) {
    const at = record.createdAt ?? record.at;
    // Ids rise with arrival, and an offline opening may reach the server after the record did.
    const covering = sessions.filter(
      (session) => session.id < record.id && session.openedAt < at && at < (session.closedAt ?? Infinity),
    );
    if (record.late && covering.length > 0)
      assert.equal(record.sessionId, covering[0].id, "a late record's drawer");
  }
  for (const { id, openingFloat } of sessions) {
    const cash = total(stored, (write) => (write.record.sessionId === id ? (write.cash ?? 0) : 0));
    const { expectedCash } = await shop.database.read((db) => loadSession(db, id));
    assert.equal(expectedCash, openingFloat + cash, "a drawer's expected cash");
  }
  return {
    stored: stored.length,
    late: stored.filter(({ record }) => record.late).length,
    refused: setAside.length,
  };
}
