import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { authenticate, requireStore } from '@/api/auth/actor';
import { EVERY_STORE } from '@/api/db/database';
import type { Services } from '@/api/http/route';
import { LIVE_PATH } from '@/domain/contract/sync';

const GREETING_DEADLINE_MS = 10_000;
const PING_EVERY_MS = 30_000;
/** In a rush of sales, each store's tills are nudged at most this often. */
const NUDGE_GAP_MS = 50;

/**
 * A till opens the socket, sends `{ token, storeId }`, and from then on hears "changed". With `everyStore` it
 * hears of all its user's stores. A nudge carries no data: the till fetches the changes, and that request is
 * checked like any other.
 */
export async function serveNudges(api: FastifyInstance, services: Services): Promise<void> {
  const storesOf = new Map<WebSocket, string[]>();
  const resting = new Map<string, { again: boolean }>();

  function nudge(topic: string): void {
    const rest = resting.get(topic);
    if (rest) rest.again = true;
    if (rest || storesOf.size === 0) return;
    for (const [socket, storeIds] of storesOf)
      if (topic === EVERY_STORE || storeIds.includes(topic)) socket.send('changed');
    resting.set(topic, { again: false });
    setTimeout(() => {
      const again = resting.get(topic)?.again;
      resting.delete(topic);
      if (again) nudge(topic);
    }, NUDGE_GAP_MS);
  }

  async function admit(socket: WebSocket, greeting: string): Promise<void> {
    const { token, storeId, everyStore } = JSON.parse(greeting);
    const actor = await authenticate(services, token);
    requireStore(actor, storeId);
    if (socket.readyState !== socket.OPEN) return;
    storesOf.set(socket, everyStore ? actor.allowedStoreIds : [storeId]);
    socket.send('changed');
  }

  // Pings keep proxies from dropping a quiet socket, and make a dead one fail.
  const pings = setInterval(() => storesOf.forEach((_, socket) => socket.ping()), PING_EVERY_MS);
  api.addHook('onClose', async () => clearInterval(pings));
  services.database.onChange(nudge);

  await api.register(websocket, { options: { maxPayload: 4096 } });
  api.get(LIVE_PATH, { websocket: true }, (socket) => {
    const deadline = setTimeout(() => storesOf.has(socket) || socket.terminate(), GREETING_DEADLINE_MS);
    socket.once('message', (greeting) => admit(socket, String(greeting)).catch(() => socket.close()));
    socket.on('close', () => {
      clearTimeout(deadline);
      storesOf.delete(socket);
    });
  });
}
