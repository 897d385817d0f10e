import { SLOW_PARTS, USUAL_PARTS } from './test-parts';
import { NONE, type Counts } from './test-reports';

const PARTS = { ...USUAL_PARTS, ...SLOW_PARTS };

function tally({ passed, failed, skipped }: Counts): string {
  if (passed + skipped === 0) return failed > 0 ? 'FAILED' : 'ok';
  return `${failed > 0 ? 'FAILED' : 'ok'} (pass ${passed}, fail ${failed}, skip ${skipped})`;
}

/** `npm test`, `npm test -- lint types`, or `npm test -- unit api/sales`: what follows the names goes to the tool. */
export default async function test(args: string[]): Promise<void> {
  const firstOther = args.findIndex((arg) => !Object.hasOwn(PARTS, arg));
  if (firstOther === 0) throw new Error(`Name a part of the tests first: ${Object.keys(PARTS).join(', ')}.`);
  const named = firstOther < 0 ? args : args.slice(0, firstOther);

  const summary: string[] = [];
  let [passed, failed] = [0, 0];
  for (const name of named.length > 0 ? named : Object.keys(USUAL_PARTS)) {
    console.log(`\n== ${name} ==`);
    const counts = await PARTS[name]!(args.slice(named.length)).catch((error: Error) => {
      console.error(error.message);
      return { ...NONE, failed: 1 };
    });
    summary.push(`${name.padEnd(8)} ${tally(counts)}`, ...counts.failures.map((title) => `  - ${title}`));
    passed += counts.passed;
    failed += counts.failed;
  }
  console.log(`\n${summary.join('\n')}\n\n${passed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
}
