import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import Sqlite from 'better-sqlite3';
import { describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { version } from '@/package.json';
import { bundledProgram, overHttp, scratchFolder } from '@/tests/support/program';
import { PASSWORD, setUpShop } from '@/tests/support/shop';

const program = bundledProgram();
const onWindows = process.platform === 'win32';

async function expectOneLine(running, words) {
  const { code, stderr } = await running;
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(words)]);
  expect(code).toBe(1);
  return stderr;
}

async function runningShop() {
  const env = { DATA_DIR: path.join(scratchFolder(), 'data') };
  const server = await program.serve(env);
  const shop = await setUpShop(overHttp(server));
  return { env, server, shop, file: path.join(env.DATA_DIR, 'barcode-store.db') };
}

test('prints its help and its version', async () => {
  expect(await program.run(['--help'])).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('reset-password'),
  });
  expect(await program.run(['--version'])).toMatchObject({ code: 0, stdout: `${version}\n` });
});

describe('refuses in one line', () => {
  test.each([
    [['sell'], {}, 'There is no command "sell"'],
    [['--colour'], {}, "Unknown option '--colour'"],
    [['restore'], {}, 'Usage: barcode-store restore <file>'],
    [[], { PORT: 'eighty' }, 'not "eighty"'],
    [['--tls-cert', 'absent.pem', '--tls-key', 'absent.key'], {}, 'Cannot read absent.pem: no such file'],
    [['check'], {}, 'it holds no shop yet'],
    [['backup'], {}, 'There is no database to back up'],
    [['backup'], { DATABASE_URL: 'postgres://shop@127.0.0.1/shop' }, 'pg_dump'],
  ])('%j with %j', async (args, env, words) => {
    await expectOneLine(program.run(args, env), words);
  });

  test('a database that cannot be reached, without showing its password', async () => {
    const DATABASE_URL = `postgres://shop:open-sesame@localhost/shop?host=${scratchFolder()}`;
    const line = await expectOneLine(
      program.run([], { DATABASE_URL }),
      'Cannot open the PostgreSQL database',
    );
    expect(line).not.toContain('open-sesame');
  });

  test('a folder that cannot be written', async () => {
    const file = path.join(scratchFolder(), 'file');
    writeFileSync(file, '');
    await expectOneLine(
      program.run([], { DATA_DIR: path.join(file, 'data') }),
      'Cannot write to the data folder',
    );
  });

  test('a taken port, and a second server or a restore on data in use', async () => {
    const { env, server, file } = await runningShop();
    const { port } = new URL(server.url);
    await expectOneLine(program.run(['--port', port]), `Port ${port} is already in use`);
    await expectOneLine(program.run([], env), 'already running');
    await expectOneLine(program.run(['restore', file], env), 'already running');
  });

  test('a database from a newer version, leaving it untouched', async () => {
    const { env, server, file } = await runningShop();
    await server.stop();
    new Sqlite(file)
      .exec("pragma journal_mode = delete; insert into kysely_migration values ('999-future', '')")
      .close();
    const before = readFileSync(file);
    await expectOneLine(program.run([], env), 'A newer version of Barcode Store');
    expect(readFileSync(file).equals(before)).toBe(true);
  });
});

test('prints the set-up code only until there is a business, and no other secret', async () => {
  const { env, server, shop } = await runningShop();
  await shop.anonymous.send('POST', '/auth/login', { email: 'admin@example.com', password: `${PASSWORD}!` });
  await shop.addProduct();
  const first = await server.stop();
  expect(first.stdout).toMatch(/set-up code [0-9A-F]{12}\n$/);
  expect(first.stderr).toBe('');
  expect((await (await program.serve(env)).stop()).stdout).not.toContain('set-up code');
});

