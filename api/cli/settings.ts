import path from 'node:path';
import { parseArgs } from 'node:util';
import envPaths from 'env-paths';
import * as z from 'zod';
import type { DatabaseLocation } from '@/api/db/open';
import type { Delivery } from '@/api/staff/delivery';
import { deliveryIn } from './delivery';

export interface Settings {
  port: number;
  host: string;
  location: DatabaseLocation;
  backupDir: string;
  tls: { certFile: string; keyFile: string } | undefined;
  trustedProxies: string[];
  lan: boolean;
  delivery: Delivery;
}

export interface Invocation {
  command: string;
  operands: string[];
  settings(): Settings;
}

type Environment = Record<string, string | undefined>;

const TEXT = { type: 'string' } as const;
const OPTIONS = {
  port: TEXT,
  host: TEXT,
  'data-dir': TEXT,
  'backup-dir': TEXT,
  'tls-cert': TEXT,
  'tls-key': TEXT,
  'trust-proxy': TEXT,
  lan: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
} as const;

function portIn(text: string): number {
  if (/^\d{1,5}$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new Error(`The port must be a number from 0 to 65535, not "${text}".`);
}

function proxiesIn(text: string | undefined): string[] {
  const range = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
  const proxies = text?.split(',').map((proxy) => proxy.trim()) ?? [];
  const wrong = proxies.find((proxy) => !range.safeParse(proxy).success);
  if (wrong === undefined) return proxies;
  throw new Error(
    `A trusted proxy must be an address or a range, such as 127.0.0.1 or 10.0.0.0/8, not "${wrong}".`,
  );
}

function locationIn(url: string | undefined, dataDir: string): DatabaseLocation {
  if (!url) return { file: databaseFileIn(dataDir) };
  if (/^postgres(ql)?:\/\//.test(url)) return { url };
  // The value may hold a password, so it is not repeated.
  throw new Error('DATABASE_URL must look like postgres://user:password@host/database.');
}

function tlsIn(certFile: string | undefined, keyFile: string | undefined): Settings['tls'] {
  if (certFile && keyFile) return { certFile, keyFile };
  if (certFile || keyFile)
    throw new Error('HTTPS needs both --tls-cert and --tls-key (TLS_CERT and TLS_KEY).');
  return undefined;
}

function parse(
  args: string[],
): ReturnType<typeof parseArgs<{ options: typeof OPTIONS; allowPositionals: true }>> {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new Error(`${(error as Error).message.split(/\.\s|\.$/)[0]}. See barcode-store --help.`);
  }
}

/** An option wins over its environment variable, and an empty variable counts as unset. */
export function readInvocation(args: string[], env: Environment): Invocation {
  const { values, positionals } = parse(args);
  const [command = 'serve', ...operands] = positionals;

  function setting(option: Exclude<keyof typeof OPTIONS, 'lan' | 'help' | 'version'>): string | undefined {
    if (values[option] === '') throw new Error(`--${option} needs a value.`);
    return values[option] ?? (env[option.toUpperCase().replace('-', '_')] || undefined);
  }

  return {
    command: values.help ? 'help' : values.version ? 'version' : command,
    operands,
    settings() {
      const dataDir = path.resolve(setting('data-dir') ?? envPaths('barcode-store', { suffix: '' }).data);
      return {
        port: portIn(setting('port') ?? '3000'),
        host: values.lan && !values.host ? '0.0.0.0' : (setting('host') ?? '127.0.0.1'),
        location: locationIn(env.DATABASE_URL, dataDir),
        backupDir: path.resolve(setting('backup-dir') ?? path.join(dataDir, 'backups')),
        tls: tlsIn(setting('tls-cert'), setting('tls-key')),
        trustedProxies: proxiesIn(setting('trust-proxy')),
        lan: values.lan ?? false,
        delivery: deliveryIn(env),
      };
    },
  };
}

export function databaseFileIn(dataDir: string): string {
  return path.join(dataDir, 'barcode-store.db');
}
