import type { StoreApi } from 'zustand/vanilla';
import { authApi, type Credentials } from '@/domain/contract/auth';
import type { Endpoint } from '@/domain/contract/endpoint';
import type { QueueKind } from '@/domain/contract/refused-items';
import type { StaffUser } from '@/domain/contract/staff';
import type { Instant } from '@/domain/day';
import type { Minor } from '@/domain/money';
import { Refusal } from '@/domain/refusal';
import { createAccount, type Account } from './account';
import { createClock } from './clock';
import { createClient, type Client } from './http/client';
import { createKeyring } from './http/keyring';
import { createTransport, type Transport } from './http/transport';
import { toWire, type CallInput } from './http/wire';
import { fetchTillNumber, loadTillId, nextReceiptNo } from './identity';
import type { Platform } from './platform';
import { createAttention, type Attention } from './queue/attention';
import type { NewItem, QueueItem } from './queue/item';
import { createQueueItems } from './queue/items';
import { createQueue, type Queue } from './queue/queue';
import { createReplica, type Replica } from './replica/replica';

const REVIEW_GAP_MS = 5000;

export type TillEvent =
  | { type: 'stored'; item: QueueItem; reply: unknown }
  | { type: 'refused'; item: QueueItem }
  /** A direct request changed something on the server. */
  | { type: 'wrote' };

/** One device's sign-in, queue and copy of the store, with no React and no platform code. */
export interface Till {
  account: StoreApi<Account>;
  connection: Transport['connection'];
  client: Client;
  queue: Queue;
  attention: Attention;
  replica: Replica;
  now(): Instant;
  /** What to add to a time that was read from the device's own clock. */
  clockOffset(): number;
  newId(): string;
  nextReceiptNo(): Promise<string>;
  /** Describes a write by the signed-in user in the chosen store, ready for the queue. */
  itemFor<E extends Endpoint>(kind: QueueKind, endpoint: E, input: CallInput<E>, amount: Minor): NewItem;
  listen(listener: (event: TillEvent) => void): () => void;
  start(): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** Takes new tokens for a user who stays signed in. */
  replaceTokens(credentials: Credentials): Promise<void>;
  signOut(): Promise<void>;
  chooseStore(storeId: string | undefined): Promise<void>;
  /** The network may have come or gone: finds out without waiting for a timer. */
  retryNow(): void;
  stop(): void;
}

export function createTill(platform: Platform): Till {
  const account = createAccount(platform);
  const listeners = new Set<(event: TillEvent) => void>();
  const currentUser = (): StaffUser | undefined => account.state.getState().user;
  const userId = (): string | undefined => currentUser()?.id;
  let tillId = '';
  let reviewedAt = -Infinity;

  function emit(event: TillEvent): void {
    for (const listener of listeners) listener(event);
  }

  function onStored(stored: QueueItem[], reply?: unknown): void {
    replica.acknowledge(stored);
    for (const item of stored) emit({ type: 'stored', item, reply });
  }

  /** A user who has signed out keeps a credential only while their items wait. */
  async function releaseCredential(id: string): Promise<void> {
    const isNeeded = (): boolean =>
      id === userId() || queue.state.getState().waiting.some((item) => item.makerId === id);
    if (isNeeded()) return;
    await attention.review();
    const tokens = await keyring.get(id);
    if (isNeeded() || !tokens) return;
    await keyring.drop(id);
    client.call(authApi.logout, { body: { refreshToken: tokens.refreshToken } }).catch(() => undefined);
  }

  function onFetched(user: StaffUser): void {
    const before = account.state.getState();
    if (user.id === before.user?.id && JSON.stringify(user) !== JSON.stringify(before.user)) {
      void account.set(user, before.storeId);
    }
    if (Math.abs(platform.deviceTime() - reviewedAt) < REVIEW_GAP_MS) return;
    reviewedAt = platform.deviceTime();
    void attention.review();
  }

  const clock = createClock(platform);
  const keyring = createKeyring(platform.vault);
  const transport = createTransport(platform, clock, () => tillId);
  const client = createClient({
    transport,
    keyring,
    language: platform.language,
    currentUserId: userId,
    onLapse: (id) => void (id === userId() && account.set(undefined, undefined)),
    onWrite() {
      void replica.pull();
      emit({ type: 'wrote' });
    },
  });
  const items = createQueueItems(platform.keyValue);
  const attention = createAttention({
    client,
    items,
    currentUserId: userId,
    openSessionIn: (storeId) =>
      storeId === account.state.getState().storeId ? replica.openRegister()?.id : undefined,
    onResent(item, reply) {
      onStored([item], reply);
      emit({ type: 'wrote' });
    },
  });
  const queue = createQueue(platform, client, items, {
    isOnline: () => transport.connection.getState().online,
    onStored,
    onRefused(item) {
      void attention.review();
      emit({ type: 'refused', item });
    },
  });
  const replica = createReplica({
    platform,
    client,
    queue,
    now: clock.now,
    userId,
    accessToken: async () => (await keyring.get(userId() ?? ''))?.accessToken,
    beforeReload: () => fetchTillNumber(platform, client),
    onFetched,
    onStoreLost: () => void account.set(currentUser(), undefined),
  });

  account.state.subscribe(({ user, storeId }, before) => {
    if (user?.id !== before.user?.id) replica.follow(undefined);
    replica.follow(storeId);
  });
  transport.connection.subscribe(({ online }) => void (online && queue.drain()));
  queue.state.subscribe(({ waiting }, before) => {
    if (waiting.length >= before.waiting.length) return;
    for (const id of new Set(before.waiting.map((item) => item.makerId))) void releaseCredential(id);
  });

  return {
    account: account.state,
    connection: transport.connection,
    client,
    queue,
    attention,
    replica,
    now: clock.now,
    clockOffset: clock.offset,
    newId: platform.newId,
    nextReceiptNo: () => nextReceiptNo(platform),

    itemFor(kind, endpoint, input, amount) {
      const { user, storeId } = account.state.getState();
      if (!user || !storeId) throw new Refusal('sign_in_needed');
      const { path, body } = toWire(endpoint, input) as { path: string; body: { clientRef: string } };
      const maker = { makerId: user.id, makerName: user.displayName };
      return { ref: body.clientRef, kind, ...maker, storeId, at: clock.now(), amount, path, body };
    },

    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    async start() {
      [tillId] = await Promise.all([loadTillId(platform), clock.load(), items.load()]);
      await account.load();
      void queue.drain();
    },

    async signIn(credentials) {
      await keyring.put(credentials.user.id, credentials);
      await account.set(credentials.user, undefined);
      void queue.drain();
    },

    replaceTokens: (credentials) => keyring.put(credentials.user.id, credentials),

    async signOut() {
      const id = userId();
      await account.set(undefined, undefined);
      if (id) await releaseCredential(id);
    },

    chooseStore: (storeId) => account.set(currentUser(), storeId),

    retryNow() {
      void queue.drain();
      void replica.pull();
    },

    stop() {
      queue.stop();
      replica.follow(undefined);
    },
  };
}
