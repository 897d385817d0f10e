import { expect, test } from 'vitest';
import { invitationLink, isLocalLink, readInvitation, readServerAddress } from './server-link';

test.each([
  [' 192.168.1.20:3000 ', 'http://192.168.1.20:3000'],
  ['till.local', 'http://till.local'],
  ['Till.Example.com/', 'https://till.example.com'],
  ['till.example.com:8443', 'https://till.example.com:8443'],
  ['http://till.example.com/sign-in', 'http://till.example.com'],
  ['', undefined],
  ['my shop', undefined],
  ['ftp://till.example.com', undefined],
])('the address "%s" is %s', (typed, address) => {
  expect(readServerAddress(typed)).toBe(address);
});

test('an invitation is read from its link or its bare code', () => {
  const serverAddress = 'https://till.example.com';
  expect(readInvitation(` ${invitationLink(serverAddress, 'a-B_1')}\n`)).toEqual({
    code: 'a-B_1',
    serverAddress,
  });
  expect(readInvitation(' a-B_1 ')).toEqual({ code: 'a-B_1' });
});

test('a link to this computer is told from one that other devices can open', () => {
  expect(['http://127.0.0.1:3000/x', 'http://localhost/x', 'http://192.168.1.20/x'].map(isLocalLink)).toEqual(
    [true, true, false],
  );
});
