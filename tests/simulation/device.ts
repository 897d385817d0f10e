import { createTill } from '@/services/till';
import { memoryStore } from '@/tests/support/device';
import { silentSocket } from '@/tests/support/inject-fetch';

const never = () => new Promise(() => {});

/** A device whose storage outlives its app. A crashed app gets no further: nothing that it awaits returns. */
export function simulatedDevice({ network, time, random }) {
  const stores = { keyValue: memoryStore(), vault: memoryStore(), bulk: memoryStore() };
  const device = {
    till: undefined,
    life: undefined,
    offline: false,
    diskFull: false,
    skew: 0,
    writesUntilCrash: Infinity,
  };

  function fenced(store, life) {
    const write = (change) => async (key, value) => {
      if (life.over) return never();
      if (device.diskFull && value !== undefined) throw new Error('disk full');
      await change(key, value);
      if (--device.writesUntilCrash > 0) return;
      life.over = true;
      return never();
    };
    return { ...store, setItem: write(store.setItem), removeItem: write(store.removeItem) };
  }

  device.restart = async () => {
    if (device.life) device.life.over = true;
    const life = (device.life = { over: false });
    device.writesUntilCrash = Infinity;
    device.till = createTill({
      ...Object.fromEntries(Object.entries(stores).map(([name, store]) => [name, fenced(store, life)])),
      watchOtherTabs() {},
      async fetch(url, init) {
        if (life.over) return never();
        if (device.offline) throw new TypeError('Failed to fetch');
        const arrival = network.send(url, init);
        await arrival.catch(() => {});
        return life.over ? never() : arrival;
      },
      openSocket: silentSocket,
      deviceTime: () => time.now + device.skew,
      newId: random.uuid,
      later: (task, delayMs) => time.later(() => life.over || task(), delayMs),
      serverAddress: () => 'http://simulated',
      language: () => 'en',
    });
    await device.till.start();
  };
  return device;
}
