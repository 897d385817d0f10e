import * as z from 'zod';

const HAS_SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
/** A number, a bare name or a .local name: a machine in the shop, which has no certificate. */
const IN_THE_SHOP = /^([\d.]+|[^./]+|[^/]+\.local)(:\d+)?(\/|$)/i;
const LOOPBACK = /^(localhost|\[?::1\]?|(::ffff:)?127(\.\d+){3})$/;

function webAddress(text: string): URL | undefined {
  try {
    const url = new URL(text);
    return /^https?:$/.test(url.protocol) && !/\s/.test(text) ? url : undefined;
  } catch {
    return undefined;
  }
}

export function isLoopback(hostname: string): boolean {
  return LOOPBACK.test(hostname);
}

/** Whether a link leads only to the computer that opens it. */
export function isLocalLink(link: string): boolean {
  return isLoopback(webAddress(link)?.hostname ?? '');
}

/** The origin that a typed address or a pasted link names. */
export function readServerAddress(typed: string): string | undefined {
  const text = typed.trim();
  const scheme = HAS_SCHEME.test(text) ? '' : IN_THE_SHOP.test(text) ? 'http://' : 'https://';
  return webAddress(scheme + text)?.origin;
}

export const serverAddressInput = z.object({
  address: z.string().transform(readServerAddress).pipe(z.string('server_address_invalid')),
});

export function invitationLink(serverAddress: string, code: string): string {
  return `${serverAddress}/invite?code=${code}`;
}

/** Takes an invitation's link, which also names its server, or its code alone. */
export function readInvitation(pasted: string): { code: string; serverAddress?: string } {
  const text = pasted.trim();
  const url = webAddress(text);
  const code = url?.searchParams.get('code');
  return code ? { code, serverAddress: url?.origin } : { code: text };
}
