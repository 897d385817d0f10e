import { expect, it } from 'vitest';
import { simulateSeeds } from './simulate';

const SEEDS_PER_TEST = 50;

it.each([1, 51, 101, 151, 201, 251])(
  'loses and doubles nothing through outages, from seed %i',
  async (first) => {
    const totals = await simulateSeeds(first, SEEDS_PER_TEST);
    // Seeds that never met a late or refused record would prove little.
    for (const count of Object.values(totals)) expect(count).toBeGreaterThan(0);
  },
  600_000,
);
