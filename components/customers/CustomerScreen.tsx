import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { IconButton } from '@/components/ui/IconButton';
import { Pending } from '@/components/ui/Placeholders';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useServerData } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { customerStrings } from '@/locales/customers';
import { fetchCustomer } from '@/repositories/customers';
import { useCan } from '@/stores/account';
import { useBalance, useReplica } from '@/stores/replica';
import { Text } from '@/components/ui/Text';
import { BalanceCard } from './BalanceCard';
import { Ledger } from './Ledger';

export function CustomerScreen(): ReactElement {
  const t = useStrings(customerStrings);
  const common = useStrings(commonStrings);
  const { id } = useLocalSearchParams<{ id: string }>();
  const mayEdit = useCan('editCustomers');
  const { data: stored, error, refresh } = useServerData(['customer', id], () => fetchCustomer(id));
  // The till's own copy is there offline, and its balance counts what is waiting.
  const known = useReplica((replica) => replica.customers.get(id));
  const balance = useBalance(id);
  const customer = known ? { ...known, balance } : stored;

  return (
    <Screen title={common('customer')} back="/customers" width="form" onRefresh={refresh}>
      {!customer && <Pending error={error} onRetry={refresh} />}
      {customer && (
        <>
          <Card>
            <SectionTitle
              title={customer.name}
              hint={customer.phone}
              icon="person-outline"
              accent="teal"
              trailing={
                mayEdit && (
                  <IconButton
                    icon="create-outline"
                    look="pale"
                    label={t('editCustomer')}
                    onPress={() => router.push(`/customers/${id}/edit`)}
                  />
                )
              }
            />
            {stored?.taxNo ? <FactRow label={t('taxNo')} value={stored.taxNo} /> : null}
            {stored?.note ? <Text tone="muted">{stored.note}</Text> : null}
          </Card>
          <BalanceCard customer={customer} />
          <Ledger customerId={id} />
        </>
      )}
    </Screen>
  );
}
