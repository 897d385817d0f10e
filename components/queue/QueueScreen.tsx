import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Empty, Loading } from '@/components/ui/Placeholders';
import { VirtualList } from '@/components/ui/VirtualList';
import type { QueueKind } from '@/domain/contract/refused-items';
import { useFormat } from '@/hooks/useFormat';
import { useServerData } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { useWhen } from '@/hooks/useWhen';
import { queueStrings } from '@/locales/queue';
import { fetchRefusedItems } from '@/repositories/queue';
import { mayRead } from '@/services/queue/contents';
import type { QueueItem } from '@/services/queue/item';
import { useCan, useStoreId, useUser } from '@/stores/account';
import { useQueue } from '@/stores/queue';
import { useOpenRegister } from '@/stores/replica';
import { itemTitle } from './item-title';
import { ItemSheet } from './ItemSheet';
import { ResendAll, SendNow } from './QueueActions';

const ICONS: Record<QueueKind, IconName> = {
  register: 'lock-open-outline',
  sale: 'cart-outline',
  collection: 'wallet-outline',
  cashEntry: 'swap-vertical-outline',
};

export function QueueScreen(): ReactElement {
  const t = useStrings(queueStrings);
  const format = useFormat();
  const when = useWhen();
  const user = useUser();
  const storeId = useStoreId();
  const settles = useCan('settleQueue');
  const waiting = useQueue((queue) => queue.waiting);
  const refusedHere = useQueue((queue) => queue.needsAttention);
  const heldBack = useQueue((queue) => queue.stalled === 'signIn');
  const registerOpen = useOpenRegister() !== null;
  const known = useServerData(['refused-items', storeId], () => fetchRefusedItems(storeId), {
    enabled: settles,
  });
  const [openRef, setOpenRef] = useState<string>();

  const refusedAnywhere = known.staleSince ? undefined : known.data;
  const items = useMemo(() => {
    const elsewhere = refusedAnywhere?.filter(({ ref }) => !refusedHere.some((item) => item.ref === ref));
    return [...refusedHere, ...(elsewhere ?? []), ...waiting];
  }, [refusedHere, refusedAnywhere, waiting]);
  const open = items.find((item) => item.ref === openRef);
  const maySee = (item: QueueItem): boolean => mayRead(user, item);
  const stranded = settles ? items.filter((item) => (item.refusal || heldBack) && maySee(item)) : [];
  const needRegister = !registerOpen && stranded.some((item) => item.refusal?.code === 'register_not_found');

  const row = (item: QueueItem): ReactElement => (
    <ListRow
      icon={ICONS[item.kind]}
      accent={item.refusal ? 'red' : 'amber'}
      title={itemTitle(item, t)}
      subtitle={`${when(item.at)} · ${item.makerName}`}
      remark={maySee(item) ? item.refusal?.message : undefined}
      value={maySee(item) ? format.money(item.amount) : undefined}
      detail={
        <Badge
          accent={item.refusal ? 'red' : 'amber'}
          label={t(item.refusal ? 'needsAttention' : 'waiting')}
        />
      }
      onPress={() => setOpenRef(item.ref)}
      testID="queue-item"
    />
  );
  const empty =
    settles && !known.data && !known.error ? (
      <Loading />
    ) : (
      <Empty icon="cloud-done-outline" accent="green" title={t('allSent')} message={t('allSentHint')} />
    );

  return (
    <Screen
      title={t('title')}
      back="/"
      width="form"
      scroll={false}
      footer={stranded.length > 1 ? <ResendAll items={stranded} /> : waiting.length > 0 && <SendNow />}
    >
      <Notice message={known.error ? t('otherTills') : undefined} />
      <Notice
        kind="warning"
        message={needRegister ? t('needRegister') : undefined}
        onPress={() => router.push('/register/open')}
      />
      <VirtualList items={items} keyOf={(item) => item.ref} renderRow={row} empty={empty} />
      {open && <ItemSheet item={open} detailed={maySee(open)} onClose={() => setOpenRef(undefined)} />}
    </Screen>
  );
}
