import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { confirmSignOut } from '@/components/account/confirm-sign-out';
import { EntryScreen } from '@/components/layout/EntryScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Empty, Pending } from '@/components/ui/Placeholders';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StaleMarker } from '@/components/ui/StaleMarker';
import { useServerData } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { entryStrings } from '@/locales/entry';
import { fetchStores } from '@/repositories/stores';
import { till } from '@/services/device';
import { useAccount } from '@/stores/account';
import { useReplica } from '@/stores/replica';
import { StoreOption } from './StoreOption';

async function enter(storeId: string): Promise<void> {
  await till.chooseStore(storeId);
  router.dismissTo('/');
}

function StoreOptions(): ReactElement {
  const t = useStrings(entryStrings);
  const currentId = useAccount((account) => account.storeId);
  const { data, error, staleSince, refresh } = useServerData(['stores'], fetchStores);
  const onThisTill = useReplica((replica) => replica.settings?.stores);
  const stores = (data ?? onThisTill)?.filter((store) => store.active);

  if (!stores)
    return (
      <Card>
        <Pending error={error} onRetry={refresh} />
      </Card>
    );
  return (
    <Column>
      <StaleMarker since={staleSince} onRetry={refresh} />
      {stores.length > 0 ? (
        <SectionTitle title={t('stores', { count: stores.length })} />
      ) : (
        <Card>
          <Empty
            compact
            icon="storefront-outline"
            accent="amber"
            title={t('noStore')}
            message={t('noStoreHint')}
            action={{ label: t('checkAgain'), icon: 'refresh', onPress: refresh }}
          />
        </Card>
      )}
      {stores.map(({ id, name }) => (
        <StoreOption key={id} name={name} current={id === currentId} onPress={() => enter(id)} />
      ))}
    </Column>
  );
}

export function StorePickerScreen(): ReactElement {
  const t = useStrings(entryStrings);
  const common = useStrings(commonStrings);
  const user = useAccount((account) => account.user);
  if (!user) return <Redirect href="/sign-in" />;
  return (
    <EntryScreen title={t('pickStore')} subtitle={t('pickStoreHint', { name: user.displayName })}>
      <StoreOptions />
      <Button
        look="text"
        size="small"
        icon="log-out-outline"
        label={common('signOut')}
        onPress={confirmSignOut}
      />
    </EntryScreen>
  );
}
