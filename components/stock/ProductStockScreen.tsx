import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Pending } from '@/components/ui/Placeholders';
import { StaleMarker } from '@/components/ui/StaleMarker';
import { stockStatus, type AdjustmentReason } from '@/domain/stock';
import { useFormat } from '@/hooks/useFormat';
import { useServerData } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { adjustStrings } from '@/locales/stock-adjust';
import { productStockStrings } from '@/locales/stock-product';
import { fetchLevel, fetchTrend } from '@/repositories/stock';
import { till } from '@/services/device';
import { useStoreId } from '@/stores/account';
import { useLevel, useReplica, useTillProduct } from '@/stores/replica';
import { useLayout } from '@/theme';
import { AdjustDialog, REASONS } from './AdjustDialog';
import { Movements } from './Movements';
import { LevelChart, LevelFigures, StoreLevels, type StockedProduct } from './ProductFigures';
import { StockBadge } from './StockBadge';

function ProductStock({ product }: { product: StockedProduct }): ReactElement {
  const t = useStrings(productStockStrings);
  const adjust = useStrings(adjustStrings);
  const format = useFormat();
  const { wide } = useLayout();
  const storeId = useStoreId();
  const [reason, setReason] = useState<AdjustmentReason>();
  const waiting = useReplica(() => till.replica.unsyncedSalesOf(product.id));
  const trend = useServerData(['stock', 'trend', storeId, product.id], () => fetchTrend(storeId, product.id));

  const overview = (
    <>
      <LevelFigures product={product} trend={trend.data} />
      <Row align="stretch">
        {REASONS.map((each) => (
          <Button
            grow
            key={each}
            look={each === 'receipt' ? 'solid' : 'pale'}
            label={adjust(`reason.${each}`)}
            onPress={() => setReason(each)}
          />
        ))}
      </Row>
      {trend.data && <LevelChart product={product} trend={trend.data} />}
      <StoreLevels product={product} />
    </>
  );
  const movements = <Movements product={product} storeId={storeId} />;
  return (
    <>
      <StaleMarker since={trend.staleSince} onRetry={till.retryNow} />
      {waiting > 0 && (
        <Notice
          kind="warning"
          icon="cloud-upload-outline"
          message={t('waiting', { quantity: format.quantity(waiting, product.unit) })}
        />
      )}
      {product.level < 0 && <Notice message={t('negative')} />}
      {wide ? (
        <Row gap="xl" align="flex-start">
          <Column grow>{overview}</Column>
          <Column grow>{movements}</Column>
        </Row>
      ) : (
        <>
          {overview}
          {movements}
        </>
      )}
      {reason && (
        <AdjustDialog
          {...{ product, storeId, reason }}
          level={product.level}
          onClose={() => setReason(undefined)}
        />
      )}
    </>
  );
}

export function ProductStockScreen(): ReactElement {
  const t = useStrings(productStockStrings);
  const common = useStrings(commonStrings);
  const { productId } = useLocalSearchParams<{ productId: string }>();
  const storeId = useStoreId();
  const onSale = useTillProduct(productId);
  const level = useLevel(productId);
  // The till holds only what is on sale, so an archived product comes from the server.
  const { data, error, refresh } = useServerData(
    ['stock', 'level', storeId, productId],
    () => fetchLevel(storeId, productId),
    {
      enabled: !onSale,
    },
  );
  const product = onSale ? { ...onSale, level } : data && { ...data, id: productId, level: data.quantity };
  return (
    <Screen
      title={product?.name ?? common('section.stock')}
      back="/stock"
      actions={
        product && (
          <>
            <StockBadge status={stockStatus(product.level, product.criticalLevel)} />
            <IconButton
              icon="create-outline"
              label={t('edit')}
              onPress={() => router.push(`/products/${productId}`)}
            />
          </>
        )
      }
    >
      {product ? <ProductStock product={product} /> : <Pending error={error} onRetry={refresh} />}
    </Screen>
  );
}
