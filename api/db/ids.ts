import { v7 } from 'uuid';

/** Ids rise with time, so that new rows land at the end of each index and break ties in arrival order. */
export function newId(): string {
  return v7();
}
