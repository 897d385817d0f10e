import { expect, test } from 'vitest';
import { deliveryIn } from '@/api/cli/delivery';
import { testShop } from '@/tests/support/api';
import { PASSWORD } from '@/tests/support/shop';
import { smtpStandIn } from '@/tests/support/smtp';

const SITE = { PUBLIC_URL: 'https://till.example.com/', MAIL_FROM: 'till@example.com' };
const NEWCOMER = { displayName: 'New', email: 'new@example.com', role: 'cashier', storeIds: [] };

const shopMailingTo = ({ port }) =>
  testShop({ delivery: deliveryIn({ ...SITE, SMTP_URL: `smtp://till:p%40ss@127.0.0.1:${port}` }) });

const unquoted = (letter) => letter.replaceAll('=\n', '').replaceAll('=3D', '=');

test('the link is mailed, and leads to the public address whatever the Host header says', async () => {
  const smtp = await smtpStandIn();
  const shop = await shopMailingTo(smtp);
  const { data } = await shop.admin.send('POST', '/staff', NEWCOMER, { host: 'other.example.com' });
  const link = `https://till.example.com/invite?code=${data.inviteCode}`;
  expect(data).toMatchObject({ mail: 'sent', inviteUrl: link });
  expect(smtp.commands).toContain(`AUTH PLAIN ${btoa('\0till\0p@ss')}`);
  expect(smtp.commands).toContain('RCPT TO:<new@example.com>');
  expect(smtp.letters.map(unquoted)).toEqual([expect.stringContaining(link)]);
});

test('a name or an address cannot add a recipient or a header', async () => {
  const smtp = await smtpStandIn();
  const shop = await shopMailingTo(smtp);
  await shop.admin.put('/business', { name: 'Shop\r\nBcc: other@example.com' });
  await shop.admin.post('/staff', NEWCOMER);
  expect((await shop.admin.post('/staff', { ...NEWCOMER, email: 'one,two@example.com' })).mail).toBe(
    'failed',
  );
  expect(smtp.commands.filter((command) => command.startsWith('RCPT'))).toEqual([
    'RCPT TO:<new@example.com>',
  ]);
  expect(smtp.letters[0].split('\n\n')[0]).not.toMatch(/^Bcc/im);
});

test('a refused mail leaves the invitation working', async () => {
  const shop = await shopMailingTo(await smtpStandIn({ refuse: true }));
  const { mail, inviteCode } = await shop.admin.post('/staff', NEWCOMER);
  expect(mail).toBe('failed');
  const { user } = await shop.anonymous.post('/auth/accept-invite', { inviteCode, password: PASSWORD });
  expect(user.email).toBe(NEWCOMER.email);
});

test('mail is off by default, and half a setting is refused by name', () => {
  expect(deliveryIn({})).toEqual({});
  expect(() => deliveryIn({ SMTP_URL: 'smtp://127.0.0.1' })).toThrow(/needs PUBLIC_URL and MAIL_FROM/);
  expect(() => deliveryIn({ ...SITE, SMTP_URL: 'mail.example.com' })).toThrow(/^SMTP_URL must/);
  expect(() => deliveryIn({ PUBLIC_URL: 'till.example.com' })).toThrow(/^PUBLIC_URL must/);
});
