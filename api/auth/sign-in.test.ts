import { describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '@/domain/day';
import { testShop } from '@/tests/support/api';
import { PASSWORD } from '@/tests/support/shop';

const NOW = { now: '2026-03-10T09:00:00Z' };
const ADMIN = 'admin@example.com';

const login = (shop, email = ADMIN, password = PASSWORD) =>
  shop.anonymous.send('POST', '/auth/login', { email, password });
const refresh = (shop, { refreshToken }) => shop.anonymous.send('POST', '/auth/refresh', { refreshToken });
const statusWith = async (shop, token) => (await shop.withToken(token).send('GET', '/stores')).status;

describe('signing in', () => {
  test('ignores the case of the address and spaces around it', async () => {
    const shop = await testShop();
    const { data } = await login(shop, ' Admin@Example.COM ');
    expect(data.user).toEqual(shop.admin.user);
    expect(await statusWith(shop, data.accessToken)).toBe(200);
  });

  test('refuses a wrong password, an unknown address and an unused invitation alike', async () => {
    const shop = await testShop();
    await shop.admin.post('/staff', {
      displayName: 'New',
      email: 'new@example.com',
      role: 'cashier',
      storeIds: [],
    });
    const refusal = { status: 401, error: { code: 'wrong_credentials', message: 'Wrong email or password' } };
    expect(await login(shop, ADMIN, 'wrong')).toEqual(refusal);
    expect(await login(shop, 'nobody@example.com')).toEqual(refusal);
    expect(await login(shop, 'new@example.com')).toEqual(refusal);
  });

  test('an access token lasts 15 minutes, and only on its own server', async () => {
    const [shop, other] = [await testShop(NOW), await testShop(NOW)];
    const { accessToken, refreshToken } = (await login(shop)).data;
    expect(await statusWith(other, accessToken)).toBe(401);
    expect(await statusWith(shop, refreshToken)).toBe(401);
    shop.advance(15 * MINUTE - 1000);
    expect(await statusWith(shop, accessToken)).toBe(200);
    shop.advance(1000);
    expect(await statusWith(shop, accessToken)).toBe(401);
  });

  test('stores no password, token or invitation code as it is', async () => {
    const shop = await testShop();
    const { refreshToken } = (await login(shop)).data;
    const { inviteCode } = await shop.admin.post(`/staff/${shop.admin.user.id}/invite`);
    let stored = '';
    for (const table of ['staff', 'refreshTokens', 'invitations', 'auditLog'] as const) {
      stored += JSON.stringify(await shop.database.read((db) => db.selectFrom(table).selectAll().execute()));
    }
    expect(stored).toContain('$argon2id$');
    for (const secret of [PASSWORD, refreshToken, inviteCode]) expect(stored).not.toContain(secret);
  });
});

describe('refresh tokens', () => {
  test('rotate, survive a lost reply, and end once a successor is used', async () => {
    const shop = await testShop();
    const first = (await login(shop)).data;
    const lost = (await refresh(shop, first)).data;
    const second = (await refresh(shop, first)).data;
    expect(new Set([first, lost, second].map((tokens) => tokens.refreshToken)).size).toBe(3);
    const third = (await refresh(shop, second)).data;
    expect((await refresh(shop, first)).status).toBe(401);
    expect(await statusWith(shop, third.accessToken)).toBe(200);
    expect((await refresh(shop, third)).status).toBe(200);
  });

  test('lapse after 60 days without use', async () => {
    const shop = await testShop(NOW);
    const [idle, used] = [(await login(shop)).data, (await login(shop)).data];
    shop.advance(59 * DAY);
    const renewed = (await refresh(shop, used)).data;
    shop.advance(DAY);
    expect((await refresh(shop, idle)).status).toBe(401);
    expect((await refresh(shop, renewed)).status).toBe(200);
  });

  test("signing out ends that device's tokens and no other's", async () => {
    const shop = await testShop();
    const [here, elsewhere] = [(await login(shop)).data, (await login(shop)).data];
    const latest = (await refresh(shop, here)).data;
    await shop.anonymous.post('/auth/logout', { refreshToken: latest.refreshToken });
    expect((await refresh(shop, here)).status).toBe(401);
    expect((await refresh(shop, latest)).status).toBe(401);
    expect((await refresh(shop, elsewhere)).status).toBe(200);
  });
});

describe('changing a password', () => {
  const newPassword = 'another long password';

  test('keeps this sign-in and ends the others', async () => {
    const shop = await testShop();
    const elsewhere = (await login(shop)).data;
    const here = await shop.admin.put('/auth/password', { currentPassword: PASSWORD, newPassword });
    expect((await refresh(shop, here)).status).toBe(200);
    expect((await refresh(shop, elsewhere)).status).toBe(401);
    expect((await login(shop)).status).toBe(401);
    expect((await login(shop, ADMIN, newPassword)).status).toBe(200);
  });

  test('needs the current one, which cannot be guessed at length', async () => {
    const shop = await testShop();
    const guess = () => shop.admin.send('PUT', '/auth/password', { currentPassword: 'wrong', newPassword });
    expect(await guess()).toMatchObject({
      status: 422,
      error: { fields: { currentPassword: 'This is not your current password' } },
    });
    for (let tries = 1; tries < 8; tries++) await guess();
    expect((await guess()).status).toBe(429);
  });
});

describe('throttling', () => {
  test('a burst gets eight tries, while the tills and colleagues go on', async () => {
    const shop = await testShop(NOW);
    const cashier = await shop.addStaff('cashier');
    const till = (await login(shop)).data;
    const burst = await Promise.all(Array.from({ length: 12 }, () => login(shop, ADMIN, 'wrong')));
    expect(burst.filter(({ status }) => status === 401)).toHaveLength(8);
    shop.advance(5 * MINUTE);
    expect(await login(shop)).toMatchObject({
      status: 429,
      error: { message: 'Too many failed attempts. Try again in 10 min' },
    });
    expect((await refresh(shop, till)).status).toBe(200);
    expect((await login(shop, cashier.user.email)).status).toBe(200);
    shop.advance(10 * MINUTE);
    expect((await login(shop)).status).toBe(200);
  });

  test('covers invitation codes', async () => {
    const shop = await testShop();
    const guess = () =>
      shop.anonymous.send('POST', '/auth/accept-invite', { inviteCode: 'wrong', password: PASSWORD });
    for (let tries = 0; tries < 8; tries++) expect((await guess()).status).toBe(422);
    expect((await guess()).status).toBe(429);
  });
});
