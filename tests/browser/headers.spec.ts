import { expect, test } from './fixtures';

test('the content policy allows what the app uses, and no injected script', async ({ page, server }) => {
  const refused = [];
  await page.exposeFunction('refused', (directive) => refused.push(directive));
  await page.goto(server.url);
  await expect(page.locator('#root > *').first()).toBeVisible();
  const download = page.waitForEvent('download');

  const worked = await page.evaluate(async () => {
    document.addEventListener('securitypolicyviolation', (event) =>
      window['refused'](event.violatedDirective),
    );
    const add = (tag, properties) =>
      document.body.appendChild(Object.assign(document.createElement(tag), properties));

    const wasm = await WebAssembly.compile(new Uint8Array([0, 0x61, 0x73, 0x6d, 1, 0, 0, 0]));
    const frame = add('iframe', { srcdoc: '<style>body { margin: 7px }</style>' });
    await new Promise((loaded) => (frame.onload = loaded));
    const socket = new WebSocket(`ws://${location.host}/api/live`);
    await new Promise((settled) => (socket.onopen = socket.onerror = settled));
    add('a', { href: URL.createObjectURL(new Blob(['a;b'])), download: 'report.csv' }).click();
    add('script', { textContent: 'window.injected = true' });
    return {
      wasm: wasm instanceof WebAssembly.Module,
      printMargin: getComputedStyle(frame.contentDocument.body).margin,
      socket: socket.readyState === WebSocket.OPEN,
      injected: 'injected' in window,
    };
  });

  expect(worked).toEqual({ wasm: true, printMargin: '7px', socket: true, injected: false });
  expect((await download).suggestedFilename()).toBe('report.csv');
  await expect.poll(() => refused).toContain('script-src-elem');
});
