import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { goBack } from '@/components/layout/ScreenHeader';
import { Pending } from '@/components/ui/Placeholders';
import type { Customer, CustomerInput } from '@/domain/contract/customers';
import { useServerData } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { customerStrings } from '@/locales/customers';
import { fetchCustomer, updateCustomer } from '@/repositories/customers';
import { CustomerForm } from './CustomerForm';

/** Only what was edited is sent, so that a colleague's change to another field stands. */
function EditForm({
  customer,
  title,
  back,
}: {
  customer: Customer;
  title: string;
  back: string;
}): ReactElement {
  const [opened] = useState(customer);
  const editedIn = (details: CustomerInput): Partial<CustomerInput> =>
    Object.fromEntries(
      Object.entries(details).filter(([name, value]) => value !== opened[name as keyof Customer]),
    );
  return (
    <CustomerForm
      title={title}
      back={back}
      details={opened}
      save={(details) => updateCustomer(opened.id, editedIn(details))}
      onSaved={() => goBack(back)}
    />
  );
}

export function EditCustomerScreen(): ReactElement {
  const t = useStrings(customerStrings);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refresh } = useServerData(['customer', id], () => fetchCustomer(id));
  const header = { title: t('editCustomer'), back: `/customers/${id}` };
  if (data) return <EditForm customer={data} {...header} />;
  return (
    <Screen {...header}>
      <Pending error={error} onRetry={refresh} />
    </Screen>
  );
}
