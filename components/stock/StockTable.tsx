import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DataTable, type TableColumn, type TableSort } from '@/components/ui/DataTable';
import { Empty } from '@/components/ui/Placeholders';
import { TitleCell } from '@/components/ui/TitleCell';
import type { TillProduct } from '@/domain/catalogue';
import { stockStatus } from '@/domain/stock';
import { joinWords } from '@/domain/words';
import { useCategoryNames } from '@/hooks/useCategories';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { stockStrings } from '@/locales/stock';
import { till } from '@/services/device';
import { useCan } from '@/stores/account';
import { useReplica } from '@/stores/replica';
import { levelTone, StockBadge } from './StockBadge';
import type { StockListProps } from './StockFilters';
import { ANY_CATEGORY, ORDER_NAMES, ORDERS } from './useStockFilter';

const { levelOf, unsyncedSalesOf } = till.replica;

function NoRows({ filter, onChange, tabs }: StockListProps): ReactElement {
  const t = useStrings(stockStrings);
  const mayAdd = useCan('editProducts');
  const noProducts = useReplica((state) => state.catalogue.products.size === 0);
  if (noProducts) {
    const add = { label: t('addProduct'), onPress: () => router.push('/products/new') };
    const message = t(mayAdd ? 'noProductsHint' : 'noProductsAsk');
    return (
      <Empty
        icon="cube-outline"
        title={t('noProducts')}
        message={message}
        action={mayAdd ? add : undefined}
      />
    );
  }
  if (filter.tab !== 'all' && tabs.all.length > 0) {
    const title = t(`none.${filter.tab}`);
    return (
      <Empty
        icon="checkmark-circle-outline"
        accent="green"
        title={title}
        message={t(`noneHint.${filter.tab}`)}
      />
    );
  }
  const reset = { label: t('clearFilters'), onPress: () => onChange({ query: '', category: ANY_CATEGORY }) };
  return <Empty icon="search" title={t('noMatch')} message={t('noMatchHint')} action={reset} />;
}

export function StockTable(props: StockListProps): ReactElement {
  const { filter, onChange, tabs } = props;
  const t = useStrings(stockStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const categoryNames = useCategoryNames();
  const mayOpen = useCan('viewMovements');

  const level = ({ id, unit }: TillProduct) => format.quantity(levelOf(id), unit);
  const badge = ({ id, criticalLevel }: TillProduct) => (
    <StockBadge status={stockStatus(levelOf(id), criticalLevel)} />
  );
  const waiting = ({ id, unit }: TillProduct) =>
    unsyncedSalesOf(id) > 0 && t('waiting', { quantity: format.quantity(unsyncedSalesOf(id), unit) });
  const criticalAt = ({ criticalLevel, unit }: TillProduct) =>
    criticalLevel > 0 && t('criticalAt', { quantity: format.quantity(criticalLevel, unit) });

  const columns: TableColumn<TillProduct>[] = [
    {
      key: 'name',
      title: common('product'),
      flex: 3,
      sortable: true,
      cell: (product) => (
        <TitleCell
          title={product.name}
          subtitle={waiting(product) || product.barcodes[0]}
          subtitleTone={waiting(product) ? 'amber' : 'muted'}
        />
      ),
    },
    {
      key: 'category',
      title: common('category'),
      flex: 1.5,
      cell: ({ categoryId }) => categoryNames.get(categoryId) ?? '–',
    },
    {
      key: 'critical',
      title: t('criticalLevel'),
      width: 110,
      numeric: true,
      tone: () => 'muted',
      cell: ({ criticalLevel, unit }) => format.quantity(criticalLevel, unit),
    },
    {
      key: 'level',
      title: t('inStock'),
      width: 130,
      numeric: true,
      strong: true,
      sortable: true,
      tone: ({ id }) => levelTone(levelOf(id)),
      cell: level,
    },
    { key: 'status', title: t('status'), width: 90, cell: badge },
  ];
  const sortBy = ({ key, descending }: TableSort) =>
    onChange({
      order: ORDER_NAMES.find((name) => ORDERS[name].by === key && ORDERS[name].descending === descending),
    });

  return (
    <DataTable
      topic={[filter.tab, filter.order, filter.category, filter.query].join()}
      items={tabs[filter.tab]}
      extraData={tabs}
      keyOf={(product) => product.id}
      columns={columns}
      phoneRow={(product) => ({
        icon: 'cube-outline',
        title: product.name,
        subtitle: joinWords(categoryNames.get(product.categoryId), waiting(product) || criticalAt(product)),
        value: level(product),
        valueTone: levelTone(levelOf(product.id)),
        detail: badge(product),
        testID: 'stock-row',
      })}
      sort={{ key: ORDERS[filter.order].by, descending: ORDERS[filter.order].descending }}
      onSort={sortBy}
      onPressRow={mayOpen ? (product) => router.push(`/stock/${product.id}`) : undefined}
      empty={<NoRows {...props} />}
    />
  );
}
