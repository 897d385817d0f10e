import type { Tx } from '@/api/db/database';
import { DAY } from '@/domain/day';
import { Refusal } from '@/domain/refusal';
import { revokeEverySignIn } from './refresh-tokens';
import { digest, newSecret } from './secrets';

export const INVITATION_LIFE = 7 * DAY;

export async function withdrawInvitation(tx: Tx, userId: string): Promise<void> {
  await tx.db.deleteFrom('invitations').where('userId', '=', userId).execute();
}

/** Makes the user's one valid invitation, which sets or resets their password. */
export async function createInvitation(tx: Tx, userId: string): Promise<string> {
  const code = newSecret();
  await withdrawInvitation(tx, userId);
  await tx.db
    .insertInto('invitations')
    .values({ codeHash: digest(code), userId, expiresAt: tx.now + INVITATION_LIFE })
    .execute();
  return code;
}

export async function setPassword(tx: Tx, userId: string, passwordHash: string): Promise<void> {
  await tx.db.updateTable('staff').set({ passwordHash }).where('id', '=', userId).execute();
  await withdrawInvitation(tx, userId);
  await revokeEverySignIn(tx, userId);
}

export async function acceptInvitation(tx: Tx, code: string, passwordHash: string): Promise<string> {
  const invitation = await tx.db
    .selectFrom('invitations')
    .innerJoin('staff', 'staff.id', 'invitations.userId')
    .select('userId')
    .where('codeHash', '=', digest(code))
    .where('expiresAt', '>', tx.now)
    .where('active', '=', 1)
    .executeTakeFirst();
  if (!invitation) throw new Refusal('invite_invalid');
  await setPassword(tx, invitation.userId, passwordHash);
  return invitation.userId;
}
