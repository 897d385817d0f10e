import { isLoopback } from '@/domain/server-link';

/** Short enough for the admin's request to get its reply, which holds the link, whatever the mail server does. */
const TIMEOUT_MS = 8000;

export interface MailSettings {
  smtp: URL;
  from: string;
}

export interface Letter {
  to: string;
  subject: string;
  text: string;
}

export async function sendMail({ smtp, from }: MailSettings, { to, subject, text }: Letter): Promise<void> {
  const { createTransport } = await import('nodemailer');
  const secure = smtp.protocol === 'smtps:';
  const transport = createTransport({
    host: smtp.hostname.replace(/^\[|\]$/g, ''),
    port: Number(smtp.port) || (secure ? 465 : 587),
    secure,
    // The letter opens an account, so it never crosses a network in the clear.
    requireTLS: !isLoopback(smtp.hostname),
    ...(smtp.username && {
      auth: { user: decodeURIComponent(smtp.username), pass: decodeURIComponent(smtp.password) },
    }),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  const deadline = AbortSignal.timeout(TIMEOUT_MS);
  await new Promise((resolve, reject) => {
    deadline.onabort = () => reject(deadline.reason);
    // Given as text, an address with a comma would be split into two recipients.
    transport.sendMail({ from, to: { name: '', address: to }, subject, text }).then(resolve, reject);
  });
}
