import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { StaleCopy } from '@/components/queue/StaleCopy';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/Chip';
import { DataTable, type TableColumn } from '@/components/ui/DataTable';
import { FactRow } from '@/components/ui/FactRow';
import { Empty, Pending } from '@/components/ui/Placeholders';
import { SearchBox } from '@/components/ui/SearchBox';
import { TitleCell } from '@/components/ui/TitleCell';
import { customerSearchText } from '@/domain/customers';
import { sumOf } from '@/domain/fixed-point';
import { matchesWords, searchWords } from '@/domain/search';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { customerStrings } from '@/locales/customers';
import { till } from '@/services/device';
import type { TillCustomer } from '@/services/replica/state';
import { useCan } from '@/stores/account';
import { useReplica } from '@/stores/replica';
import { STANDING_ACCENT, standingOf } from './standing';

type Listed = TillCustomer & { searchText: string };

const GROUPS = ['all', 'owes', 'isOwed'] as const;
const addCustomer = (): void => router.push('/customers/new');

/** From the till's own copy, by name, with its waiting records counted in. */
function useCustomers(): Listed[] {
  const customers = useReplica((replica) => replica.customers);
  const revision = useReplica((replica) => replica.customersRevision);
  return useMemo(
    () =>
      [...customers.values()]
        .map((customer) => ({
          ...customer,
          balance: till.replica.balanceOf(customer.id),
          searchText: customerSearchText(customer),
        }))
        .sort((a, b) => (a.searchText < b.searchText ? -1 : 1)),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the map changes in place
    [customers, revision],
  );
}

export function CustomersScreen(): ReactElement {
  const t = useStrings(customerStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const mayEdit = useCan('editCustomers');
  const { ready, failure } = useReplica((replica) => replica);
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('all');

  const customers = useCustomers();
  const words = searchWords(query);
  const shown = customers.filter(
    ({ balance, searchText }) =>
      (group === 'all' || standingOf(balance) === group) && matchesWords(searchText, words),
  );
  const badge = ({ balance }: Listed) => (
    <Badge label={t(standingOf(balance))} accent={STANDING_ACCENT[standingOf(balance)]} />
  );
  const columns: TableColumn<Listed>[] = [
    {
      key: 'name',
      title: common('name'),
      cell: ({ name, phone }) => <TitleCell title={name} subtitle={phone} />,
    },
    { key: 'standing', title: t('account'), width: 145, cell: badge },
    {
      key: 'limit',
      width: 130,
      title: t('creditLimit'),
      numeric: true,
      cell: ({ creditLimit }) => (creditLimit === null ? t('noLimit') : format.money(creditLimit)),
    },
    {
      key: 'balance',
      width: 145,
      title: t('balance'),
      numeric: true,
      strong: true,
      cell: (customer) => format.money(customer.balance),
    },
  ];

  let empty = <Empty icon="search" title={t('noMatch')} message={t('noMatchHint')} />;
  if (!ready) empty = <Pending error={failure} onRetry={till.replica.pull} />;
  else if (customers.length === 0) {
    const action = mayEdit ? { label: t('newCustomer'), onPress: addCustomer } : undefined;
    empty = (
      <Empty
        icon="people-outline"
        accent="teal"
        title={t('empty')}
        message={t(mayEdit ? 'emptyHint' : 'emptyForCashier')}
        action={action}
      />
    );
  }

  return (
    <Screen
      title={common('section.customers')}
      scroll={false}
      actions={
        mayEdit && (
          <Button
            size="small"
            icon="add"
            label={common('add')}
            spokenLabel={t('newCustomer')}
            onPress={addCustomer}
          />
        )
      }
    >
      <StaleCopy />
      <SearchBox label={t('search')} value={query} onChangeText={setQuery} />
      <ChipRow
        label={t('account')}
        options={GROUPS.map((value) => ({ value, label: value === 'all' ? common('all') : t(value) }))}
        value={group}
        onChange={setGroup}
      />
      <DataTable
        items={shown}
        keyOf={(customer) => customer.id}
        columns={columns}
        phoneRow={(customer) => ({
          icon: 'person-outline',
          accent: 'teal',
          title: customer.name,
          subtitle: customer.phone,
          value: format.money(customer.balance),
          detail: badge(customer),
          testID: 'customer',
        })}
        onPressRow={(customer) => router.push(`/customers/${customer.id}`)}
        empty={empty}
      />
      {shown.length > 0 && (
        <FactRow
          strong
          label={t('totalOf', { count: shown.length })}
          value={format.money(sumOf(shown, (customer) => customer.balance))}
        />
      )}
    </Screen>
  );
}
