import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { DataTable, type TableColumn } from '@/components/ui/DataTable';
import { Empty, Pending } from '@/components/ui/Placeholders';
import { SearchBox } from '@/components/ui/SearchBox';
import { StaleMarker } from '@/components/ui/StaleMarker';
import { TitleCell } from '@/components/ui/TitleCell';
import type { StaffMember } from '@/domain/contract/staff';
import type { Store } from '@/domain/contract/stores';
import { can } from '@/domain/permissions';
import { fold, matchesWords, searchWords } from '@/domain/search';
import { useServerData } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { kitStrings } from '@/locales/kit';
import { staffStrings } from '@/locales/staff';
import { fetchStaff } from '@/repositories/staff';
import { useUser } from '@/stores/account';
import { useReplica } from '@/stores/replica';
import { StaffSheet } from './StaffSheet';
import { STATUS_ACCENT, statusOf } from './status';

const ROLE_ACCENT = { cashier: 'teal', manager: 'blue', admin: 'violet' } as const;
const NEW = 'new';

interface TableProps {
  staff: StaffMember[];
  stores: readonly Store[];
  onOpen: (member: StaffMember) => void;
}

function StaffTable({ staff, stores, onOpen }: TableProps): ReactElement {
  const t = useStrings(staffStrings);
  const common = useStrings(commonStrings);
  const kit = useStrings(kitStrings);
  const me = useUser();

  const nameOf = ({ id, displayName: name }: StaffMember) => (id === me.id ? t('you', { name }) : name);
  const roleOf = ({ role }: StaffMember) => common(`role.${role}`);
  const storesOf = ({ role, storeIds }: StaffMember) => {
    if (can(role, 'useEveryStore')) return common('allStores');
    const assigned = stores.filter(({ id, active }) => active && storeIds.includes(id));
    return assigned.map(({ name }) => name).join(', ') || t('noStore');
  };
  const badgeOf = (member: StaffMember) => (
    <Badge accent={STATUS_ACCENT[statusOf(member)]} label={t(`status.${statusOf(member)}`)} />
  );
  const columns: TableColumn<StaffMember>[] = [
    {
      key: 'name',
      title: common('name'),
      flex: 2,
      cell: (member) => <TitleCell title={nameOf(member)} subtitle={member.email} />,
    },
    { key: 'role', title: t('role'), cell: roleOf, width: 90 },
    { key: 'stores', title: t('stores'), cell: storesOf },
    { key: 'status', title: t('status'), cell: badgeOf, width: 130 },
  ];
  return (
    <DataTable
      items={staff}
      keyOf={({ id }) => id}
      columns={columns}
      phoneRow={(member) => ({
        icon: 'person-outline',
        accent: member.active ? ROLE_ACCENT[member.role] : 'grey',
        title: nameOf(member),
        subtitle: `${roleOf(member)} · ${storesOf(member)}`,
        detail: badgeOf(member),
      })}
      onPressRow={onOpen}
      empty={<Empty icon="search-outline" title={kit('noMatch')} message={kit('noMatchHint')} />}
    />
  );
}

export function StaffScreen(): ReactElement {
  const t = useStrings(staffStrings);
  const common = useStrings(commonStrings);
  const { data, error, staleSince, refresh } = useServerData(['staff'], fetchStaff);
  const stores = useReplica((replica) => replica.settings?.stores) ?? [];
  const [query, setQuery] = useState('');
  const [openId, setOpenId] = useState<string>();

  const words = searchWords(query);
  const matches = data
    ?.filter(({ displayName, email }) => matchesWords(fold(`${displayName} ${email}`), words))
    .sort((a, b) => Number(b.active) - Number(a.active) || a.displayName.localeCompare(b.displayName));
  return (
    <Screen
      title={common('section.staff')}
      subtitle={common('allStores')}
      scroll={false}
      actions={
        <Button size="small" icon="person-add-outline" label={t('invite')} onPress={() => setOpenId(NEW)} />
      }
    >
      <SearchBox label={t('search')} value={query} onChangeText={setQuery} />
      <StaleMarker since={staleSince} onRetry={refresh} />
      {matches && <StaffTable staff={matches} stores={stores} onOpen={({ id }) => setOpenId(id)} />}
      {!matches && <Pending error={error} onRetry={refresh} />}
      {openId && (
        <StaffSheet
          member={data?.find(({ id }) => id === openId)}
          stores={stores}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Screen>
  );
}
