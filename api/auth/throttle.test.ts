import { expect, test } from 'vitest';
import { Refusal } from '@/domain/refusal';
import { createThrottle } from './throttle';

function start() {
  const throttle = createThrottle(() => 0);
  const attempt = (check) => (address, account) =>
    throttle({ address, account }, check).catch((error) => error.status ?? 500);
  return {
    right: attempt(async () => 200),
    wrong: attempt(() => Promise.reject(new Refusal('wrong_credentials', {}, { status: 401 }))),
    fault: attempt(() => Promise.reject(new Error('The database is away'))),
  };
}

const repeat = (length, attempt) => Promise.all(Array.from({ length }, (_, index) => attempt(index)));

test("one device's failures do not lock the account elsewhere", async () => {
  const { right, wrong } = start();
  await repeat(100, () => wrong('street', 'owner'));
  expect([await right('street', 'owner'), await right('shop', 'owner')]).toEqual([429, 200]);
});

test('an address that tries many accounts is stopped', async () => {
  const { right, wrong } = start();
  await repeat(40, (index) => wrong('street', `user ${index}`));
  expect([await right('street', 'owner'), await right('shop', 'owner')]).toEqual([429, 200]);
});

test('an account that is tried from many addresses is closed', async () => {
  const { right, wrong } = start();
  await repeat(40, (index) => wrong(`address ${index}`, 'owner'));
  expect([await right('shop', 'owner'), await right('shop', 'cashier')]).toEqual([429, 200]);
});

test("successes and the server's own faults do not count, and a success forgives typing slips", async () => {
  const { right, wrong, fault } = start();
  await repeat(50, () => fault('shop', 'owner'));
  await repeat(7, () => wrong('shop', 'owner'));
  expect(new Set(await repeat(50, () => right('shop', 'owner')))).toEqual(new Set([200]));
  expect(new Set(await repeat(7, () => wrong('shop', 'owner')))).toEqual(new Set([401]));
});
