import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';

/** Just enough of an SMTP server, on loopback, to take letters or to refuse their recipients. */
export async function smtpStandIn({ refuse = false } = {}) {
  const commands = [];
  const letters = [];
  const replies = {
    EHLO: '250-stand-in\r\n250 AUTH PLAIN',
    AUTH: '235 Welcome',
    RCPT: refuse ? '550 No such mailbox' : '250 OK',
    DATA: '354 Go on',
  };
  const server = createServer((socket) => {
    let letter;
    socket.write('220 stand-in\r\n');
    createInterface({ input: socket, crlfDelay: Infinity })
      .on('error', () => socket.destroy())
      .on('line', (line) => {
        if (letter && line !== '.') return void letter.push(line);
        if (letter) letters.push(letter.join('\n'));
        commands.push(line);
        letter = line === 'DATA' ? [] : undefined;
        socket.write(`${replies[line.slice(0, 4)] ?? '250 OK'}\r\n`);
      });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { commands, letters, port: (server.address() as AddressInfo).port };
}
