import { errorReply, injectFetch } from './inject-fetch';
import { setUpShop, startServer } from './shop';

const FIXED_TOKEN = 'stand-in-token';

const FAULTS = {
  401: async () => errorReply(401, 'sign_in_needed'),
  403: async () => errorReply(403, 'forbidden'),
  408: async () => errorReply(408, 'timed_out'),
  429: async () => errorReply(429, 'too_many_attempts'),
  500: async () => errorReply(500, 'server_fault'),
  offline: () => Promise.reject(new TypeError('Failed to fetch')),
  timeout: (signal) =>
    new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason))),
  loginPage: async () => new Response('<h1>Sign in to the Wi-Fi</h1>'),
  loginJson: async () => Response.json({ data: 'Sign in to the Wi-Fi' }),
  proxyNotFound: async () => new Response('Not Found', { status: 404 }),
};

/**
 * The stand-in backend: the real routes over an empty database, with a fixed token for a chosen role. Set
 * `fault` to a key of FAULTS, or to 'lostReply', to have every request meet it.
 */
export async function startStandIn({ role = 'cashier', ...options } = {}) {
  const shop = await setUpShop(await startServer(options));
  const { user } = role === 'admin' ? shop.admin : await shop.addStaff(role);
  const reach = injectFetch(shop.app);

  const standIn = {
    ...shop,
    fault: undefined,
    credentials: { accessToken: FIXED_TOKEN, refreshToken: FIXED_TOKEN, user },
    async fetch(url, init) {
      if (standIn.fault in FAULTS) return FAULTS[standIn.fault](init.signal);
      const headers = { ...init.headers };
      if (headers.authorization === `Bearer ${FIXED_TOKEN}`)
        headers.authorization = `Bearer ${await shop.tokens.issue(user.id)}`;
      const reply = await reach(url, { ...init, headers });
      return standIn.fault === 'lostReply' ? FAULTS.offline() : reply;
    },
  };
  return standIn;
}
