import { getSystemErrorMap } from 'node:util';

/** Why something failed, on one line and without a system call's jargon. */
export function causeOf(error: unknown): string {
  if (error instanceof AggregateError) return causeOf(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  const { errno } = error as NodeJS.ErrnoException;
  return ((errno && getSystemErrorMap().get(errno)?.[1]) || error.message).replace(/\s*\n\s*/g, ' ');
}

/** Runs a step, and words its failure as "Cannot <goal>: <cause>." */
export async function attempt<Result>(goal: string, step: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    throw new Error(`Cannot ${goal}: ${causeOf(error).replace(/\.$/, '')}.`);
  }
}
