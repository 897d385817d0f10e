import { createHash } from 'node:crypto';
import { v4 } from 'uuid';

export function seededRandom(seed) {
  let draws = 0;
  const bytes = () => createHash('md5').update(`${seed}:${draws++}`).digest();
  const fraction = () => bytes().readUInt32BE() / 2 ** 32;
  const below = (limit) => Math.floor(fraction() * limit);
  return {
    below,
    chance: (rate) => fraction() < rate,
    pick: (items) => items[below(items.length)],
    uuid: () => v4({ random: bytes() }),
  };
}
