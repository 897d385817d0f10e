import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useClientRef } from '@/hooks/useClientRef';
import { useStrings } from '@/hooks/useStrings';
import { customerStrings } from '@/locales/customers';
import { createCustomer } from '@/repositories/customers';
import { CustomerForm } from './CustomerForm';

export function NewCustomerScreen(): ReactElement {
  const t = useStrings(customerStrings);
  const clientRef = useClientRef();
  return (
    <CustomerForm
      title={t('newCustomer')}
      back="/customers"
      details={{ name: '', phone: '', taxNo: '', note: '', creditLimit: null }}
      save={(details) => createCustomer(clientRef, details)}
      onSaved={({ id }) => router.replace(`/customers/${id}`)}
    />
  );
}
