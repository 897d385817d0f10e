import { mayLeave } from '@/components/form/useUnsavedGuard';
import { confirm } from '@/components/ui/confirm';
import { accountStrings } from '@/locales/account';
import { commonStrings } from '@/locales/common';
import { translator } from '@/locales/translate';
import { till } from '@/services/device';
import { currentLanguage } from '@/stores/preferences';

export async function confirmSignOut(): Promise<void> {
  const t = translator(accountStrings, currentLanguage());
  const { user } = till.account.getState();
  const count = till.queue.state.getState().waiting.filter((item) => item.makerId === user?.id).length;
  const agreed = await confirm({
    title: t('signOutTitle'),
    message: t('signOutMessage') + (count > 0 ? ` ${t('signOutWaiting', { count })}` : ''),
    confirmLabel: translator(commonStrings, currentLanguage())('signOut'),
    icon: 'log-out-outline',
    danger: true,
  });
  if (agreed && (await mayLeave())) await till.signOut();
}
