import { nameOf } from './data';
import type { Settings } from './settings';

/** What the server prints once it is ready. */
export async function welcome(
  { location, backupDir, lan }: Settings,
  { local, network }: { local: string; network: string[] },
  setupCode: string | undefined,
): Promise<string> {
  const lines = [`Barcode Store is ready at ${local}`, `Data: ${nameOf(location)}`];
  if ('file' in location) lines.push(`Backups: ${backupDir}`);
  if (network[0]) {
    lines.push(`On other devices: ${network.join(' or ')}`);
    if (lan)
      lines.push(await (await import('qrcode')).toString(network[0], { type: 'terminal', small: true }));
  } else {
    lines.push(
      lan ? 'No network address was found.' : 'Only this computer can reach it. Add --lan for other devices.',
    );
  }
  if (setupCode)
    lines.push(`Open it to create your business. Another device needs the set-up code ${setupCode}`);
  return lines.join('\n');
}
