import { memo, useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { Text } from '@/components/ui/Text';
import { quantityInCart } from '@/domain/cart';
import type { TillProduct } from '@/domain/catalogue';
import { chooseQuickKeys } from '@/domain/quick-keys';
import { useFormat } from '@/hooks/useFormat';
import { useServerData } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { saleStrings } from '@/locales/sale';
import { fetchBestSellers } from '@/repositories/quick-keys';
import { useStoreId } from '@/stores/account';
import { useCarts } from '@/stores/cart';
import { useReplica } from '@/stores/replica';
import { space, useLayout } from '@/theme';
import { priceText } from './price-text';

interface Props {
  onPick: (product: TillProduct) => void;
}

export const QuickKeys = memo(function QuickKeys({ onPick }: Props): ReactElement {
  const t = useStrings(saleStrings);
  const { phone } = useLayout();
  const storeId = useStoreId();
  const { data } = useServerData(['quick-keys', storeId], () => fetchBestSellers(storeId), { live: false });
  const copy = useReplica(useShallow(({ catalogue, productsRevision }) => ({ catalogue, productsRevision })));
  const keys = useMemo(() => chooseQuickKeys(copy.catalogue.products, data ?? []), [copy, data]);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Text variant="heading" level={2}>
        {t('quickKeys')}
      </Text>
      <Grid min={phone ? 104 : 136} maxColumns={4} gap={phone ? space.sm : space.md} keepColumns>
        {keys.map((product) => (
          <QuickKey key={product.id} product={product} onPick={onPick} />
        ))}
      </Grid>
    </ScrollView>
  );
});

function QuickKey({ product, onPick }: Props & { product: TillProduct }): ReactElement {
  const format = useFormat();
  const { wide } = useLayout();
  // A narrow screen hides the cart behind the keys, so a key shows what its taps have added.
  const inCart = useCarts(({ cart }) => (wide ? 0 : quantityInCart(cart, product.id)));
  return (
    <Card onPress={() => onPick(product)} style={styles.key} testID="quick-key">
      <Text variant="strong" numberOfLines={2}>
        {product.name}
      </Text>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="label" tone="blue" style={styles.price}>
          {priceText(product, format)}
        </Text>
        {inCart > 0 && <Badge accent="green" label={format.quantity(inCart)} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingBottom: space.sm },
  key: {
    minHeight: 92,
    padding: space.md,
    gap: space.xs,
    justifyContent: 'space-between',
    boxShadow: 'none',
  },
  price: { flexShrink: 1 },
});
