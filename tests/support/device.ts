import { randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';

export function memoryStore(initial = []) {
  const entries = new Map(initial);
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
  };
}

/** A till's platform in Node. Start a second till on the same one to restart the app. */
export function nodePlatform(address, overrides = {}) {
  return {
    keyValue: memoryStore(),
    watchOtherTabs: () => {},
    vault: memoryStore(),
    bulk: memoryStore(),
    fetch,
    openSocket: (url) => new WebSocket(url).on('error', () => {}),
    deviceTime: Date.now,
    newId: randomUUID,
    later(task, delayMs) {
      const timer = setTimeout(task, delayMs);
      return () => clearTimeout(timer);
    },
    serverAddress: () => address,
    language: () => 'en',
    ...overrides,
  };
}
