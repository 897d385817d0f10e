import { router } from 'expo-router';
import { useEffect } from 'react';
import { toast } from '@/components/ui/Toast';
import { useStrings } from '@/hooks/useStrings';
import { queueStrings } from '@/locales/queue';
import { till } from '@/services/device';
import { mayRead } from '@/services/queue/contents';
import { itemTitle } from './item-title';

/** Tells the user what the server said about an item that was sent in the background. */
export function useQueueToasts(): void {
  const t = useStrings(queueStrings);
  useEffect(
    () =>
      till.listen((event) => {
        if (event.type === 'refused') {
          const { item } = event;
          const { user } = till.account.getState();
          const text =
            user && mayRead(user, item)
              ? t('refused', { what: itemTitle(item, t), cause: item.refusal?.message ?? '' })
              : t('attention', { count: 1 });
          toast.error(text, { label: t('show'), onPress: () => router.navigate('/queue') });
        }
        if (event.type === 'stored' && event.item.kind === 'register') {
          const opening = event.reply as { joined: boolean; openedByName: string } | undefined;
          if (opening?.joined) toast.warning(t('joined', { name: opening.openedByName }));
        }
      }),
    [t],
  );
}
