import { expect } from './fixtures';
import { test, untilCopySaved } from './outage';

const ALREADY_OPEN = 'The register is already open, with a float of ₺200.00';

/** Leaves the app, with a copy on the device in which the register is open. */
async function leaveWithRegisterOpen({ shop, visit }) {
  const session = await shop.openRegister('200.00');
  const page = await visit('/sale');
  await untilCopySaved(page, session.id);
  await page.goto('/api/health');
  return session;
}

test('a till that was away when the register closed can open the next one', async ({ shop, visit, page }) => {
  const session = await leaveWithRegisterOpen({ shop, visit });
  await shop.admin.post(`/registers/${session.id}/close`, { countedCash: '190.00' });
  let letSync;
  const held = new Promise((resolve) => (letSync = resolve));
  await page.route('**/api/sync/**', (route) => held.then(() => route.continue()));

  await page.goto('/register/open');
  // The store's name can come only from the old copy so far.
  await expect(page.getByText('Store A').first()).toBeVisible();
  letSync();
  await expect(page.getByTestId('opening-float')).toHaveValue('190.00');
  expect(await page.getByText(ALREADY_OPEN).count()).toBe(0);
  await page.getByTestId('open-register').click();
  await expect(page.getByTestId('scan-input')).toBeVisible();
  await expect
    .poll(() => shop.admin.get(`/registers/current?storeId=${shop.storeId}`))
    .toMatchObject({ openingFloat: '190.00' });
});

for (const online of [true, false]) {
  test(`a register that is still open leads to Sale, ${online ? 'online' : 'offline'}`, async ({
    shop,
    visit,
    page,
  }) => {
    await leaveWithRegisterOpen({ shop, visit });
    if (!online) await page.route('**/api/**', (route) => route.abort());
    await page.goto('/register/open');
    await expect(page.getByText(ALREADY_OPEN)).toBeVisible();
    await expect(page.getByTestId('scan-input')).toBeVisible();
  });
}

test("a till's own opening leads to Sale while the server is silent", async ({ visit, page }) => {
  await visit('/register/open');
  await untilCopySaved(page, '"register":null');
  await page.goto('/api/health');
  await page.route('**/api/**', () => {});
  const firstFetch = page.waitForRequest('**/api/sync/**');

  await page.goto('/register/open');
  await page.getByTestId('opening-float').fill('100');
  await page.getByTestId('open-register').click();
  await expect(page.getByTestId('scan-input')).toBeVisible();
  expect((await firstFetch).failure()).toBeNull();
});
