import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { useWording } from '@/components/summary/useWording';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Empty, Pending } from '@/components/ui/Placeholders';
import { useServerData } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { registerCloseStrings } from '@/locales/register-close';
import { fetchCurrentSession, fetchLastCount } from '@/repositories/registers';
import { till } from '@/services/device';
import { useStoreId } from '@/stores/account';
import { useOnline } from '@/stores/replica';
import { CloseRegisterForm } from './CloseRegisterForm';

export function CloseRegisterScreen(): ReactElement {
  const t = useStrings(registerCloseStrings);
  const { common, format } = useWording();
  const storeId = useStoreId();
  const online = useOnline();
  // A key of this visit's own, because nobody should count against a copy from an earlier one.
  const [visit] = useState(till.newId);
  const { data, error, refresh } = useServerData(['closing', storeId, visit], async () => {
    const session = await fetchCurrentSession(storeId);
    return { session, last: await fetchLastCount(storeId) };
  });
  const { session, last } = data ?? {};
  // A count belongs to one register session, even if another till closes it and opens the next.
  const [countedId, setCountedId] = useState<string>();
  if (session && !countedId) setCountedId(session.id);
  if (session && session.id === countedId)
    return <CloseRegisterForm key={countedId} session={session} refresh={refresh} />;

  const closedBy =
    last &&
    t('closedBy', {
      name: last.closedByName,
      when: format.dateTime(last.closedAt),
      amount: format.money(last.countedCash),
    });
  return (
    <Screen title={t('title')} back="/" width="form">
      {!online && <Notice kind="error" message={t('offline')} />}
      {!data && <Pending error={error} onRetry={refresh} />}
      {data && (
        <>
          <Empty icon="lock-closed-outline" title={t('closed')} message={closedBy ?? undefined} />
          {session && <Notice message={t('reopened')} />}
          <Button label={common('section.summary')} onPress={() => router.replace('/summary')} />
          <Button
            look="outline"
            label={t(session ? 'countNew' : 'openRegister')}
            onPress={() => (session ? setCountedId(session.id) : router.replace('/register/open'))}
          />
        </>
      )}
    </Screen>
  );
}
