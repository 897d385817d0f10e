export interface Dice {
  below(limit: number): number;
  oneIn(times: number): boolean;
  pick<Item>(items: readonly Item[], weightOf?: (item: Item) => number): Item;
}

/** The same seed gives the same rolls. */
export function seededDice(seed: number): Dice {
  let state = seed;
  const below = (limit: number): number => (state = (state * 48_271) % 2_147_483_647) % limit;
  return {
    below,
    oneIn: (times) => below(times) === 0,
    pick(items, weightOf = () => 1) {
      let left = below(items.reduce((total, item) => total + weightOf(item), 0));
      return items.find((item) => (left -= weightOf(item)) < 0)!;
    },
  };
}
