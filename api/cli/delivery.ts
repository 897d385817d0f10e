import type { Delivery } from '@/api/staff/delivery';

/** How invitations reach people. No message repeats SMTP_URL, which may hold a password. */
export function deliveryIn({
  PUBLIC_URL,
  SMTP_URL,
  MAIL_FROM,
}: Record<string, string | undefined>): Delivery {
  const site = URL.parse(PUBLIC_URL ?? '');
  if (PUBLIC_URL && !/^https?:$/.test(site?.protocol ?? '')) {
    throw new Error('PUBLIC_URL must look like https://till.example.com.');
  }
  if (!SMTP_URL) return { publicUrl: site?.origin };

  const smtp = URL.parse(SMTP_URL);
  if (!smtp?.hostname || !/^smtps?:$/.test(smtp.protocol)) {
    throw new Error('SMTP_URL must look like smtp://user:password@host:587 or smtps://user:password@host.');
  }
  if (!site || !MAIL_FROM)
    throw new Error('Mailing invitations needs PUBLIC_URL and MAIL_FROM beside SMTP_URL.');
  return { publicUrl: site.origin, mail: { smtp, from: MAIL_FROM } };
}
