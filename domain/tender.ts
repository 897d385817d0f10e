import { sumOf } from './fixed-point';
import type { Minor } from './money';
import type { Method, PaymentLine } from './payments';

const SMALL_SUM = 2000;
const NOTES_FOR_SMALL_SUMS = [500, 1000, 2000, 5000];
const NOTES = [1000, 5000, 10_000, 20_000, 50_000];

/** What is left to pay. Below zero, it is the change. */
export function stillDue(total: Minor, lines: readonly PaymentLine[]): Minor {
  return total - sumOf(lines, (line) => line.amount);
}

/** What one method has to cover, given the others. */
export function dueIn(method: Method, total: Minor, lines: readonly PaymentLine[]): Minor {
  const others = lines.filter((line) => line.method !== method);
  return Math.max(0, stillDue(total, others));
}

/** Choosing a method gives it what is left to pay. If one other line pays everything, it takes that line's place. */
export function chooseMethod(total: Minor, lines: readonly PaymentLine[], method: Method): PaymentLine[] {
  const left = stillDue(total, lines);
  if (lines.some((line) => line.method === method)) {
    return lines.map((line) =>
      line.method === method && left > 0 ? { method, amount: line.amount + left } : line,
    );
  }
  const filled = lines.filter((line) => line.amount > 0);
  if (filled.length === 1 && left <= 0) return [{ method, amount: total }];
  return [...filled, { method, amount: Math.max(0, left) }];
}

/** The three round sums that a customer is likeliest to hand over. */
export function suggestedNotes(due: Minor): Minor[] {
  const sums = (due < SMALL_SUM ? NOTES_FOR_SMALL_SUMS : NOTES).map((note) => Math.ceil(due / note) * note);
  return [...new Set(sums)]
    .filter((sum) => sum > due)
    .sort((a, b) => a - b)
    .slice(0, 3);
}
