import { parseArgs } from 'node:util';
import { simulateSeeds } from './simulate';

const { values } = parseArgs({ options: { seed: { type: 'string' }, count: { type: 'string' } } });
const count = Number(values.count ?? (values.seed ? 1 : 10_000));

simulateSeeds(Number(values.seed ?? 1), count, (done, { stored, late, refused }) => {
  if (done % 250 !== 0 && done !== count) return;
  console.log(
    `${done} of ${count} seeds: ${stored} records stored once (${late} late), ${refused} under Needs attention`,
  );
}).catch((error) => {
  console.error(error);
  process.exit(1);
});
