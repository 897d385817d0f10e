/** Lets everything that is ready run, short of timers and the network. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** A clock and timers that move only when told to. */
export function virtualTime(start) {
  const timers = new Set();
  const time = {
    now: start,
    later(task, delayMs) {
      const timer = { task, at: time.now + delayMs };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Jumps ahead, as a device does on waking, and fires each timer that is due once. */
    async advance(milliseconds) {
      time.now += milliseconds;
      for (const timer of [...timers].filter(({ at }) => at <= time.now).sort((a, b) => a.at - b.at)) {
        if (timers.delete(timer)) timer.task();
      }
      await settle();
    },
  };
  return time;
}
