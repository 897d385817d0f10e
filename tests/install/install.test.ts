import { exec } from 'node:child_process';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { chromium } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { chromiumOptions } from '@/tests/support/chromium';
import { overHttp, programAt, scratchFolder } from '@/tests/support/program';
import { PASSWORD, setUpShop } from '@/tests/support/shop';

// better-sqlite3 is compiled where it has no ready-made binary, and twice for a git URL.
const TIMEOUT_MS = 30 * 60_000;

/** Without what the test runners add, which a user's shell would not have. */
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(NODE_ENV|INIT_CWD|npm_package_|npm_config_local_prefix)/.test(name),
  ),
);
const npm = (command, cwd) => promisify(exec)(`npm ${command}`, { cwd, env, maxBuffer: 2 ** 26 });

async function expectWorkingInstall(source) {
  const folder = scratchFolder();
  writeFileSync(path.join(folder, 'package.json'), '{}');
  await npm(`install --no-audit --no-fund "${source}"`, folder);
  const installed = readdirSync(path.join(folder, 'node_modules'));
  expect(installed.filter((name) => /^@?(expo|react|metro|typescript|esbuild)/.test(name))).toEqual([]);

  const program = programAt([path.join(folder, 'node_modules', '.bin', 'barcode-store')]);
  const settings = { DATA_DIR: scratchFolder() };
  expect((await program.run(['--help'])).stdout).toContain('Usage: barcode-store');
  const server = await program.serve(settings);
  const shop = await setUpShop(overHttp(server));
  await shop.addProduct({ barcodes: ['8690000000012'], stock: '10' });
  await shop.openRegister();

  const browser = await chromium.launch(chromiumOptions());
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ locale: 'en-US' });
  const missing = [];
  page.on('response', (response) => response.status() === 404 && missing.push(response.url()));
  await page.goto(server.url);
  await page.getByLabel('Email').fill(shop.admin.user.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByTestId('store-option').click();
  await page.waitForURL(`${server.url}/`);
  await page.goto(`${server.url}/sale`);
  await page.getByTestId('scan-input').fill('8690000000012');
  await page.getByTestId('scan-input').press('Enter');
  await page.getByTestId('cart-line').waitFor();
  await page.getByTestId('pay').click();
  await page.getByTestId('confirm-payment').click();

  const level = async () => (await shop.admin.get(`/stock?storeId=${shop.storeId}`))[0].quantity;
  await expect.poll(level, { timeout: 30_000 }).toBe('9');
  expect(missing).toEqual([]);
  for (const command of ['check', 'backup']) expect((await program.run([command], settings)).code).toBe(0);
}

test('the tarball installs in an empty folder and takes a sale', { timeout: TIMEOUT_MS }, async () => {
  const folder = scratchFolder();
  await npm(`pack --pack-destination "${folder}"`, '.');
  await expectWorkingInstall(path.join(folder, readdirSync(folder)[0]));
});

test.skipIf(!existsSync('.git'))(
  'the git URL of the last commit does the same',
  { timeout: TIMEOUT_MS },
  async () => {
    await expectWorkingInstall(`git+${pathToFileURL(process.cwd())}`);
  },
);
