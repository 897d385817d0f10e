import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StaleCopy } from '@/components/queue/StaleCopy';
import { Empty, Pending } from '@/components/ui/Placeholders';
import { Text } from '@/components/ui/Text';
import type { Catalogue, TillProduct } from '@/domain/catalogue';
import { useFormat } from '@/hooks/useFormat';
import { useLevels } from '@/hooks/useStock';
import { useStrings } from '@/hooks/useStrings';
import { productStrings } from '@/locales/products';
import { till } from '@/services/device';
import { lookUpScan } from '@/services/scanner/look-up';
import { useCan } from '@/stores/account';
import { clearProductFilters } from '@/stores/product-filters';
import { useReplica } from '@/stores/replica';
import { ProductTable } from './ProductTable';

export interface ListFilters {
  query: string;
  categoryId: string | undefined;
}

const LOOKS_LIKE_A_CODE = /^\S*\d{4}\S*$/;

function matching(catalogue: Catalogue, { query, categoryId }: ListFilters): TillProduct[] {
  const found = catalogue.search(query);
  const scanned = lookUpScan({ spellings: [query] })?.product;
  const products = scanned ? [scanned, ...found.filter((product) => product !== scanned)] : found;
  return categoryId ? products.filter((product) => product.categoryId === categoryId) : products;
}

function Nothing({ query, categoryId }: ListFilters): ReactElement {
  const t = useStrings(productStrings);
  const mayEdit = useCan('editProducts');
  if (query || categoryId) {
    const addIt = () => router.push({ pathname: '/products/new', params: { barcode: query } });
    const action =
      mayEdit && !categoryId && LOOKS_LIKE_A_CODE.test(query)
        ? { label: t('addWithCode'), onPress: addIt }
        : { label: t('clearFilters'), onPress: clearProductFilters };
    return <Empty icon="search" title={t('noMatch')} message={t('noMatchHint')} action={action} />;
  }
  if (!mayEdit)
    return <Empty icon="cube-outline" title={t('emptyCashier')} message={t('emptyCashierHint')} />;
  return (
    <Empty
      icon="cube-outline"
      title={t('emptyTitle')}
      message={t('emptyHint')}
      action={{ label: t('newTitle'), icon: 'add', onPress: () => router.push('/products/new') }}
    />
  );
}

/** Read from the till's own copy, so it is live and works offline. */
export function OnSaleList({ query, categoryId }: ListFilters): ReactElement {
  const t = useStrings(productStrings);
  const format = useFormat();
  const levelOf = useLevels();
  const ready = useReplica((state) => state.ready);
  const failure = useReplica((state) => state.failure);
  const catalogue = useReplica((state) => state.catalogue);
  const revision = useReplica((state) => state.productsRevision);
  const { items } = useMemo(
    () => ({ revision, items: matching(catalogue, { query, categoryId }) }),
    [catalogue, revision, query, categoryId],
  );

  if (!ready) return <Pending error={failure} onRetry={till.replica.pull} />;
  return (
    <>
      <StaleCopy />
      <Text role="status" variant="label" tone="muted">
        {t('count', { count: items.length, total: format.count(items.length) })}
      </Text>
      <ProductTable
        topic={`${categoryId}:${query}`}
        items={items}
        levelOf={levelOf}
        empty={<Nothing {...{ query, categoryId }} />}
      />
    </>
  );
}
