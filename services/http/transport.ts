import { createStore, type StoreApi } from 'zustand/vanilla';
import { CLOCK_HEADER, TILL_HEADER } from '@/domain/contract/sync';
import { wordRefusal } from '@/domain/refusal';
import type { TillClock } from '@/services/clock';
import type { Platform } from '@/services/platform';
import { NO_REPLY, RequestFailure, type ErrorBody } from './failure';

const DEFAULT_TIMEOUT_MS = 15_000;

/** A request in wire format. */
export interface WireRequest {
  method: string;
  /** Under /api, with its query string. */
  path: string;
  body?: unknown;
  timeoutMs?: number;
}

export interface Transport {
  /** Whether the last request got a reply from our API. */
  connection: StoreApi<{ online: boolean }>;
  /** Resolves with the reply's envelope, or rejects with a RequestFailure. */
  exchange(request: WireRequest, accessToken?: string): Promise<{ data: unknown }>;
}

type Envelope = { data?: unknown; error?: Partial<ErrorBody> } | null;

export function createTransport(platform: Platform, clock: TillClock, tillId: () => string): Transport {
  const connection = createStore(() => ({ online: true }));

  function markOnline(online: boolean): void {
    if (connection.getState().online !== online) connection.setState({ online });
  }

  async function post(request: WireRequest, accessToken: string | undefined): Promise<[Response, Envelope]> {
    const { method, path, body } = request;
    const isFile = body instanceof Uint8Array;
    const abort = new AbortController();
    const cancelTimeout = platform.later(() => abort.abort(), request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    const sentAt = platform.deviceTime();
    try {
      const response = await platform.fetch(`${platform.serverAddress()}/api${path}`, {
        method,
        signal: abort.signal,
        body: isFile ? (body as BodyInit) : JSON.stringify(body),
        headers: {
          'accept-language': platform.language(),
          [TILL_HEADER]: tillId(),
          ...(accessToken && { authorization: `Bearer ${accessToken}` }),
          ...(body !== undefined && {
            'content-type': isFile ? 'application/octet-stream' : 'application/json',
          }),
        },
      });
      const serverTime = Number(response.headers.get(CLOCK_HEADER));
      if (serverTime > 0) clock.observe(serverTime, sentAt, platform.deviceTime());
      return [response, await response.json()];
    } finally {
      cancelTimeout();
    }
  }

  return {
    connection,
    async exchange(request, accessToken) {
      const [response, envelope] = await post(request, accessToken).catch(() => []);
      const { code, message } = envelope?.error ?? {};
      if (response?.ok && envelope?.data !== undefined) {
        markOnline(true);
        return envelope as { data: unknown };
      }
      if (response && !response.ok && typeof code === 'string' && typeof message === 'string') {
        markOnline(true);
        throw new RequestFailure(response.status, { ...envelope?.error, code, message });
      }
      markOnline(false);
      throw new RequestFailure(NO_REPLY, {
        code: 'unreachable',
        message: wordRefusal('unreachable', {}, platform.language()),
      });
    },
  };
}
