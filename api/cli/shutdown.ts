import type { ServerResponse } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

const PATIENCE_MS = 10_000;
const LOOK_EVERY_MS = 20;

/** Later signals change nothing: Ctrl+C under npm arrives more than once. */
export function stopRequested(): Promise<unknown> {
  return new Promise((resolve) => ['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, resolve)));
}

/**
 * Returns a function that stops taking requests and waits for those under way. Closing alone would also
 * wait for every kept-alive connection, and for the socket of any till that has left the network.
 */
export function drainer(app: FastifyInstance): () => Promise<void> {
  let underWay = 0;
  const finished = (): void => void underWay--;
  app.server.on('request', (_, response: ServerResponse) => {
    underWay++;
    response.on('close', finished);
  });
  return async () => {
    app.close().catch((error) => app.log.error(error));
    const deadline = Date.now() + PATIENCE_MS;
    do await pause(LOOK_EVERY_MS);
    while (underWay > 0 && Date.now() < deadline);
    app.server.closeAllConnections();
  };
}
