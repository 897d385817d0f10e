import type { FastifyRequest } from 'fastify';
import { INVITATION_LIFE } from '@/api/auth/invitations';
import { loadBusiness } from '@/api/business/business';
import { languageOf } from '@/api/http/errors';
import type { Services } from '@/api/http/route';
import type { Invited, StaffUser } from '@/domain/contract/staff';
import { DAY } from '@/domain/day';
import { invitationLink } from '@/domain/server-link';
import { invitationLetter } from '@/locales/invitation-letter';
import { sendMail, type MailSettings } from './mail';

/** A mailed link is built from `publicUrl` alone, because a request's Host header is the caller's to choose. */
export type Delivery = { publicUrl?: string; mail?: undefined } | { publicUrl: string; mail: MailSettings };

/** Call once the invitation is stored. It stands whether or not the mail goes out. */
export async function deliverInvitation(
  { database, delivery, request }: Services & { request: FastifyRequest },
  invitee: StaffUser & { inviteCode: string; inviteExpiresAt: number },
): Promise<Invited> {
  const link = delivery.publicUrl ? invitationLink(delivery.publicUrl, invitee.inviteCode) : null;
  const invited = { ...invitee, inviteUrl: link };
  if (!delivery.mail || !link) return { ...invited, mail: 'off' };
  try {
    const { name: business } = await database.read(loadBusiness);
    const facts = { name: invitee.displayName, business, link, days: INVITATION_LIFE / DAY };
    await sendMail(delivery.mail, { to: invitee.email, ...invitationLetter[languageOf(request)](facts) });
    return { ...invited, mail: 'sent' };
  } catch (error) {
    request.log.warn({ err: error }, 'An invitation could not be mailed');
    return { ...invited, mail: 'failed' };
  }
}