test.skipIf(onWindows)('keeps the data and its backups private', async () => {
  const { env } = await runningShop();
  await program.run(['backup'], env);
  const names = ['.', ...readdirSync(env.DATA_DIR, { recursive: true })];
  expect(names.filter((name) => statSync(path.join(env.DATA_DIR, name)).mode & 0o077)).toEqual([]);
});

test('sells although the backup folder cannot be written, and says so', async () => {
  const file = path.join(scratchFolder(), 'file');
  writeFileSync(file, '');
  const server = await program.serve({ BACKUP_DIR: path.join(file, 'backups') });
  const shop = await setUpShop(overHttp(server));
  expect((await shop.sell(await shop.openRegister(), [[await shop.addProduct()]])).total).toBe('25.00');
  expect(server.output.stderr).toContain('Cannot write to the backup folder');
});

test('check passes on sound books beside a running server, and names a level that differs', async () => {
  const { env, shop, file } = await runningShop();
  await shop.sell(await shop.openRegister(), [[await shop.addProduct({ stock: '10' }), '3']]);
  expect((await program.run(['check'], env)).code).toBe(0);

  new Sqlite(file).exec('update stockLevels set quantity = 9000').close();
  expect(await program.run(['check'], env)).toMatchObject({
    code: 1,
    stdout: 'Stock of "Milk" in "Store A" is 9, but its movements add up to 7.\n',
  });
});

test('reset-password lets a locked-out admin choose a new password', async () => {
  const { env, shop } = await runningShop();
  await expectOneLine(program.run(['reset-password', 'nobody@example.com'], env), 'No staff member');

  const { stdout } = await program.run(['reset-password', 'Admin@Example.com'], env);
  const inviteCode = /code for \S+ (\S+)/.exec(stdout)[1];
  await shop.anonymous.post('/auth/accept-invite', { inviteCode, password: 'a new password' });
  const signIn = (password) =>
    shop.anonymous.send('POST', '/auth/login', { email: 'admin@example.com', password });
  expect((await signIn(PASSWORD)).status).toBe(401);
  expect((await signIn('a new password')).status).toBe(200);
});

test.skipIf(onWindows)('finishes a sale that is under way before it stops', async () => {
  const { server, shop, file } = await runningShop();
  const sale = shop.saleBody(await shop.openRegister(), [[await shop.addProduct()]]);
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/api/live`);
  await once(socket, 'open');
  const request = http.request(`${server.url}/api/sales`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${await shop.admin.token()}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const ended = server.stop();
  await once(socket, 'close');
  await expect
    .poll(
      () =>
        fetch(server.url).then(
          () => 'open',
          () => 'closed',
        ),
      { timeout: 5000 },
    )
    .toBe('closed');
  const [response] = await once(request.end(JSON.stringify(sale)), 'response');
  expect(await json(response)).toMatchObject({ data: { total: '25.00' } });
  expect(await ended).toMatchObject({ code: 0, stderr: '' });
  expect(existsSync(`${file}-wal`)).toBe(false);
});

test.skipIf(spawnSync('openssl', ['version']).error)(
  "serves HTTPS with the shop's own certificate",
  async () => {
    const cwd = scratchFolder();
    const request =
      'req -x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=till -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', `${request} -keyout key.pem -out cert.pem`.split(' '), { cwd, stdio: 'ignore' });
    const [TLS_CERT, TLS_KEY] = ['cert.pem', 'key.pem'].map((name) => path.join(cwd, name));
    await expectOneLine(program.run([], { TLS_CERT, TLS_KEY: TLS_CERT }), 'as a PEM certificate and its key');

    const { url } = await program.serve({ TLS_CERT, TLS_KEY });
    const trust = { ca: readFileSync(TLS_CERT) };
    const [response] = await once(https.get(`${url}/api/health`, trust), 'response');
    expect(await json(response)).toEqual({ data: { ready: true } });
    const socket = new WebSocket(`${url.replace('https', 'wss')}/api/live`, trust);
    await once(socket, 'open');
    socket.close();
  },
);
