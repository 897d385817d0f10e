import { strings } from '@/locales/strings';

export const requestRefusals = strings({
  en: {
    unreachable: "Can't reach server",
    unexpected: 'Something went wrong. Please try again',
    server_fault: 'The server could not finish this. Please try again',
    unreadable_request: 'The request could not be read: {{cause}}',
    request_too_large: 'The request is larger than the limit of {{megabytes}} MB',
    not_found: 'This record was not found',
    route_not_found: 'The API has no such route',
    sign_in_needed: 'Please sign in again',
    forbidden: 'Your role does not allow this',
    store_forbidden: 'You do not have access to this store',
    client_ref_reused: 'This clientRef already belongs to another record',
    device_save_failed:
      "This device could not save it ({{cause}}). Let waiting items go to the server or free some space, but never clear this app's data",
  },
  tr: {
    unreachable: 'Sunucuya ulaşılamıyor',
    unexpected: 'Bir sorun oluştu. Lütfen yeniden deneyin',
    server_fault: 'Sunucu bu işlemi tamamlayamadı. Lütfen yeniden deneyin',
    unreadable_request: 'İstek okunamadı: {{cause}}',
    request_too_large: 'İstek {{megabytes}} MB sınırından büyük',
    not_found: 'Bu kayıt bulunamadı',
    route_not_found: "API'de böyle bir adres yok",
    sign_in_needed: 'Lütfen yeniden giriş yapın',
    forbidden: 'Rolünüz buna izin vermiyor',
    store_forbidden: 'Bu mağazaya erişiminiz yok',
    client_ref_reused: 'Bu clientRef başka bir kayda ait',
    device_save_failed:
      'Bu cihaz kaydedemedi ({{cause}}). Bekleyen kayıtların sunucuya gitmesini sağlayın ya da yer açın, ancak bu uygulamanın verilerini asla silmeyin',
  },
});
