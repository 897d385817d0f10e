import { internalCode } from '@/domain/barcodes';
import { expect, scan, test } from './fixtures';

const MILK = '8690000000012';
const CODES = Array.from({ length: 10 }, (_, index) => internalCode(index + 1));

async function openSale(shop, visit, codes) {
  for (const code of codes)
    await shop.addProduct({ name: `Item ${code}`, barcodes: [code], salePrice: '10.00' });
  await shop.openRegister();
  const page = await visit('/sale');
  await expect(page.getByTestId('scan-input')).toBeVisible();
  return page.getByTestId('cart-total');
}

test('ten quick codes with every ending give ten lines, with no click first', async ({
  shop,
  visit,
  page,
}) => {
  const total = await openSale(shop, visit, CODES);
  for (const [index, code] of CODES.entries()) {
    await page.keyboard.type(code, { delay: 5 });
    for (const key of [['Enter'], ['Tab'], ['Enter', 'Enter']][index % 3]) await page.keyboard.press(key);
  }
  await expect(total).toHaveText('₺100.00');
  await expect(page.getByTestId('scan-input')).toBeFocused();
  await expect(page.getByTestId('scan-input')).toHaveValue('');
});

test('a slow scanner, a focused button, 3*, GS1 and a Turkish keyboard', async ({ shop, visit, page }) => {
  const total = await openSale(shop, visit, [MILK, 'Code 128', 'Mini-12.5', CODES[0], CODES[1]]);
  await scan(page, CODES[0], { delay: 150, ending: 'Tab' });
  await expect(total).toHaveText('₺10.00');

  await page.getByTestId('pay').focus();
  await scan(page, 'Code 128');
  await expect(total).toHaveText('₺20.00');
  await expect(page.getByTestId('confirm-payment')).toHaveCount(0);

  await page.keyboard.type('3*', { delay: 120 });
  await scan(page, CODES[1]);
  await expect(total).toHaveText('₺50.00');

  await scan(page, 'Mını*12ç5');
  await expect(total).toHaveText('₺60.00');

  await page.keyboard.type(`010${MILK}10AB1`);
  await page.keyboard.press('Control+BracketRight');
  await scan(page, '17271231');
  await expect(total).toHaveText('₺70.00');
});

test('a scan into the cash field changes nothing there, and a typed 100 confirms', async ({
  shop,
  visit,
  page,
}) => {
  await openSale(shop, visit, [MILK, CODES[0], CODES[1]]);
  await scan(page, MILK);
  await page.getByTestId('pay').click();
  const cash = page.getByTestId('amount-cash');
  for (const [index, delay] of [0, 150].entries()) {
    await cash.fill('50');
    await scan(page, CODES[index], { delay });
    await expect(cash).toHaveValue('50');
    await expect(page.getByTestId('change')).toHaveText('₺40.00');
    await expect(page.getByTestId('new-sale')).toHaveCount(0);
  }
  await cash.selectText();
  await scan(page, '100', { delay: 150 });
  await expect(page.getByTestId('new-sale')).toBeVisible();
  await expect(page.getByTestId('change')).toHaveText('₺90.00');
});

test('a burst of keys that is no scan reaches the field whole, in order and at the caret', async ({
  shop,
  visit,
  page,
}) => {
  const total = await openSale(shop, visit, [MILK]);
  const field = page.getByTestId('scan-input');
  const session = await page.context().newCDPSession(page);
  /** The keys carry their own times, 2 ms apart, however busy the machine is. */
  function burst(keys) {
    const now = Date.now() / 1000;
    const events = keys.flatMap((key, index) => {
      const code = { Enter: 13, Backspace: 8, ArrowLeft: 37 }[key];
      const event = { key, windowsVirtualKeyCode: code, timestamp: now + index * 0.002 };
      return [
        { ...event, type: 'keyDown', text: code ? undefined : key },
        { ...event, type: 'keyUp' },
      ];
    });
    return Promise.all(events.map((event) => session.send('Input.dispatchKeyEvent', event)));
  }

  await burst([...'itxy', 'Backspace', 'Backspace', ...'m 8', 'ArrowLeft', 'ArrowLeft', 'ArrowLeft', 'e']);
  await expect(field).toHaveValue('item 8');
  await expect(page.getByTestId('search-result')).toHaveCount(1);
  await field.clear();
  await burst([...'item', 'Enter']);
  await expect(total).toHaveText('₺10.00');
  await expect(field).toHaveValue('');
});
