import { REPORT_KEYS } from '@/domain/contract/reports';
import { categoryStrings } from '@/locales/categories';
import { cashStrings } from '@/locales/cash';
import { commonStrings } from '@/locales/common';
import { customerStrings } from '@/locales/customers';
import { entryStrings } from '@/locales/entry';
import { kitStrings } from '@/locales/kit';
import { importStrings } from '@/locales/product-import';
import { refundStrings } from '@/locales/refunds';
import { reportStrings } from '@/locales/reports';
import { saleStrings } from '@/locales/sale';
import { settingsStrings } from '@/locales/settings';
import { staffStrings } from '@/locales/staff';
import { adjustStrings } from '@/locales/stock-adjust';
import { sheetStrings } from '@/locales/stock-sheet';
import { translator } from '@/locales/translate';
import { fillShop } from '@/tests/support/busy-shop';
import { addressOf } from '@/tests/support/routes';
import { setUpShop } from '@/tests/support/shop';
import { expect, scan, signIn } from './fixtures';

const IMPORT_FILE = 'Barkod;Ürün adı;Fiyat;Stok\n00001036;Şeker;12,50;4\n8,69E+12;Tuz;3;1';

/** A stop whose screen needs only to show one thing. */
const showing = (testId) => (tour) => tour.look('screen', testId);

const withDialog = (testId, strings, key) => async (tour) => {
  await tour.look('screen', testId);
  await tour.press(strings, key);
  await tour.lookAtDialog(key);
};

const sheet = async (tour) => {
  await tour.byId('sheet-scan').click();
  for (const index of [0, 3]) await scan(tour.page, tour.codes[index]);
  await tour.look('lines', 'sheet-line');
  await tour.press(sheetStrings, 'review', { count: 2 });
  await tour.look('review', 'review-line');
};

async function sale(tour) {
  const { page, codes, byId, look, press } = tour;
  await byId('scan-input').click();
  for (const code of [codes[1], codes[0], codes[2], codes[3], '4006381333931']) {
    await scan(page, code);
    if (code !== codes[1]) continue;
    await look('weight', page.getByRole('dialog'));
    await page.getByRole('dialog').getByRole('textbox').fill('0.750');
    await press(saleStrings, 'addToCart');
  }
  await look('cart', 'unknown-code');
  await byId('scan-input').fill('süt');
  await look('search', 'search-result');
  await byId('scan-input').clear();
  await byId('cart-line').getByText('Süt 1 L').click();
  await tour.lookAtDialog('line');
  await byId('pay').click();
  await byId('amount-cash').fill('200');
  await byId('method-credit').click();
  await look('customers', page.getByRole('dialog'));
  await page.getByRole('radio', { name: /Test Gıda/ }).click();
  await look('payment', 'amount-credit');
  await byId('confirm-payment').click();
  await look('receipt', 'new-sale');
}

/**
 * What to look at on each route, in parts that each run in one browser page. A stop starts on its route. Those of
 * `entry` arrange their own shop; the others have the busy shop and its admin.
 */
