import { authApi } from '@/domain/contract/auth';
import type { Endpoint, ReplyOf } from '@/domain/contract/endpoint';
import { wordRefusal } from '@/domain/refusal';
import type { Language } from '@/locales/strings';
import { needsSignIn, RequestFailure } from './failure';
import type { Keyring, TokenPair } from './keyring';
import type { Transport, WireRequest } from './transport';
import { fromWire, toWire, type CallInput } from './wire';

/** The app's one way to the server. */
export interface Client {
  /** Calls an endpoint as the signed-in user. */
  call<E extends Endpoint>(endpoint: E, input: CallInput<E>): Promise<ReplyOf<E>>;
  sendAs(userId: string | undefined, request: WireRequest): Promise<{ data: unknown }>;
}

interface ClientParts {
  transport: Transport;
  keyring: Keyring;
  language(): Language;
  currentUserId(): string | undefined;
  /** The server has rejected the user's refresh token. A network error never causes this. */
  onLapse(userId: string): void;
  onWrite(): void;
}

export function createClient({ transport, keyring, ...parts }: ClientParts): Client {
  const renewals = new Map<string, Promise<TokenPair>>();

  const lapsed = (): RequestFailure =>
    new RequestFailure(401, {
      code: 'sign_in_needed',
      message: wordRefusal('sign_in_needed', {}, parts.language()),
    });

  async function renew(userId: string, rejected: TokenPair | undefined): Promise<TokenPair> {
    const stored = await keyring.reread(userId);
    if (stored && stored.refreshToken !== rejected?.refreshToken) return stored;
    try {
      if (!stored) throw lapsed();
      const request = toWire(authApi.refresh, { body: { refreshToken: stored.refreshToken } });
      const tokens = fromWire(authApi.refresh, await transport.exchange(request));
      await keyring.put(userId, tokens);
      return tokens;
    } catch (error) {
      if (needsSignIn(error)) {
        await keyring.drop(userId);
        parts.onLapse(userId);
      }
      throw error;
    }
  }

  /** Requests that fail together share one renewal. */
  function renewOnce(userId: string, rejected: TokenPair | undefined): Promise<TokenPair> {
    const renewal = renewals.get(userId) ?? renew(userId, rejected).finally(() => renewals.delete(userId));
    renewals.set(userId, renewal);
    return renewal;
  }

  async function sendAs(userId: string | undefined, request: WireRequest): Promise<{ data: unknown }> {
    if (!userId) throw lapsed();
    const tokens = (await keyring.get(userId)) ?? (await renewOnce(userId, undefined));
    try {
      return await transport.exchange(request, tokens.accessToken);
    } catch (error) {
      if (!needsSignIn(error)) throw error;
      return transport.exchange(request, (await renewOnce(userId, tokens)).accessToken);
    }
  }

  return {
    sendAs,
    async call(endpoint, input) {
      const request = toWire(endpoint, input);
      if (endpoint.access === 'public') return fromWire(endpoint, await transport.exchange(request));
      const envelope = await sendAs(parts.currentUserId(), request);
      if (endpoint.method !== 'GET' && !endpoint.readOnly) parts.onWrite();
      return fromWire(endpoint, envelope);
    },
  };
}
