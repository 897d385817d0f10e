import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { quantityInCart, type CartLine } from '@/domain/cart';
import { ONE } from '@/domain/quantity';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { saleStrings } from '@/locales/sale';
import { useCarts } from '@/stores/cart';
import { useLevel } from '@/stores/replica';
import { showDialog, useSelling } from '@/stores/selling';
import { makeStyles, space, TARGET } from '@/theme';
import { stepQuantity } from './actions';
import { priceText } from './price-text';

interface Props {
  line: CartLine;
  latest: boolean;
}

export const CartLineRow = memo(function CartLineRow({ line, latest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, latest && styles.latest]} testID="cart-line">
      <Description line={line} latest={latest} />
      <Quantity line={line} />
      <RepeatHint productId={line.productId} />
    </View>
  );
});

function Description({ line, latest }: Props): ReactElement {
  const t = useStrings(saleStrings);
  const format = useFormat();
  const styles = useStyles();
  // Only a product whose price is asked can have several lines.
  const shared = useCarts(({ cart }) => line.askPrice && quantityInCart(cart, line.productId));
  const after = useLevel(line.productId) - (shared || line.quantity);
  const quantity = format.quantity(after, line.unit);
  const price = priceText({ unit: line.unit, salePrice: line.unitPrice }, format);
  return (
    <Touchable style={styles.words} onPress={() => showDialog({ lineKey: line.key })}>
      <Text variant="strong" numberOfLines={2}>
        {line.name}
      </Text>
      <Text variant="caption" tone="muted">
        {latest && after >= 0 ? `${price} · ${t('left', { quantity })}` : price}
      </Text>
      {line.lineDiscount > 0 && (
        <Text variant="caption" tone="green">
          {t('off', { amount: format.money(line.lineDiscount) })}
        </Text>
      )}
      {after < 0 && (
        <Text variant="caption" tone="red">
          {t('willBeShort', { quantity })}
        </Text>
      )}
    </Touchable>
  );
}

const Quantity = memo(function Quantity({ line }: Pick<Props, 'line'>): ReactElement {
  const t = useStrings(saleStrings);
  const format = useFormat();
  const styles = useStyles();
  const { key, name } = line;
  const quantity = format.quantity(line.quantity);
  const last = line.quantity <= ONE;
  return (
    <View style={styles.figures}>
      <IconButton
        look="inset"
        icon={last ? 'trash-outline' : 'remove'}
        label={t(last ? 'removeLine' : 'fewer', { name })}
        onPress={() => stepQuantity(key, -1)}
      />
      <Touchable
        aria-label={t('changeQuantity', { quantity, name })}
        style={styles.quantity}
        onPress={() => showDialog({ lineKey: key })}
      >
        <Text variant="strong" numeric testID="cart-line-quantity">
          {quantity}
        </Text>
      </Touchable>
      <IconButton look="inset" icon="add" label={t('more', { name })} onPress={() => stepQuantity(key, 1)} />
      <Text variant="strong" numeric align="right" style={styles.total}>
        {format.money(line.lineTotal)}
      </Text>
    </View>
  );
});

function RepeatHint({ productId }: { productId: string }): ReactElement | null {
  const t = useStrings(saleStrings);
  const styles = useStyles();
  if (!useSelling((selling) => selling.repeatedId === productId)) return null;
  return (
    <Text role="status" variant="caption" tone="amber" align="right" style={styles.hint}>
      {t('countedOnce')}
    </Text>
  );
}

const useStyles = makeStyles(({ color }) => ({
  row: {
    flexDirection: 'row',
    // Large amounts or large text push the figures under the name.
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderBottomWidth: 1,
    borderColor: color.hairline,
  },
  latest: { backgroundColor: color.brandPale },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 88, minHeight: TARGET, justifyContent: 'center' },
  figures: { flexDirection: 'row', alignItems: 'center' },
  quantity: {
    minWidth: 48,
    height: TARGET,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  total: { minWidth: 74, paddingLeft: space.xs },
  hint: { width: '100%', paddingTop: space.xs, fontWeight: '700' },
}));
