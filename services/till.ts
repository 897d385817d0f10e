import { createStore, type StoreApi } from 'zustand/vanilla';
import { authApi, type Credentials } from '@/domain/contract/auth';
import type { Endpoint } from '@/domain/contract/endpoint';
import type { StaffUser } from '@/domain/contract/staff';
import type { Instant } from '@/domain/day';
import type { Minor } from '@/domain/money';
import { Refusal } from '@/domain/refusal';
import { createClock } from './clock';
import { createClient, type Client } from './http/client';
import { createKeyring } from './http/keyring';
import { createTransport, type Transport } from './http/transport';
import { toWire, type CallInput } from './http/wire';
import { fetchTillNumber, loadTillId, nextReceiptNo } from './identity';
import type { Platform } from './platform';
import type { QueueItem, QueueKind } from './queue/item';
import { createQueue, type NewItem, type Queue } from './queue/queue';
import { createReplica, type Replica } from './replica/replica';
import { readCached } from './storage/types';

const ACCOUNT_KEY = 'account';

export interface Account {
  /** False until the saved sign-in has been read. */
  loaded: boolean;
  user: StaffUser | undefined;
  storeId: string | undefined;
}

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
  replica: Replica;
  now(): Instant;
  newId(): string;
  nextReceiptNo(): Promise<string>;
  /** Describes a write by the signed-in user in the chosen store, ready for the queue. */
  itemFor<E extends Endpoint>(kind: QueueKind, endpoint: E, input: CallInput<E>, amount: Minor): NewItem;
  listen(listener: (event: TillEvent) => void): () => void;
  start(): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  signOut(): Promise<void>;
  chooseStore(storeId: string | undefined): Promise<void>;
  /** The network may have come or gone: finds out without waiting for a timer. */
  retryNow(): void;
  stop(): void;
}

export function createTill(platform: Platform): Till {
  const account = createStore<Account>(() => ({ loaded: false, user: undefined, storeId: undefined }));
  const listeners = new Set<(event: TillEvent) => void>();
  const userId = (): string | undefined => account.getState().user?.id;
  let tillId = '';

  function emit(event: TillEvent): void {
    if (event.type !== 'refused') void replica.pull();
    for (const listener of listeners) listener(event);
  }

  async function setAccount(user: StaffUser | undefined, storeId: string | undefined): Promise<void> {
    account.setState({ loaded: true, user, storeId });
    replica.follow(storeId);
    await platform.keyValue.setItem(ACCOUNT_KEY, JSON.stringify({ user, storeId }));
  }

  /** A user who has signed out keeps a credential only while their items wait. */
  async function releaseCredential(id: string): Promise<void> {
    if (id === userId() || queue.state.getState().waiting.some((item) => item.makerId === id)) return;
    const tokens = await keyring.get(id);
    await keyring.drop(id);
    if (tokens)
      client.call(authApi.logout, { body: { refreshToken: tokens.refreshToken } }).catch(() => undefined);
  }

  const clock = createClock(platform);
  const keyring = createKeyring(platform.vault);
  const transport = createTransport(platform, clock, () => tillId);
  const client = createClient({
    transport,
    keyring,
    language: platform.language,
    currentUserId: userId,
    onLapse: (id) => void (id === userId() && setAccount(undefined, undefined)),
    onWrite: () => emit({ type: 'wrote' }),
  });
  const queue = createQueue(platform, client, {
    onStored(item, reply) {
      replica.acknowledge(item);
      emit({ type: 'stored', item, reply });
    },
    onRefused: (item) => emit({ type: 'refused', item }),
  });
  const replica = createReplica({
    platform,
    client,
    queue,
    now: clock.now,
    accessToken: async () => (await keyring.get(userId() ?? ''))?.accessToken,
    beforeReload: () => fetchTillNumber(platform, client),
    onUser(user) {
      const before = account.getState();
      if (user.id === before.user?.id && JSON.stringify(user) !== JSON.stringify(before.user)) {
        void setAccount(user, before.storeId);
      }
    },
  });

  transport.connection.subscribe(({ online }) => void (online && queue.drain()));
  queue.state.subscribe(({ waiting }, before) => {
    if (waiting.length >= before.waiting.length) return;
    for (const id of new Set(before.waiting.map((item) => item.makerId))) void releaseCredential(id);
  });

  return {
    account,
    connection: transport.connection,
    client,
    queue,
    replica,
    now: clock.now,
    newId: platform.newId,
    nextReceiptNo: () => nextReceiptNo(platform),

    itemFor(kind, endpoint, input, amount) {
      const { user, storeId } = account.getState();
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
      const saved = await readCached<Account>(platform.keyValue, ACCOUNT_KEY);
      [tillId] = await Promise.all([loadTillId(platform), clock.load(), queue.load()]);
      account.setState({ loaded: true, user: saved?.user, storeId: saved?.storeId });
      replica.follow(saved?.storeId);
      void queue.drain();
    },

    async signIn(credentials) {
      await keyring.put(credentials.user.id, credentials);
      await setAccount(credentials.user, undefined);
      void queue.drain();
    },

    async signOut() {
      const id = userId();
      await setAccount(undefined, undefined);
      if (id) await releaseCredential(id);
    },

    chooseStore: (storeId) => setAccount(account.getState().user, storeId),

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
