import { expect, test } from 'vitest';
import { testServer } from '@/tests/support/api';
import { PASSWORD } from '@/tests/support/shop';
import { pendingSetupCode } from './setup';

const BUSINESS = {
  businessName: 'Corner Shop',
  storeName: 'Main',
  displayName: 'Owner',
  email: 'owner@example.com',
  password: PASSWORD,
  timeZone: 'Europe/Istanbul',
};

const setUp = (server, fields = {}, from = {}) =>
  server.app.inject({ method: 'POST', url: '/api/auth/setup', payload: { ...BUSINESS, ...fields }, ...from });

test("the server's own machine sets up once, even when asked twice at a time", async () => {
  const server = await testServer();
  expect(await server.anonymous.get('/auth/status')).toEqual({ needsSetup: true, needsSetupCode: false });
  const replies = await Promise.all([setUp(server), setUp(server, { email: 'second@example.com' })]);
  expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, 409]);

  const admin = server.withToken(replies.find((reply) => reply.statusCode === 200).json().data.accessToken);
  expect(await admin.get('/staff')).toMatchObject([{ role: 'admin' }]);
  expect(await admin.get('/stores')).toMatchObject([{ name: 'Main', active: true }]);
  expect(await admin.get('/business')).toMatchObject({ currency: 'TRY', scalePrefixes: ['27', '28'] });
  expect(await server.anonymous.get('/auth/status')).toEqual({ needsSetup: false, needsSetupCode: false });
});

// These requests are handed to the app in memory, so no address here is ever contacted.
const ANOTHER_DEVICE = { remoteAddress: '192.0.2.7' };

test.each([
  ['another device', ANOTHER_DEVICE],
  ['a proxy on this machine', { headers: { 'x-forwarded-for': '192.0.2.7' } }],
  ['another name for this machine', { headers: { host: 'shop.example.com' } }],
  ["another site's page", { headers: { origin: 'https://example.com' } }],
])('%s needs the one-time code', async (_, from) => {
  const server = await testServer();
  const code = await server.database.read(pendingSetupCode);
  expect((await server.app.inject({ url: '/api/auth/status', ...from })).json().data.needsSetupCode).toBe(
    true,
  );
  expect((await setUp(server, {}, from)).statusCode).toBe(403);
  expect((await setUp(server, { setupCode: 'wrong' }, from)).json().error.fields).toHaveProperty('setupCode');
  expect((await setUp(server, { setupCode: ` ${code.toLowerCase()} ` }, from)).statusCode).toBe(200);
  expect((await setUp(server, { setupCode: code }, from)).statusCode).toBe(409);
});

test('wrong codes are throttled, without holding up the owner', async () => {
  const server = await testServer();
  for (let tries = 0; tries < 8; tries++) await setUp(server, { setupCode: 'wrong' }, ANOTHER_DEVICE);
  const setupCode = await server.database.read(pendingSetupCode);
  expect((await setUp(server, { setupCode }, ANOTHER_DEVICE)).statusCode).toBe(429);
  expect((await setUp(server)).statusCode).toBe(200);
});

test('bad input names its fields and creates nothing', async () => {
  const server = await testServer();
  const reply = await setUp(server, { password: 'short', timeZone: 'Mars/Base', businessName: ' ' });
  expect(Object.keys(reply.json().error.fields).sort()).toEqual(['businessName', 'password', 'timeZone']);
  expect((await server.anonymous.get('/auth/status')).needsSetup).toBe(true);
});
