import { LIVE_PATH } from '@/domain/contract/sync';
import type { Platform } from '@/services/platform';

export interface Nudges {
  readonly connected: boolean;
  /** Opens the socket unless it is open already, as asked. Call it after a fetch has shown that the token works. */
  connect(accessToken: string, everyStore: boolean): void;
  stop(): void;
}

/** Calls `onNudge` when the server says that the store's data changed, and when the socket is lost. */
export function listenForNudges(platform: Platform, storeId: string, onNudge: () => void): Nudges {
  let socket: WebSocket | undefined;
  let connected = false;
  let hearsEveryStore = false;

  function stop(): void {
    if (!socket) return;
    socket.onmessage = socket.onclose = null;
    socket.close();
    [socket, connected] = [undefined, false];
  }

  return {
    get connected() {
      return connected;
    },
    connect(token, everyStore) {
      if (everyStore !== hearsEveryStore) stop();
      if (socket) return;
      hearsEveryStore = everyStore;
      const opened = (socket = platform.openSocket(
        `${platform.serverAddress().replace(/^http/, 'ws')}/api${LIVE_PATH}`,
      ));
      opened.onopen = () => opened.send(JSON.stringify({ token, storeId, everyStore }));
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
    stop,
  };
}
