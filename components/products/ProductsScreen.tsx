import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { ScanButton } from '@/components/scan/ScanButton';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { SearchBox } from '@/components/ui/SearchBox';
import { Select } from '@/components/ui/Select';
import type { Scan } from '@/domain/scan/scan';
import { useCategories } from '@/hooks/useCategories';
import { useScanner } from '@/hooks/useScanner';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { productStrings } from '@/locales/products';
import { lookUpScan } from '@/services/scanner/look-up';
import { signalScan } from '@/services/scanner/signal';
import { useCan } from '@/stores/account';
import { useProductFilters } from '@/stores/product-filters';
import { useLayout } from '@/theme';
import { ArchivedList } from './ArchivedList';
import { OnSaleList } from './OnSaleList';
import { openProduct } from './ProductTable';

const setFilters = useProductFilters.setState;

function Actions(): ReactElement {
  const t = useStrings(productStrings);
  const { phone } = useLayout();
  const actions = [
    { label: t('importExport'), icon: 'document-text-outline', look: 'pale', route: '/products/import' },
    { label: t('add'), icon: 'add', look: 'solid', route: '/products/new' },
  ] as const;
  return (
    <Row>
      {actions.map(({ route, ...action }) => {
        const props = { ...action, onPress: () => router.push(route) };
        return phone ? <IconButton key={route} {...props} /> : <Button key={route} size="small" {...props} />;
      })}
    </Row>
  );
}

export function ProductsScreen(): ReactElement {
  const t = useStrings(productStrings);
  const common = useStrings(commonStrings);
  const mayEdit = useCan('editProducts');
  const categories = useCategories();
  const filters = useProductFilters();
  const query = filters.query.trim();
  // The chosen category may have been deleted since.
  const categoryId = categories.find(({ id }) => id === filters.categoryId)?.id;
  const archived = mayEdit && filters.archived;

  const onScan = (scan: Scan) => {
    const product = lookUpScan(scan)?.product;
    if (!archived) signalScan(product ? 'hit' : 'miss');
    if (product && mayEdit) openProduct(product);
    else setFilters({ query: product?.barcodes[0] ?? scan.code, categoryId: '' });
  };
  useScanner(onScan);

  const List = archived ? ArchivedList : OnSaleList;
  return (
    <Screen title={common('section.products')} scroll={false} actions={mayEdit && <Actions />}>
      <Row wrap>
        <SearchBox
          label={t('search')}
          value={filters.query}
          onChangeText={(text) => setFilters({ query: text })}
          trailing={<ScanButton onScan={onScan} />}
          style={styles.search}
        />
        <Select
          chip
          icon="albums-outline"
          label={common('category')}
          options={[
            { value: '', label: t('allCategories') },
            ...categories.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={categoryId ?? ''}
          onChange={(id) => setFilters({ categoryId: id })}
        />
        {mayEdit && (
          <Chip
            label={t('archived')}
            icon="archive-outline"
            selected={archived}
            onPress={() => setFilters({ archived: !archived })}
          />
        )}
      </Row>
      <List query={query} categoryId={categoryId} />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { flexGrow: 1, flexShrink: 1, flexBasis: 340 } });
