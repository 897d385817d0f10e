import { LIVE_PATH } from '@/domain/contract/sync';
import type { Platform } from '@/services/platform';

export interface Nudges {
  readonly connected: boolean;
  /** Opens the socket unless it is open. Call it after a fetch has shown that the token works. */
  connect(accessToken: string): void;
  stop(): void;
}

/** Calls `onNudge` when the server says that the store's data changed, and when the socket is lost. */
export function listenForNudges(platform: Platform, storeId: string, onNudge: () => void): Nudges {
  let socket: WebSocket | undefined;
  let connected = false;

  return {
    get connected() {
      return connected;
    },
    connect(token) {
      if (socket) return;
      const opened = (socket = platform.openSocket(
        `${platform.serverAddress().replace(/^http/, 'ws')}/api${LIVE_PATH}`,
      ));
      opened.onopen = () => opened.send(JSON.stringify({ token, storeId }));
      opened.onmessage = () => {
        connected = true;
        onNudge();
      };
      opened.onclose = () => {
        const wasConnected = connected;
        [socket, connected] = [undefined, false];
        if (wasConnected) onNudge();
      };
    },
    stop() {
      if (!socket) return;
      socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
}
