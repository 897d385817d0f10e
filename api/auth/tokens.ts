import { jwtVerify, SignJWT } from 'jose';
import type { Clock, Database } from '@/api/db/database';
import { MINUTE, type Instant } from '@/domain/day';

const ACCESS_TOKEN_LIFE = 15 * MINUTE;
const REMEMBERED_TOKENS = 2000;

/** Short-lived access tokens. They name the user and nothing else: the role is read afresh on each request. */
export interface Tokens {
  issue(userId: string): Promise<string>;
  userIdIn(token: string): Promise<string | undefined>;
}

export async function loadTokens(database: Database, clock: Clock): Promise<Tokens> {
  const { tokenSecret } = await database.read((db) =>
    db.selectFrom('serverState').select('tokenSecret').executeTakeFirstOrThrow(),
  );
  const key = Buffer.from(tokenSecret, 'base64url');
  // Checking a signature goes through the thread pool, which would cost a tenth of a sale's time.
  const verified = new Map<string, { userId: string | undefined; expiresAt: Instant }>();

  return {
    issue: (userId) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(userId)
        .setExpirationTime(new Date(clock() + ACCESS_TOKEN_LIFE))
        .sign(key),

    async userIdIn(token) {
      let known = verified.get(token);
      if (!known) {
        const options = { algorithms: ['HS256'], currentDate: new Date(clock()) };
        const result = await jwtVerify(token, key, options).catch(() => undefined);
        if (!result) return undefined;
        if (verified.size >= REMEMBERED_TOKENS) verified.clear();
        verified.set(
          token,
          (known = { userId: result.payload.sub, expiresAt: (result.payload.exp ?? 0) * 1000 }),
        );
      }
      return known.expiresAt > clock() ? known.userId : undefined;
    },
  };
}
