import { fillShop } from '@/tests/support/busy-shop';
import { startStandIn } from '@/tests/support/stand-in';

/** The stand-in backend with the busy shop, in a process of its own, since the phone presets cannot load the server. */
async function serve() {
  const backend = await startStandIn({ role: 'admin' });
  const { ids } = await fillShop(backend);
  process.on('message', async ({ id, url, init }) => {
    const reply = await backend.fetch(url, init);
    process.send({ id, status: reply.status, headers: [...reply.headers], text: await reply.text() });
  });
  process.on('disconnect', () => void backend.close());
  process.send({ ids, credentials: backend.credentials, storeId: backend.storeId });
}

void serve();
