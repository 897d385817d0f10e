import { Redirect, router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountFoot } from '@/components/account/AccountFoot';
import { mayLeave } from '@/components/form/useUnsavedGuard';
import { QueueBanner } from '@/components/queue/QueueBanner';
import { useQueueToasts } from '@/components/queue/useQueueToasts';
import { LastCountKeeper } from '@/components/register/useLastCount';
import { can } from '@/domain/permissions';
import { useAccount } from '@/stores/account';
import { useReplica } from '@/stores/replica';
import { Frame } from './Frame';
import { permissionFor, sectionsFor } from './sections';

const BANNER = (
  <>
    <QueueBanner />
    <LastCountKeeper />
  </>
);
const ACCOUNT = <AccountFoot />;

async function switchStore(): Promise<void> {
  if (await mayLeave()) router.push('/pick-store');
}

/** The frame, for someone who has signed in, chosen a store and may open the route. */
export function SignedInFrame(): ReactElement {
  const user = useAccount((account) => account.user);
  const storeId = useAccount((account) => account.storeId);
  const stores = useReplica((replica) => replica.settings?.stores);
  const pathname = usePathname();
  useQueueToasts();

  if (!user) return <Redirect href="/sign-in" />;
  if (!storeId) return <Redirect href="/pick-store" />;
  if (!can(user.role, permissionFor(pathname))) return <Redirect href="/" />;
  return (
    <Frame
      // Nothing on a screen outlives its user or its store.
      key={user.id + storeId}
      sections={sectionsFor(user.role)}
      storeName={stores?.find((store) => store.id === storeId)?.name}
      onSwitchStore={stores?.some((store) => store.active && store.id !== storeId) ? switchStore : undefined}
      banner={BANNER}
      account={ACCOUNT}
    />
  );
}
