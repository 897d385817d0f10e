import type { Readable } from 'node:stream';
import { launch } from './start';
import { exitCodeOf, EXPO_ENV, startNode, tool } from './tools';

/** The address that the server announces for other devices. */
function announcedAddress(output: Readable): Promise<string | undefined> {
  return new Promise((resolve) => {
    let text = '';
    output.on('data', function listen(chunk: Buffer) {
      text += chunk;
      if (!text.includes('is ready at')) return;
      output.off('data', listen);
      resolve(/On other devices: (\S+)/.exec(text)?.[1]);
    });
    output.on('end', () => resolve(undefined));
  });
}

/** Serves the shop's network and starts Expo with that address. Either one's end stops the other. */
export default async function phone(args: string[]): Promise<void> {
  const server = await launch(['--lan', ...args], { stdio: ['ignore', 'pipe', 'inherit'] });
  const serverEnded = exitCodeOf(server);
  server.stdout!.pipe(process.stdout);
  const address = await announcedAddress(server.stdout!);
  if (!address) {
    server.kill();
    await serverEnded;
    throw new Error('Expo was not started, because there is no server that a phone could reach.');
  }

  console.log('\nThe code above opens the app in a browser. The one below opens it in Expo Go.\n');
  const expo = startNode([tool('expo'), 'start', '--go'], {
    env: { ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: address },
  });
  const ends = [serverEnded, exitCodeOf(expo)];
  process.exitCode = await Promise.race(ends);
  server.kill();
  expo.kill();
  await Promise.all(ends);
}