export const TOUR = {
  entry: {
    '/setup': ({ page, look }) => look('screen', page.getByRole('textbox').nth(3)),
    '/sign-in': ({ look, button }) => look('screen', button(entryStrings, 'signIn')),
    '/invite': ({ look, button }) => look('screen', button(entryStrings, 'accept')),
    '/+not-found': ({ look, button }) => look('screen', button(kitStrings, 'goHome')),
  },
  selling: {
    '/pick-store': showing('store-option'),
    '/': ({ look, byId }) => look('screen', byId('home-total').filter({ hasText: '₺' })),
    '/more': showing('more-products'),
    '/sale': sale,
    '/summary': async ({ look, byId }) => {
      await look('screen', 'net-sales');
      await byId('methods-cash').click();
      await look('records', 'figure-record');
    },
    '/queue': async (tour) => {
      await tour.look('screen', 'queue-item');
      await tour.byId('queue-item').click();
      await tour.lookAtDialog('item');
    },
    '/register/close': async ({ look, byId }) => {
      await byId('counted-cash').fill('15000');
      await look('screen', 'close-difference');
      await byId('close-register').click();
      await look('question', 'confirm');
      await byId('confirm').getByRole('button').last().click();
      await expect(byId('net-sales')).toBeVisible();
    },
    '/register/open': showing('opening-float'),
  },
  goods: {
    '/stock': showing('stock-row'),
    '/stock/[productId]': withDialog('movement', adjustStrings, 'reason.damage'),
    '/stock/count': sheet,
    '/stock/receive': sheet,
    '/products': showing('product-row'),
    '/products/[id]': showing('store-level'),
    '/products/new': async ({ page, press, look }) => {
      await press(commonStrings, 'save');
      await look('errors', page.locator('[aria-invalid=true]'));
    },
    '/products/import': async ({ page, press, look }) => {
      const chooser = page.waitForEvent('filechooser');
      await press(importStrings, 'choose');
      await (
        await chooser
      ).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(IMPORT_FILE) });
      await look('preview', 'import-problem');
    },
    '/categories': withDialog('category-row', categoryStrings, 'add'),
    '/labels': async ({ page, codes, look }) => {
      await page.getByRole('main').locator('input').first().click();
      for (const index of [0, 3]) await scan(page, codes[index]);
      await look('screen', 'label-preview');
    },
  },
  office: {
    '/customers': showing('customer'),
    '/customers/[id]': withDialog('ledger-entry', customerStrings, 'collect'),
    '/customers/[id]/edit': ({ look, button }) => look('screen', button(commonStrings, 'save')),
    '/customers/new': ({ look, button }) => look('screen', button(commonStrings, 'save')),
    '/cash': withDialog('record', cashStrings, 'add'),
    '/history': showing('record'),
    '/history/[saleId]': withDialog('print-receipt', refundStrings, 'action.return'),
    '/reports': async ({ page, words, look }) => {
      for (const key of REPORT_KEYS) {
        const name = words(reportStrings, `name.${key}`);
        await page.goto(`/reports?report=${key}`);
        await look(key, page.getByRole('heading', { name }));
      }
    },
    '/staff': async ({ page, press, look }) => {
      await look('screen', page.getByText('Test cashier 1'));
      await page.getByText('Test Manager With').click();
      await look('member', page.getByRole('dialog'));
      await press(staffStrings, 'newInvitation');
      await look('invitation', 'invitation-link');
    },
    '/settings': withDialog('store-row', settingsStrings, 'changePassword'),
    '/audit': async ({ page, look, button }) => {
      await look('screen', 'audit-entry');
      await page.route('**/api/**', (route) => route.abort());
      await page.getByRole('radio').last().click();
      await look('offline', button(commonStrings, 'retry'));
    },
  },
};

/** Walks one part, and calls `inspect(name)` wherever a screen or dialog has come to rest. */
export async function walk(part, { page, server, language, inspect }) {
  const byId = (testId) => page.getByTestId(testId).filter({ visible: true });
  const words = (strings, key, values?) => translator(strings, language)(key, values);
  const button = (strings, key, values?) =>
    page.getByRole('button', { name: words(strings, key, values), exact: true }).last();
  let shop;
  for (const [route, stop] of Object.entries(TOUR[part])) {
    if (!shop && route !== '/setup') {
      const empty = await setUpShop(server);
      shop = { ...empty, ...(await fillShop(empty)) };
      if (part !== 'entry') await signIn(page, shop);
    }
    const look = async (name, content) => {
      await expect((typeof content === 'string' ? byId(content) : content).first()).toBeVisible();
      await expect(page.getByText(kitStrings[language].loading)).toHaveCount(0);
      await inspect(`${route} ${name}`);
    };
    const lookAtDialog = async (name) => {
      await look(name, page.getByRole('dialog'));
      await page.keyboard.press('Escape');
    };
    const press = (strings, key, values?) => button(strings, key, values).click();
    await page.goto(addressOf(route, shop?.ids));
    await stop({ ...shop, page, byId, words, button, press, look, lookAtDialog });
  }
}
