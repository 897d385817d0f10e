import type { Clock } from '@/api/db/database';
import { MINUTE, type Instant } from '@/domain/day';
import { Refusal } from '@/domain/refusal';

const WINDOW = 15 * MINUTE;
const FAILURES_PER_ADDRESS_AND_ACCOUNT = 8;
/** Higher, since a shop's tills may share an address, and a stranger should not easily lock a user out. */
const FAILURES_PER_ADDRESS_OR_ACCOUNT = 40;
const MOST_KEYS = 50_000;

/** Runs a check of a secret. A refusal counts as a failure, and too many of those get 429 for a while. */
export type Throttle = <Result>(
  who: { address: string; account: string },
  check: () => Promise<Result>,
) => Promise<Result>;

export function createThrottle(clock: Clock): Throttle {
  const failures = new Map<string, Instant[]>();
  const turns = new Map<string, Promise<unknown>>();
  const recent = (key: string): Instant[] => failures.get(key)?.filter((at) => at > clock() - WINDOW) ?? [];

  function countFailure(key: string): void {
    const times = [...recent(key), clock()];
    failures.delete(key);
    failures.set(key, times);
    if (failures.size > MOST_KEYS) failures.delete(failures.keys().next().value!);
  }

  const attempt: Throttle = async ({ address, account }, check) => {
    const pair = `pair ${address} ${account}`;
    const limits = {
      [pair]: FAILURES_PER_ADDRESS_AND_ACCOUNT,
      [`address ${address}`]: FAILURES_PER_ADDRESS_OR_ACCOUNT,
      [`account ${account}`]: FAILURES_PER_ADDRESS_OR_ACCOUNT,
    };
    const blocking = Object.entries(limits).flatMap(([key, limit]) => recent(key).at(-limit) ?? []);
    if (blocking.length > 0) {
      const minutes = Math.ceil((Math.max(...blocking) + WINDOW - clock()) / MINUTE);
      throw new Refusal('too_many_attempts', { minutes }, { status: 429 });
    }
    try {
      const result = await check();
      failures.delete(pair);
      return result;
    } catch (error) {
      if (error instanceof Refusal) Object.keys(limits).forEach(countFailure);
      throw error;
    }
  };

  // An address's attempts take turns, or a burst would all pass before the first failure was counted.
  return (who, check) => {
    const outcome = Promise.resolve(turns.get(who.address)).then(() => attempt(who, check));
    const endTurn = (): void => void (turns.get(who.address) === turn && turns.delete(who.address));
    const turn = outcome.then(endTurn, endTurn);
    turns.set(who.address, turn);
    return outcome;
  };
}
