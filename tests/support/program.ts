import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { bundleServer } from '@/scripts/build-server';
import { clientOf, PASSWORD } from './shop';

/** The developer's own settings must not point a test at real data. */
const SETTINGS = {
  PORT: '0',
  HOST: '',
  DATABASE_URL: '',
  BACKUP_DIR: '',
  TLS_CERT: '',
  TLS_KEY: '',
  TRUST_PROXY: '',
  PUBLIC_URL: '',
  SMTP_URL: '',
};

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'barcode-store-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
}

/** A running server as `setUpShop` wants it, called over real HTTP. `target.url` may change between calls. */
export function overHttp(target) {
  async function inject({ method, url, payload, headers }) {
    const reply = await fetch(target.url + url, {
      method,
      body: JSON.stringify(payload),
      headers: { ...headers, ...(payload && { 'content-type': 'application/json' }) },
    });
    const body = await reply.json();
    return { statusCode: reply.status, json: () => body };
  }
  const anonymous = clientOf({ inject }, () => undefined);
  function as(user) {
    let signIn;
    const token = async () =>
      (await (signIn ??= anonymous.post('/auth/login', { email: user.email, password: PASSWORD })))
        .accessToken;
    return { ...clientOf({ inject }, token), user, token };
  }
  return { anonymous, as };
}

/** Runs `barcode-store` as a process of its own. `command` is the executable and its first arguments. */
export function programAt(command) {
  function start(args, env) {
    const child = spawn(command[0], [...command.slice(1), ...args], {
      cwd: tmpdir(),
      env: { ...process.env, ...SETTINGS, DATA_DIR: env.DATA_DIR ?? scratchFolder(), ...env },
    });
    const output = { stdout: '', stderr: '' };
    child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
    child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
    const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
    const stop = (signal = 'SIGTERM') => (child.kill(signal), ended);
    onTestFinished(async () => void (await stop('SIGKILL')));
    return { child, output, ended, stop };
  }

  return {
    run: (args, env = {}) => start(args, env).ended,
    async serve(env = {}, args = []) {
      const server = start(args, env);
      const url = await new Promise((resolve, reject) => {
        server.child.stdout.on('data', () => {
          const ready = /ready at (\S+)\n/.exec(server.output.stdout);
          if (ready) resolve(ready[1]);
        });
        server.ended.then(({ stderr }) => reject(new Error(stderr)));
      });
      return { ...server, url };
    },
  };
}

/** The server as it is shipped, bundled afresh for this test file, beside a one-page web app. */
export function bundledProgram() {
  // Inside the checkout, where it finds its packages.
  const folder = path.resolve('.cache', `program-${crypto.randomUUID()}`);
  const file = path.join(folder, 'server', 'main.cjs');
  beforeAll(async () => {
    mkdirSync(path.join(folder, 'web'), { recursive: true });
    writeFileSync(path.join(folder, 'web', 'index.html'), '<!doctype html>');
    await bundleServer(file);
  });
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return programAt([process.execPath, file]);
}
