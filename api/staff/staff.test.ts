import { describe, expect, test } from 'vitest';
import { DAY } from '@/domain/day';
import { testShop } from '@/tests/support/api';
import { PASSWORD } from '@/tests/support/shop';

const invite = (shop, fields = {}) =>
  shop.admin.post('/staff', {
    displayName: 'New',
    email: 'new@example.com',
    role: 'cashier',
    storeIds: [],
    ...fields,
  });
const accept = (shop, { inviteCode }, password = PASSWORD) =>
  shop.anonymous.send('POST', '/auth/accept-invite', { inviteCode, password });
const login = (shop, { email }, password = PASSWORD) =>
  shop.anonymous.send('POST', '/auth/login', { email, password });
const listed = async (shop, { id }) => (await shop.admin.get('/staff')).find((member) => member.id === id);

describe('an invitation', () => {
  test('is pending until it is used, and works once', async () => {
    const shop = await testShop();
    const invited = await invite(shop);
    expect(invited).toMatchObject({ mail: 'off', inviteUrl: null });
    expect(await listed(shop, invited)).toMatchObject({ invitationPending: true, hasPassword: false });
    const replies = await Promise.all([accept(shop, invited), accept(shop, invited)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
    expect(await listed(shop, invited)).toMatchObject({ invitationPending: false, hasPassword: true });
  });

  test('expires after seven days, and a new one replaces the last', async () => {
    const shop = await testShop({ now: '2026-03-10T09:00:00Z' });
    const first = await invite(shop);
    expect(first.inviteExpiresAt).toBe('2026-03-17T09:00:00.000Z');
    shop.advance(7 * DAY);
    expect((await accept(shop, first)).error.code).toBe('invite_invalid');
    expect(await listed(shop, first)).toMatchObject({ invitationPending: false, hasPassword: false });
    const second = await shop.admin.post(`/staff/${first.id}/invite`);
    const third = await shop.admin.post(`/staff/${first.id}/invite`);
    expect((await accept(shop, second)).status).toBe(422);
    expect((await accept(shop, third)).status).toBe(200);
  });

  test('resets a password only once it is used, and then ends the old sign-ins', async () => {
    const shop = await testShop();
    const { user } = await shop.addStaff('cashier');
    const invited = await shop.admin.post(`/staff/${user.id}/invite`);
    const { refreshToken } = (await login(shop, user)).data;
    await accept(shop, invited, 'a different password');
    expect((await login(shop, user)).status).toBe(401);
    expect((await login(shop, user, 'a different password')).status).toBe(200);
    expect((await shop.anonymous.send('POST', '/auth/refresh', { refreshToken })).status).toBe(401);
  });

  test('is withdrawn when its address is corrected', async () => {
    const shop = await testShop();
    const invited = await invite(shop);
    await shop.admin.put(`/staff/${invited.id}`, { email: 'right@example.com' });
    expect((await accept(shop, invited)).status).toBe(422);
  });

  test('is refused for an address in use, with its holder named', async () => {
    const shop = await testShop();
    const refusal = { status: 409, message: expect.stringContaining('Test Admin already uses') };
    await expect(invite(shop, { email: 'ADMIN@example.com' })).rejects.toMatchObject(refusal);
    const { id } = await invite(shop);
    await expect(shop.admin.put(`/staff/${id}`, { email: 'admin@example.com' })).rejects.toMatchObject(
      refusal,
    );
  });
});

describe('a change holds on the next request, with the same token', () => {
  async function signedInManager() {
    const shop = await testShop();
    const { user } = await shop.addStaff('manager');
    const tokens = (await login(shop, user)).data;
    const change = (fields) => shop.admin.put(`/staff/${user.id}`, fields);
    return { shop, user, tokens, change, manager: shop.withToken(tokens.accessToken) };
  }

  test('of role or stores', async () => {
    const { shop, manager, change } = await signedInManager();
    await manager.post('/categories', { name: 'Dairy' });
    await change({ role: 'cashier' });
    expect((await manager.send('POST', '/categories', { name: 'Bread' })).status).toBe(403);
    await manager.get(`/stock?storeId=${shop.storeId}`);
    await change({ storeIds: [] });
    expect((await manager.send('GET', `/stock?storeId=${shop.storeId}`)).status).toBe(403);
    expect(await manager.get('/stores')).toEqual([]);
  });

  test('of deactivation, and reactivating revives no old sign-in or link', async () => {
    const { shop, user, tokens, manager, change } = await signedInManager();
    const invited = await shop.admin.post(`/staff/${user.id}/invite`);
    await change({ active: false });
    expect((await manager.send('GET', '/stores')).status).toBe(401);
    expect((await login(shop, user)).error.code).toBe('account_deactivated');
    expect((await shop.admin.send('POST', `/staff/${user.id}/invite`)).error.code).toBe('staff_inactive');
    await change({ active: true });
    expect((await shop.anonymous.send('POST', '/auth/refresh', tokens)).status).toBe(401);
    expect((await accept(shop, invited)).status).toBe(422);
    expect((await login(shop, user)).status).toBe(200);
  });
});

describe('the last active admin', () => {
  test.each([{ active: false }, { role: 'manager' }])(
    'cannot get %o until another has joined',
    async (change) => {
      const shop = await testShop();
      const stepDown = () => shop.admin.send('PUT', `/staff/${shop.admin.user.id}`, change);
      const successor = await invite(shop, { role: 'admin' });
      expect(await stepDown()).toMatchObject({ status: 409, error: { code: 'last_admin' } });
      await accept(shop, successor);
      expect((await stepDown()).status).toBe(200);
    },
  );

  test('remains when two admins deactivate each other at once', async () => {
    const shop = await testShop();
    const other = await shop.addStaff('admin');
    const replies = await Promise.all([
      shop.admin.send('PUT', `/staff/${other.user.id}`, { active: false }),
      other.send('PUT', `/staff/${shop.admin.user.id}`, { active: false }),
    ]);
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  });
});
