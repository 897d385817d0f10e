import { onTestFinished } from 'vitest';
import { setUpShop, startServer } from './shop';

/** A server with no business yet, closed when the test ends. */
export async function testServer(options = {}) {
  const server = await startServer(options);
  onTestFinished(server.close);
  return server;
}

/** A shop with an admin and one store, closed when the test ends. Options: now, timeZone, location. */
export async function testShop(options = {}) {
  return setUpShop(await testServer(options), options);
}
