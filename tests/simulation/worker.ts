import { simulate } from './simulate';

// scripts/simulate.ts starts one of these per core, and hands each a seed at a time.
process.on('message', async (seed) => {
  if (seed === 'stop') process.exit();
  process.send({ ready: true, counts: await simulate(seed) });
});
process.send({ ready: true });
