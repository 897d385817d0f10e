/** What was typed to turn one text into another. Empty for a deletion. */
export function insertedText(
  before: string,
  after: string,
  selected?: { start: number; end: number },
): string {
  // A key that replaces a selection may leave the text starting as it did.
  const replaced = selected && selected.end > selected.start ? selected : undefined;
  const shortest = Math.min(before.length, after.length);
  let head = 0;
  while (head < Math.min(shortest, replaced?.start ?? shortest) && before[head] === after[head]) head++;
  const mostTail = Math.min(shortest - head, before.length - (replaced?.end ?? 0));
  let tail = 0;
  while (tail < mostTail && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  return after.slice(head, after.length - tail);
}
