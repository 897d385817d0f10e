import type { Activity } from './offline-app';

const IN_USE_LOCK = 'till-in-use';
const QUIET_MS = 30_000;
const CHECK_EVERY_MS = 2000;
const LOOK_FOR_UPDATE_EVERY_MS = 15 * 60_000;

/** Over plain HTTP there is no service worker, but the browser's cache still gives an open app the files it loads late. */
async function warmBrowserCache(): Promise<void> {
  const files: string[] = await (await fetch('/app-files.json')).json();
  for (const file of files) await (await fetch(file, { priority: 'low' })).blob();
}

/** Holds a lock, which every tab shares, for as long as a reload would disturb this one. Returns the check. */
function holdWhileInUse(activity: Activity): () => void {
  let lastInputAt: number | undefined;
  let release: (() => void) | undefined;

  function letGo(): void {
    release?.();
    release = undefined;
  }

  function check(): void {
    const working =
      lastInputAt !== undefined && (performance.now() - lastInputAt < QUIET_MS || !activity.atRest());
    if (!working && !activity.inMidSale()) {
      letGo();
    } else if (!release) {
      const held = new Promise<void>((resolve) => (release = resolve));
      // Chromium refuses a lock that falls due during printing. The next check asks again.
      navigator.locks.request(IN_USE_LOCK, { mode: 'shared' }, () => held).catch(letGo);
    }
  }

  function onInput(): void {
    lastInputAt = performance.now();
    if (!release) check();
  }

  for (const type of ['keydown', 'pointerdown']) window.addEventListener(type, onInput, { capture: true });
  return check;
}

/** Reloads as a new version once one is installed and no tab is in use. */
function takeNewVersions(activity: Activity): void {
  const workers = navigator.serviceWorker;
  let controlled = Boolean(workers.controller);
  const checkUse = holdWhileInUse(activity);
  workers.addEventListener('controllerchange', () => {
    if (controlled) window.location.reload();
    controlled = true;
  });

  void workers.ready.then((registration) =>
    setInterval(() => {
      checkUse();
      if (!registration.waiting) return;
      navigator.locks
        .request(IN_USE_LOCK, { ifAvailable: true }, (lock) => {
          if (lock) registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
        })
        .catch(() => undefined);
    }, CHECK_EVERY_MS),
  );
}

async function installLatest(): Promise<void> {
  await navigator.serviceWorker.register('/sw.js');
  await (await navigator.serviceWorker.ready).update();
}

/** Keeps the app and its data on this device, and takes a new version once no tab is in use. */
export function keepAppOffline(activity: Activity): void {
  if (__DEV__) return;
  // Without it, a browser that is short of space may clear the queue.
  navigator.storage?.persist?.().catch(() => undefined);
  if ('serviceWorker' in navigator) takeNewVersions(activity);

  // It is repeated, because an outage can cut an installation short.
  const fetchApp = (): void =>
    void installLatest()
      .catch(warmBrowserCache)
      .catch(() => undefined);
  fetchApp();
  setInterval(fetchApp, LOOK_FOR_UPDATE_EVERY_MS);
  activity.onReconnect(fetchApp);
}
