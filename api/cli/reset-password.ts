import { createInvitation, INVITATION_LIFE } from '@/api/auth/invitations';
import { DAY } from '@/domain/day';
import { withDatabase } from './data';
import type { Settings } from './settings';

/** The user types the new password into the app, so it never passes through a shell's history. */
export async function resetPasswordCommand(settings: Settings, typedEmail: string): Promise<void> {
  const email = typedEmail.trim().toLowerCase();
  const code = await withDatabase(settings, (database) =>
    database.write(async (tx) => {
      const user = await tx.db
        .selectFrom('staff')
        .select(['id', 'active'])
        .where('email', '=', email)
        .executeTakeFirst();
      if (!user) throw new Error(`No staff member has the email ${email}.`);
      if (!user.active) throw new Error(`${email} is deactivated. An admin must reactivate them first.`);
      return createInvitation(tx, user.id);
    }),
  );
  console.log(`Invitation code for ${email}: ${code}`);
  console.log(
    `Enter it under "I have an invitation" on the sign-in screen. It works once, within ${INVITATION_LIFE / DAY} days.`,
  );
}
