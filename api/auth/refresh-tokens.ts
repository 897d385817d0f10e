import type { Tx } from '@/api/db/database';
import { newId } from '@/api/db/ids';
import { DAY } from '@/domain/day';
import { signInNeeded } from './actor';
import { digest, newSecret } from './secrets';

const REFRESH_TOKEN_LIFE = 60 * DAY;

export interface Grant {
  userId: string;
  refreshToken: string;
}

export async function grantRefreshToken(
  tx: Tx,
  userId: string,
  parent?: { tokenHash: string; familyId: string },
): Promise<Grant> {
  const refreshToken = newSecret();
  await tx.db
    .deleteFrom('refreshTokens')
    .where('userId', '=', userId)
    .where('expiresAt', '<', tx.now)
    .execute();
  await tx.db
    .insertInto('refreshTokens')
    .values({
      tokenHash: digest(refreshToken),
      userId,
      familyId: parent?.familyId ?? newId(),
      parentHash: parent?.tokenHash ?? null,
      expiresAt: tx.now + REFRESH_TOKEN_LIFE,
    })
    .execute();
  return { userId, refreshToken };
}

/** A token works until its successor is first used, so a reply lost on the way signs nobody out. */
export async function rotateRefreshToken(tx: Tx, refreshToken: string): Promise<Grant> {
  const token = await tx.db
    .selectFrom('refreshTokens')
    .innerJoin('staff', 'staff.id', 'refreshTokens.userId')
    .select(['tokenHash', 'userId', 'familyId', 'parentHash'])
    .where('tokenHash', '=', digest(refreshToken))
    .where('expiresAt', '>', tx.now)
    .where('active', '=', 1)
    .executeTakeFirst();
  if (!token) throw signInNeeded();
  if (token.parentHash)
    await tx.db.deleteFrom('refreshTokens').where('tokenHash', '=', token.parentHash).execute();
  return grantRefreshToken(tx, token.userId, token);
}

export async function revokeSignIn(tx: Tx, refreshToken: string): Promise<void> {
  const family = tx.db
    .selectFrom('refreshTokens')
    .select('familyId')
    .where('tokenHash', '=', digest(refreshToken));
  await tx.db.deleteFrom('refreshTokens').where('familyId', 'in', family).execute();
}

export async function revokeEverySignIn(tx: Tx, userId: string): Promise<void> {
  await tx.db.deleteFrom('refreshTokens').where('userId', '=', userId).execute();
}
