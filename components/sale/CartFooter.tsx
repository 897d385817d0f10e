import { memo, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { useStrings } from '@/hooks/useStrings';
import { saleStrings } from '@/locales/sale';
import { useCarts } from '@/stores/cart';
import { openPayment, showDialog } from '@/stores/selling';
import { makeStyles, radius, space } from '@/theme';
import { clearCart, parkCart } from './actions';

const PAY_HEIGHT = 58;

/** The narrow screen's total and ways to pay. */
export const CartFooter = memo(function CartFooter(): ReactElement {
  const t = useStrings(saleStrings);
  const styles = useStyles();
  const disabled = useCarts(({ cart }) => cart.lines.length === 0);
  const link = { look: 'text', size: 'small', style: styles.link, disabled } as const;
  return (
    <Column gap="none">
      {!useKeyboardOpen() && (
        <Row gap="none" style={styles.links}>
          <Count />
          <Button {...link} label={t('discount')} onPress={() => showDialog('discount')} />
          <Button {...link} label={t('park')} onPress={parkCart} />
          <IconButton icon="trash-outline" label={t('clear')} disabled={disabled} onPress={clearCart} />
        </Row>
      )}
      <Row>
        <IconButton
          icon="card-outline"
          label={t('payByCard')}
          look="pale"
          size={PAY_HEIGHT}
          disabled={disabled}
          onPress={() => openPayment('card')}
        />
        <Touchable style={styles.pay} disabled={disabled} onPress={() => openPayment('cash')} testID="pay">
          <Text variant="heading" tone="onFill">
            {t('pay')}
          </Text>
          <Total />
        </Touchable>
      </Row>
    </Column>
  );
});

function Count(): ReactElement {
  const t = useStrings(saleStrings);
  const styles = useStyles();
  const { money } = useFormat();
  const { lines, discountTotal } = useCarts((state) => state.cart);
  return (
    <Text variant="caption" tone="muted" style={styles.count}>
      {t('lines', { count: lines.length })}
      {discountTotal > 0 && ` · ${t('off', { amount: money(discountTotal) })}`}
    </Text>
  );
}

function Total(): ReactElement {
  const total = useCarts(({ cart }) => cart.total);
  return (
    <Text variant="title" tone="onFill" numeric aria-live="polite" testID="cart-total">
      {useFormat().money(total)}
    </Text>
  );
}

const useStyles = makeStyles(({ color }) => ({
  links: { marginTop: -space.md },
  link: { paddingHorizontal: space.sm },
  count: { flex: 1 },
  pay: {
    flex: 1,
    minHeight: PAY_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.xl,
    borderRadius: radius.card,
    backgroundColor: color.brandFill,
  },
}));
