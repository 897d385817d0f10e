import axe from 'axe-core';
import { routesInApp } from '@/tests/support/routes';
import { expect, PHONE, test } from './fixtures';
import { TOUR, walk } from './tour';

const DEVICES = [
  { name: 'a phone in Turkish', language: 'tr', use: { viewport: PHONE, locale: 'tr-TR' } },
  { name: 'a desktop in English', language: 'en', use: {} },
];

test('the tour stops at every route', () => {
  expect(Object.values(TOUR).flatMap(Object.keys).sort()).toEqual(routesInApp());
});

async function seriousFindings(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
  // Loading axe costs more than running it, so each document gets it once.
  if (await page.evaluate('!window.axe')) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    "axe.run({ resultTypes: ['violations'] }).then((results) => results.violations)",
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

for (const { name, language, use } of DEVICES) {
  test.describe(`on ${name}`, () => {
    test.use({ ...use, contextOptions: { reducedMotion: 'reduce' } });

    for (const part of Object.keys(TOUR)) {
      test(`the ${part} screens pass axe in both themes and call no other host`, async ({ page, server }) => {
        test.slow();
        const hosts = new Set();
        const faults = [];
        const note = (address) => /^(data|blob):/.test(address) || hosts.add(new URL(address).host);
        page.context().on('request', (request) => note(request.url()));
        page.on('websocket', (socket) => note(socket.url()));
        page.on('pageerror', (error) => faults.push(error.message));
        // A request that the page's own policy blocks would otherwise go unseen.
        page.on('console', (line) => /Content.Security.Policy/.test(line.text()) && faults.push(line.text()));

        const inspect = async (place) => {
          for (const scheme of ['light', 'dark'])
            expect.soft(await seriousFindings(page, scheme), `${place}, ${scheme}`).toEqual([]);
        };
        await walk(part, { page, server, language, inspect });
        expect([...hosts]).toEqual([new URL(server.url).host]);
        expect(faults).toEqual([]);
      });
    }
  });
}
