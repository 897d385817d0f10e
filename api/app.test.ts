import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { testServer } from '@/tests/support/api';
import { scratchFolder } from '@/tests/support/program';
import { ROUTES } from './routes';
import { SECURITY_HEADERS } from './security-headers';
import { serveWebApp } from './web';

const SCRIPT = `/js/[id]-${'0f'.repeat(16)}.js`;

async function siteGetter() {
  const root = scratchFolder();
  mkdirSync(path.join(root, 'js'));
  for (const name of ['/index.html', '/sw.js', SCRIPT, `${SCRIPT}.br`, '/.sources'])
    writeFileSync(root + name, name);
  const { app } = await testServer();
  await serveWebApp(app, root);
  return (url, headers = {}) => app.inject({ url: encodeURI(url), headers });
}

test('hashed files are precompressed and kept for good, and the rest are never kept', async () => {
  const get = await siteGetter();
  expect(await get(SCRIPT, { 'accept-encoding': 'gzip, br' })).toMatchObject({
    body: `${SCRIPT}.br`,
    headers: { 'content-encoding': 'br', 'cache-control': 'public, max-age=31536000, immutable' },
  });
  expect((await get(SCRIPT, { 'accept-encoding': 'gzip' })).body).toBe(SCRIPT);
  for (const [url, body] of [
    ['/', '/index.html'],
    ['/stock/42', '/index.html'],
    ['/sw.js', '/sw.js'],
  ]) {
    const reply = await get(url, { accept: 'text/html', 'accept-encoding': 'br' });
    expect(reply).toMatchObject({ statusCode: 200, body, headers: { 'cache-control': 'no-store' } });
  }
  for (const url of ['/js/gone.js', '/.sources']) expect((await get(url)).statusCode).toBe(404);
});

test('every kind of reply has the security headers', async () => {
  const get = await siteGetter();
  for (const url of ['/', SCRIPT, '/absent.png', '/api/health', '/api/stores', '/api/absent']) {
    expect((await get(url)).headers).toMatchObject(SECURITY_HEADERS);
  }
});

test('only large API replies are compressed', async () => {
  const get = await siteGetter();
  const headers = { 'accept-encoding': 'gzip' };
  expect((await get('/api/health', headers)).json()).toEqual({ data: { ready: true } });
  expect(JSON.parse(gunzipSync((await get('/api/openapi.json', headers)).rawPayload)).openapi).toBe('3.1.0');
});

test('OpenAPI has every route with its permission, and money as text both ways', async () => {
  const { paths } = (await (await siteGetter())('/api/openapi.json')).json();
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(ROUTES.length);

  const sell = paths['/sales'].post;
  const fieldsOf = ({ content }) => content['application/json'].schema.properties;
  expect(sell['x-permission']).toBe('sell');
  expect(fieldsOf(sell.requestBody).lines.items.properties.unitPrice.type).toBe('string');
  expect(fieldsOf(sell.responses[200]).data.properties).toMatchObject({
    total: { type: 'string' },
    createdAt: { type: 'string', format: 'date-time' },
  });
  expect(paths['/staff/{id}'].put).toMatchObject({
    description: 'Needs the permission `manageStaff`: admin.',
    parameters: [{ name: 'id', in: 'path', required: true }],
  });
  expect(paths['/stock'].get.parameters).toContainEqual(
    expect.objectContaining({ name: 'storeId', required: true }),
  );
  expect(paths['/auth/login'].post.security).toEqual([]);
});
