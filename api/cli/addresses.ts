import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { isLoopback } from '@/domain/server-link';

type Interfaces = ReturnType<typeof networkInterfaces>;

const EVERY_INTERFACE = ['0.0.0.0', '::'];
const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vboxnet|vEthernet|VirtualBox|VMware|u?tun|tap|wg|tailscale)/;

/** This computer's addresses. The first is the likeliest to be on the shop's network. */
function networkAddresses(interfaces: Interfaces = networkInterfaces()): string[] {
  return Object.entries(interfaces)
    .sort(([a], [b]) => Number(VIRTUAL.test(a)) - Number(VIRTUAL.test(b)))
    .flatMap(([, addresses]) => addresses ?? [])
    .filter(
      ({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith('169.254.'),
    )
    .map(({ address }) => address);
}

/** Where a listening server is reached: from this computer, and from other devices. */
export function urlsOf(
  { scheme, host, port }: { scheme: string; host: string; port: number },
  interfaces?: Interfaces,
): { local: string; network: string[] } {
  const url = (name: string): string => `${scheme}://${isIPv6(name) ? `[${name}]` : name}:${port}`;
  if (EVERY_INTERFACE.includes(host)) {
    return { local: url('127.0.0.1'), network: networkAddresses(interfaces).map(url) };
  }
  return { local: url(host), network: isLoopback(host) ? [] : [url(host)] };
}
