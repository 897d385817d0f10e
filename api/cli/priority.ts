import { constants, getPriority, setPriority } from 'node:os';

/** A process that is already lower stays so: only root may raise a priority. */
export function lowerPriority(pid: number): void {
  setPriority(pid, Math.max(getPriority(pid), constants.priority.PRIORITY_BELOW_NORMAL));
}
