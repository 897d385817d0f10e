import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { levelTone, StockBadge } from '@/components/stock/StockBadge';
import { Badge } from '@/components/ui/Badge';
import { DataTable, type TableColumn } from '@/components/ui/DataTable';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { TitleCell } from '@/components/ui/TitleCell';
import type { VirtualListProps } from '@/components/ui/VirtualList';
import type { TillProduct } from '@/domain/catalogue';
import type { Milli } from '@/domain/quantity';
import { stockStatus } from '@/domain/stock';
import { useCategoryNames } from '@/hooks/useCategories';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { productStrings } from '@/locales/products';
import { useCan } from '@/stores/account';

interface Props extends Pick<VirtualListProps<TillProduct>, 'items' | 'empty' | 'onLoadMore' | 'topic'> {
  /** Left out for archived products, whose levels the till does not hold. */
  levelOf?: (productId: string) => Milli;
}

export const openProduct = ({ id }: { id: string }): void => router.push(`/products/${id}`);

function codesOf({ barcodes: [first = '', ...others] }: TillProduct): string {
  return others.length > 0 ? `${first} +${others.length}` : first;
}

export function ProductTable({ levelOf, ...list }: Props): ReactElement {
  const t = useStrings(productStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const mayEdit = useCan('editProducts');
  const categoryNames = useCategoryNames();

  const price = (product: TillProduct) => (product.askPrice ? t('asked') : format.money(product.salePrice));
  const level = ({ id, unit }: TillProduct) => levelOf && format.quantity(levelOf(id), unit);
  const toneOf = ({ id }: TillProduct) => levelTone(levelOf?.(id) ?? 0);
  const badge = ({ id, criticalLevel }: TillProduct) =>
    levelOf ? (
      <StockBadge status={stockStatus(levelOf(id), criticalLevel)} />
    ) : (
      <Badge label={t('archived')} />
    );

  const columns: TableColumn<TillProduct>[] = [
    {
      key: 'name',
      title: common('product'),
      flex: 3,
      cell: (product) => <TitleCell title={product.name} subtitle={codesOf(product)} />,
    },
    {
      key: 'category',
      title: common('category'),
      flex: 1.5,
      cell: (product) => categoryNames.get(product.categoryId),
      tone: () => 'muted',
    },
    { key: 'price', title: t('price'), width: 130, numeric: true, strong: true, cell: price },
    {
      key: 'stock',
      title: levelOf ? t('stock') : '',
      width: 100,
      numeric: true,
      cell: level,
      tone: toneOf,
    },
    { key: 'status', title: t('status'), width: 90, cell: badge },
  ];
  return (
    <DataTable
      {...list}
      columns={columns}
      keyOf={(product) => product.id}
      onPressRow={mayEdit ? openProduct : undefined}
      phoneRow={(product) => ({
        title: product.name,
        subtitle: codesOf(product),
        value: price(product),
        detail: (
          <Row>
            <Text variant="label" numeric tone={toneOf(product) ?? 'muted'}>
              {level(product)}
            </Text>
            {badge(product)}
          </Row>
        ),
        testID: 'product-row',
      })}
    />
  );
}
