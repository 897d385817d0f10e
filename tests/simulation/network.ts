import { errorReply, injectFetch } from '@/tests/support/inject-fetch';
import { settle } from '@/tests/support/virtual-time';

/** Holds every request and reply until `step` picks one, so that a seed decides their order and fate. */
export function simulatedNetwork(app, random) {
  const reach = injectFetch(app);
  const travelling = [];

  function send(url, init) {
    return new Promise((resolve, reject) => {
      const lose = () => reject(new TypeError('Failed to fetch'));
      // A request that the till has given up on may still arrive.
      init.signal.addEventListener('abort', lose);
      travelling.push(async (faulty) => {
        const fate = faulty
          ? random.pick(['lost', 'fault', 'loginPage', 'replyLost', 'replyLost', 'twice'])
          : 'fine';
        if (fate === 'lost') return lose();
        if (fate === 'fault') return resolve(errorReply(500, 'server_fault'));
        if (fate === 'loginPage') return resolve(new Response('<h1>Wi-Fi</h1>'));
        const [reply] = await Promise.all([reach(url, init), fate === 'twice' && reach(url, init)]);
        // Read now, so that no real I/O runs between steps.
        const body = await reply.json();
        const { ok, status, headers } = reply;
        travelling.push(async () =>
          fate === 'replyLost' ? lose() : resolve({ ok, status, headers, json: async () => body }),
        );
      });
    });
  }

  async function step(faultRate) {
    if (travelling.length === 0) return;
    const [arrive] = travelling.splice(random.below(travelling.length), 1);
    await arrive(random.chance(faultRate));
    await settle();
  }

  async function flush() {
    await settle();
    while (travelling.length > 0) await step(0);
  }

  return { send, step, flush };
}
