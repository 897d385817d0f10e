import QRCode from 'qrcode';
import { expect, test } from 'vitest';
import { urlsOf } from './addresses';
import { readInvocation } from './settings';
import { welcome } from './welcome';

const interfaces = {
  lo: [{ family: 'IPv4', address: '127.0.0.1', internal: true }],
  docker0: [{ family: 'IPv4', address: '172.17.0.1' }],
  eth0: [{ family: 'IPv4', address: '169.254.3.4' }],
  wlan0: [
    { family: 'IPv6', address: 'fe80::1' },
    { family: 'IPv4', address: '192.168.1.20' },
  ],
};

function welcomeFor(args, env = {}, found = interfaces) {
  const settings = readInvocation(args, env).settings();
  return welcome(settings, urlsOf({ scheme: 'http', ...settings }, found), undefined);
}

test("--lan shows the shop network's address first, and as a QR code", async () => {
  const text = await welcomeFor(['--lan']);
  expect(text).toContain('On other devices: http://192.168.1.20:3000 or http://172.17.0.1:3000\n');
  expect(text).toContain(
    await QRCode.toString('http://192.168.1.20:3000', { type: 'terminal', small: true }),
  );
});

test('says when other devices cannot reach it', async () => {
  expect(await welcomeFor(['--lan'], {}, {})).toContain('No network address was found.');
  expect(await welcomeFor(['--host', '::1'])).toMatch(/ready at http:\/\/\[::1\]:3000\n[^]*Add --lan/);
});

test("does not show PostgreSQL's password", async () => {
  expect(await welcomeFor([], { DATABASE_URL: 'postgres://shop:sesame@db/shop' })).not.toContain('sesame');
});
