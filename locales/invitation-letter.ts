import type { Language } from './strings';

interface Facts {
  name: string;
  business: string;
  link: string;
  days: number;
}

export const invitationLetter: Record<Language, (facts: Facts) => { subject: string; text: string }> = {
  en: ({ name, business, link, days }) => ({
    subject: `Choose your password for ${business}`,
    text: `Hello ${name},

Open this link to choose your Barcode Store password for ${business}:

${link}

It works once, within ${days} days. If you did not expect it, ignore this message.
`,
  }),
  tr: ({ name, business, link, days }) => ({
    subject: `${business} için şifrenizi belirleyin`,
    text: `Merhaba ${name},

${business} için Barcode Store şifrenizi bu bağlantıdan belirleyin:

${link}

Bağlantı ${days} gün içinde, bir kez kullanılabilir. Bu iletiyi beklemiyorsanız dikkate almayın.
`,
  }),
};
