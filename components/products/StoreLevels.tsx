import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AdjustDialog } from '@/components/stock/AdjustDialog';
import { levelTone, StockBadge } from '@/components/stock/StockBadge';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Loading } from '@/components/ui/Placeholders';
import { Text } from '@/components/ui/Text';
import type { Product } from '@/domain/contract/products';
import { useFormat } from '@/hooks/useFormat';
import { useStoreLevels } from '@/hooks/useStock';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { productStrings } from '@/locales/products';

/** A level changes only by an adjustment, so saving the form can never undo a sale made meanwhile. */
export function StoreLevels({ product }: { product: Product }): ReactElement {
  const t = useStrings(productStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const { data, error, refresh } = useStoreLevels(product.id);
  const [adjustingIn, setAdjustingIn] = useState<string>();

  if (!data) {
    const retry = { label: common('retry'), onPress: refresh };
    return error ? <Notice kind="error" message={error.message} action={retry} /> : <Loading compact />;
  }
  const adjusting = data.find(({ storeId }) => storeId === adjustingIn);
  return (
    <Column gap="sm">
      {data.map(({ storeId, storeName, quantity, status }) => (
        <Row key={storeId} gap="md" testID="store-level">
          <Row wrap grow>
            <Text style={styles.name}>{storeName}</Text>
            <StockBadge status={status} />
          </Row>
          <Text variant="strong" numeric tone={levelTone(quantity)}>
            {format.quantity(quantity, product.unit)}
          </Text>
          <Button
            size="small"
            look="pale"
            label={t('adjust')}
            spokenLabel={t('adjustIn', { store: storeName })}
            onPress={() => setAdjustingIn(storeId)}
          />
        </Row>
      ))}
      {adjusting && (
        <AdjustDialog
          product={product}
          storeId={adjusting.storeId}
          storeName={adjusting.storeName}
          level={adjusting.quantity}
          onClose={() => setAdjustingIn(undefined)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
