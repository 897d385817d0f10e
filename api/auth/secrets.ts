import { createHash, randomBytes } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(24).toString('base64url');
}

/** Secrets are long and random, so a fast hash is enough to keep a stolen database from revealing them. */
export function digest(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
