import { strings } from '@/locales/strings';

export const registerRefusals = strings({
  en: {
    register_not_found: 'This register session was not found in this store',
    register_already_open: 'The register is already open. {{name}} opened it',
    register_already_closed: 'The register is already closed. {{name}} closed it',
    expected_cash_changed: 'The expected cash has just changed. Check the difference, then close again',
    register_not_open: 'Open the register first',
  },
  tr: {
    register_not_found: 'Bu kasa oturumu bu mağazada bulunamadı',
    register_already_open: 'Kasa zaten açık. Açan: {{name}}',
    register_already_closed: 'Kasa zaten kapalı. Kapatan: {{name}}',
    expected_cash_changed: 'Beklenen nakit az önce değişti. Farkı kontrol edip yeniden kapatın',
    register_not_open: 'Önce kasayı açın',
  },
});
