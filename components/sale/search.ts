import type { TillProduct } from '@/domain/catalogue';
import { till } from '@/services/device';
import { useSelling } from '@/stores/selling';

export const MOST_RESULTS = 15;

export function resultsFor(query: string): TillProduct[] {
  return till.replica.state.getState().catalogue.suggest(query, MOST_RESULTS);
}

/** The result that Enter takes, or -1. Digits choose none by themselves: part of a code could be any product's. */
export function chosenIndex(query: string, reached: { query: string; index: number } | undefined): number {
  if (reached?.query === query) return reached.index;
  return /^\d+$/.test(query) ? -1 : 0;
}

export function searchFor(query: string): void {
  // Enter empties the field before it hands the text over, so the choice outlives an empty query.
  useSelling.setState(query ? { query, reached: undefined } : { query });
}

export function moveChoice(by: 1 | -1): void {
  const { query, reached } = useSelling.getState();
  const index = Math.max(0, Math.min(resultsFor(query).length - 1, chosenIndex(query, reached) + by));
  useSelling.setState({ reached: { query, index } });
}
