import { expect, it } from 'vitest';
import { simulate } from './simulate';

const SEEDS_PER_TEST = 50;

it.each([1, 51, 101, 151, 201, 251])(
  'loses and doubles nothing through outages, from seed %i',
  async (first) => {
    const totals = { stored: 0, late: 0, refused: 0 };
    for (let seed = first; seed < first + SEEDS_PER_TEST; seed++)
      for (const [name, count] of Object.entries(await simulate(seed))) totals[name] += count;
    // Seeds that never met a late or refused record would prove little.
    for (const count of Object.values(totals)) expect(count).toBeGreaterThan(0);
  },
  600_000,
);
