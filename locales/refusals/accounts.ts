import { strings } from '@/locales/strings';

export const accountRefusals = strings({
  en: {
    wrong_credentials: 'Wrong email or password',
    account_deactivated: 'This account is deactivated. Ask your admin',
    too_many_attempts: 'Too many failed attempts. Try again in {{minutes}} min',
    already_set_up: 'This server already has a business. Sign in instead',
    setup_code_needed: 'Enter the set-up code that the server printed when it started',
    invite_invalid: 'This invitation was used or has expired. Ask your admin for a new one',
    email_taken: '{{name}} already uses this email address',
    staff_not_found: 'This staff member was not found',
    store_not_found: 'This store was not found',
    store_inactive: 'This store is deactivated',
    last_admin: 'The last active admin cannot be deactivated or demoted',
  },
  tr: {
    wrong_credentials: 'E-posta veya şifre yanlış',
    account_deactivated: 'Bu hesap devre dışı. Yöneticinize başvurun',
    too_many_attempts: 'Çok fazla başarısız deneme. {{minutes}} dk sonra yeniden deneyin',
    already_set_up: 'Bu sunucuda zaten bir işletme var. Giriş yapın',
    setup_code_needed: 'Sunucunun açılırken yazdığı kurulum kodunu girin',
    invite_invalid: 'Bu davet kullanılmış veya süresi dolmuş. Yöneticinizden yenisini isteyin',
    email_taken: 'Bu e-posta adresini {{name}} kullanıyor',
    staff_not_found: 'Bu personel bulunamadı',
    store_not_found: 'Bu mağaza bulunamadı',
    store_inactive: 'Bu mağaza devre dışı',
    last_admin: 'Son etkin yönetici devre dışı bırakılamaz ve rolü düşürülemez',
  },
});
