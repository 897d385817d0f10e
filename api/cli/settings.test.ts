import path from 'node:path';
import { expect, test } from 'vitest';
import { readInvocation } from './settings';

const settingsOf = (args, env = {}) => readInvocation(args, env).settings();

test('by default it serves only this computer, with its data outside the checkout', () => {
  const settings = settingsOf([], { PORT: '', DATABASE_URL: '' });
  expect(settings).toMatchObject({ port: 3000, host: '127.0.0.1', tls: undefined, trustedProxies: [] });
  expect(settings.location.file.startsWith(process.cwd() + path.sep)).toBe(false);
  expect(settings.backupDir).toBe(path.join(path.dirname(settings.location.file), 'backups'));
});

test('an option wins over its variable', () => {
  const env = {
    PORT: '81',
    HOST: '127.0.0.1',
    DATA_DIR: 'a',
    BACKUP_DIR: 'b',
    TRUST_PROXY: '::1, 10.0.0.0/8',
  };
  expect(settingsOf(['--port=82', '--data-dir', 'c', '--lan'], env)).toMatchObject({
    port: 82,
    host: '0.0.0.0',
    location: { file: path.resolve('c', 'barcode-store.db') },
    backupDir: path.resolve('b'),
    trustedProxies: ['::1', '10.0.0.0/8'],
  });
});

test.each([
  [['--port', '65536'], {}, 'from 0 to 65535'],
  [['--port'], {}, 'argument missing'],
  [['--host='], {}, '--host needs a value'],
  [[], { TLS_CERT: 'cert.pem' }, 'needs both'],
  [[], { TRUST_PROXY: 'true' }, 'not "true"'],
  [
    [],
    { DATABASE_URL: 'mysql://shop:secret@host/shop' },
    /^DATABASE_URL must look like [^ ]+password@host\/database\.$/,
  ],
])('refuses %j with %j', (args, env, words) => {
  expect(() => settingsOf(args, env)).toThrow(words);
});
