import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Empty, Pending } from '@/components/ui/Placeholders';
import { StaleMarker } from '@/components/ui/StaleMarker';
import { VirtualList } from '@/components/ui/VirtualList';
import { AUDITED_ENTITIES, type AuditedEntity } from '@/domain/contract/audit';
import { useServerList } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { auditStrings } from '@/locales/audit';
import { commonStrings } from '@/locales/common';
import { fetchAuditPage } from '@/repositories/audit';
import { AuditRow } from './AuditRow';

export function AuditScreen(): ReactElement {
  const t = useStrings(auditStrings);
  const common = useStrings(commonStrings);
  const [entity, setEntity] = useState<AuditedEntity>();
  const { data, error, staleSince, refresh, hasMore, loadMore } = useServerList(
    ['audit', entity],
    (cursor) => fetchAuditPage(entity, cursor),
    { live: false },
  );
  const options = [
    { value: undefined, label: common('all') },
    ...AUDITED_ENTITIES.map((value) => ({ value, label: t(`entity.${value}`) })),
  ];
  return (
    <Screen
      title={common('section.audit')}
      subtitle={common('allStores')}
      scroll={false}
      actions={<IconButton icon="refresh" look="inset" label={t('refresh')} onPress={refresh} />}
    >
      <ChipRow label={t('show')} options={options} value={entity} onChange={setEntity} />
      <StaleMarker since={staleSince} onRetry={refresh} />
      {data && (
        <VirtualList
          key={entity}
          items={data}
          keyOf={({ id }) => id}
          renderRow={(entry) => <AuditRow entry={entry} />}
          onLoadMore={hasMore ? loadMore : undefined}
          empty={<Empty icon="shield-checkmark-outline" title={t('empty')} message={t('emptyHint')} />}
        />
      )}
      {!data && <Pending error={error} onRetry={refresh} />}
    </Screen>
  );
}
