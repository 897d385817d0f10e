import { version } from '@/package.json';
import { causeOf } from './failure';
import { keepHeapSmall } from './memory';
import { readInvocation, type Settings } from './settings';
import { USAGE } from './usage';

interface Command {
  /** As in the usage text: <needed> or [optional]. */
  operand?: string;
  load(): Promise<(settings: Settings, operand: string) => Promise<void>>;
}

const COMMANDS = new Map<string, Command>([
  ['serve', { load: async () => (await import('./serve')).serveCommand }],
  ['backup', { operand: '[file]', load: async () => (await import('./backups')).backupCommand }],
  ['restore', { operand: '<file>', load: async () => (await import('./backups')).restoreCommand }],
  ['check', { load: async () => (await import('./check')).checkCommand }],
  [
    'reset-password',
    { operand: '<email>', load: async () => (await import('./reset-password')).resetPasswordCommand },
  ],
]);

async function main(): Promise<void> {
  const { command: name, operands, settings } = readInvocation(process.argv.slice(2), process.env);
  if (name === 'help') return console.log(USAGE);
  if (name === 'version') return console.log(version);

  const command = COMMANDS.get(name);
  if (!command) throw new Error(`There is no command "${name}". See barcode-store --help.`);
  const { operand = '' } = command;
  if (operands.length > (operand ? 1 : 0) || (operand.startsWith('<') && !operands[0])) {
    throw new Error(`Usage: barcode-store ${name} ${operand}`.trim());
  }
  const chosen = settings();
  await (
    await command.load()
  )(chosen, operands[0] ?? '');
}

// Whatever this program writes holds the shop's data.
process.umask(0o077);
// A log on a full disk, or a closed terminal, must not end the server.
for (const stream of [process.stdout, process.stderr]) stream.on('error', () => undefined);

keepHeapSmall();

void main()
  .catch((error) => {
    console.error(causeOf(error));
    process.exitCode = 1;
  })
  // Sockets may linger, so the process ends itself once its output has gone.
  .then(() => process.stdout.write('', () => process.stderr.write('', () => process.exit())));
