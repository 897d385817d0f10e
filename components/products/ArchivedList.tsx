import type { ReactElement } from 'react';
import { Empty, Pending } from '@/components/ui/Placeholders';
import { StaleMarker } from '@/components/ui/StaleMarker';
import { useServerList } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { productStrings } from '@/locales/products';
import { fetchProducts } from '@/repositories/products';
import type { ListFilters } from './OnSaleList';
import { ProductTable } from './ProductTable';

export function ArchivedList({ query, categoryId }: ListFilters): ReactElement {
  const t = useStrings(productStrings);
  const { data, error, staleSince, refresh, loadMore } = useServerList(
    ['products', 'archived', query, categoryId],
    (cursor) => fetchProducts({ archived: true, q: query, categoryId, cursor }),
    { live: false },
  );
  if (!data) return <Pending error={error} onRetry={refresh} />;
  const empty =
    query || categoryId ? (
      <Empty icon="search" title={t('noMatch')} message={t('noMatchHint')} />
    ) : (
      <Empty icon="archive-outline" title={t('noArchived')} message={t('noArchivedHint')} />
    );
  return (
    <>
      <StaleMarker since={staleSince} onRetry={refresh} />
      <ProductTable items={data} onLoadMore={loadMore} empty={empty} />
    </>
  );
}
