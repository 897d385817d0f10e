import { runNode, tool } from './tools';

export default async function format(paths: string[]): Promise<void> {
  const targets = paths.length > 0 ? paths : ['.'];
  process.exitCode = await runNode([tool('prettier'), '--write', '--list-different', ...targets]);
}
