import { strings } from './strings';

/** What the entry screens, Staff and Settings share. */
export const accountStrings = strings({
  en: {
    email: 'Email',
    password: 'Password',
    passwordHint: 'At least 8 characters.',
    businessName: 'Business name',
    currency: 'Currency',
    currencyHint: 'A three-letter code, such as TRY, EUR or USD.',
    timeZone: 'Time zone',
    timeZoneHint: 'Days in summaries and reports follow it.',
    server: 'Server address',
    serverHint: "The shop's server shows it when it starts.",
    serverMissing: 'Not set yet',
    signOutTitle: 'Sign out of this device?',
    signOutMessage: 'You will need your password, and the server, to get back in.',
    signOutWaiting_one:
      '{{count}} item of yours is still waiting. It stays on this device and is sent when the server can be reached.',
    signOutWaiting_other:
      '{{count}} items of yours are still waiting. They stay on this device and are sent when the server can be reached.',
  },
  tr: {
    email: 'E-posta',
    password: 'Şifre',
    passwordHint: 'En az 8 karakter.',
    businessName: 'İşletme adı',
    currency: 'Para birimi',
    currencyHint: 'TRY, EUR veya USD gibi üç harfli kod.',
    timeZone: 'Saat dilimi',
    timeZoneHint: 'Özet ve raporlardaki günler buna göre hesaplanır.',
    server: 'Sunucu adresi',
    serverHint: 'Mağazanın sunucusu açılırken bu adresi gösterir.',
    serverMissing: 'Henüz girilmedi',
    signOutTitle: 'Bu cihazdan çıkış yapılsın mı?',
    signOutMessage: 'Yeniden girmek için şifreniz ve sunucu bağlantısı gerekir.',
    signOutWaiting_one:
      '{{count}} kaydınız hâlâ bekliyor. Bu cihazda kalır ve sunucuya ulaşılınca gönderilir.',
    signOutWaiting_other:
      '{{count}} kaydınız hâlâ bekliyor. Bu cihazda kalır ve sunucuya ulaşılınca gönderilir.',
  },
});
