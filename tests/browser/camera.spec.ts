import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import bwip from 'bwip-js';
import { SECURITY_HEADERS } from '@/api/security-headers';
import { cameraFrame, y4mOf } from '@/tests/support/barcodes';
import { chromiumOptions } from '@/tests/support/chromium';
import { PASSWORD } from '@/tests/support/shop';
import { expect, scan, test as base } from './fixtures';

const PHOTOS = path.resolve('../shared/data/barcode-photos');
const FORMATS = {
  ean13: '8690000000012',
  ean8: '48512343',
  upca: '050000463916',
  code128: 'Mini-12.5',
  qrcode: 'https://example.com/shelf/7',
};

const draw = (bcid) =>
  bwip.toBuffer({ bcid, text: FORMATS[bcid], scale: 3, padding: 12, backgroundcolor: 'FFFFFF' });

const test = base.extend({
  /** Opens Sale, with a product for each code, in a browser whose camera shows the pictures in turn. */
  sellWithCamera: async ({ playwright, page: blank, shop, visit }, provide) => {
    let browser;
    const [outside, blocked] = [[], []];
    await provide(async (codes, pictures) => {
      for (const code of codes) await shop.addProduct({ name: `Item ${code}`, barcodes: [code] });
      await shop.openRegister();
      const frames = [];
      for (const picture of pictures) frames.push(...Array(2).fill(await cameraFrame(blank, picture)));
      const video = test.info().outputPath('camera.y4m');
      writeFileSync(video, y4mOf(frames));
      browser = await playwright.chromium.launch(
        chromiumOptions(['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${video}`]),
      );
      const context = await browser.newContext({ permissions: ['camera'] });
      await context.route(
        (url) => url.origin !== shop.url,
        (route) => {
          outside.push(route.request().url());
          return route.abort();
        },
      );
      const page = await context.newPage();
      page.on(
        'console',
        (message) => /(Security|permissions) Policy/i.test(message.text()) && blocked.push(message.text()),
      );
      const loaded = page.waitForResponse('**/sale');
      await visit('/sale', { page });
      expect((await loaded).headers()).toMatchObject(SECURITY_HEADERS);
      return page;
    });
    await browser?.close();
    expect({ outside, blocked }).toEqual({ outside: [], blocked: [] });
  },
});

/** The cart draws only the rows in view. */
async function expectLinesFor(page, codes) {
  await page.setViewportSize({ width: 1280, height: 1600 });
  const lines = page.getByTestId('cart-line');
  await expect(lines).toHaveCount(codes.length, { timeout: 60_000 });
  for (const code of codes) await expect(lines.filter({ hasText: `Item ${code}` })).toHaveCount(1);
}

test('the camera rings up all five formats, under the security headers and with no outside request', async ({
  sellWithCamera,
}) => {
  const codes = Object.values(FORMATS);
  await expectLinesFor(await sellWithCamera(codes, await Promise.all(Object.keys(FORMATS).map(draw))), codes);
});

test('the camera rings up photographs of real barcodes', async ({ sellWithCamera }) => {
  test.skip(!existsSync(PHOTOS), 'The photographs are not here');
  const expected = JSON.parse(readFileSync(path.join(PHOTOS, 'expected.json'), 'utf8'));
  const codes = Object.values(expected);
  const pictures = Object.keys(expected).map((file) => readFileSync(path.join(PHOTOS, file)));
  await expectLinesFor(await sellWithCamera(codes, pictures), codes);
});

test('a held item counts once, and folding or leaving stops the camera', async ({ sellWithCamera }) => {
  const page = await sellWithCamera([FORMATS.ean13], [await draw('ean13')]);
  await expectLinesFor(page, [FORMATS.ean13]);
  const video = page.locator('video');
  const played = () => video.evaluate((element) => element.currentTime);
  const seenAt = await played();
  await expect.poll(played).toBeGreaterThan(seenAt + 4);
  await expect(page.getByTestId('cart-total')).toHaveText('₺25.00');

  for (const stop of [page.getByLabel('Hide the camera'), page.getByText('Products', { exact: true })]) {
    await expect.poll(played).toBeGreaterThan(0);
    const stream = await video.evaluateHandle((element) => element.srcObject);
    await stop.click();
    await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
    if (await page.getByLabel('Show the camera').isVisible())
      await page.getByLabel('Show the camera').click();
  }
});

test('with no access it says so until folded, and with access but no camera it takes no room', async ({
  shop,
  visit,
  page,
  context,
}) => {
  await shop.openRegister();
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('None', 'NotFoundError'));
  });
  await visit('/sale');
  await expect(page.getByText('Camera access off')).toBeVisible();
  await page.getByLabel('Hide the camera').first().click();
  await page.reload();
  await expect(page.getByLabel('Show the camera')).toBeVisible();
  await expect(page.getByText('Camera access off')).toBeHidden();

  await context.grantPermissions([]);
  await page.getByLabel('Show the camera').click();
  await expect(page.getByText('Camera access off')).toBeVisible();
  await page.getByRole('button', { name: 'Open settings' }).click();
  await expect(page.getByRole('dialog')).toContainText('set Camera to Allow');
  await context.grantPermissions(['camera']);
  await expect(page.getByTestId('camera')).toBeHidden();
});

test('over plain HTTP it says why the camera is off, and a whole sale still works', async ({
  playwright,
  shop,
}) => {
  await shop.addProduct({ barcodes: [FORMATS.ean13] });
  await shop.openRegister();
  // Browsers trust the loopback address, so the same server is reached under a name, as on a shop's network.
  const browser = await playwright.chromium.launch(
    chromiumOptions(['--host-resolver-rules=MAP till.test 127.0.0.1', '--no-proxy-server']),
  );
  try {
    const page = await browser.newPage();
    await page.goto(`${shop.url.replace('127.0.0.1', 'till.test')}/sign-in`);
    await page.getByLabel('Email').fill(shop.admin.user.email);
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await page.getByRole('button', { name: 'Sign in' }).click();
    await page.getByTestId('store-option').click();
    await page.getByTestId('nav-sale').click();
    await expect(page.getByText('The camera needs HTTPS')).toBeVisible();
    await scan(page, FORMATS.ean13);
    await page.getByTestId('pay').click();
    await page.getByTestId('confirm-payment').click();
    await expect.poll(() => shop.admin.get('/sales')).toMatchObject([{ total: '25.00' }]);
  } finally {
    await browser.close();
  }
});
