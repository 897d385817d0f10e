import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Column, Row, Rule } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { saleStrings } from '@/locales/sale';
import { useCarts } from '@/stores/cart';
import { openPayment, showDialog } from '@/stores/selling';
import { space } from '@/theme';
import { clearCart, parkCart, sellExactly } from './actions';
import { CartLines } from './CartLines';
import { CustomerChip } from './Customer';

/** The wide screen's cart: its lines, totals and ways to pay. */
export const CartPane = memo(function CartPane(): ReactElement {
  const t = useStrings(saleStrings);
  const common = useStrings(commonStrings);
  const disabled = useCarts(({ cart }) => cart.lines.length === 0);
  const small = { look: 'outline', size: 'small', style: styles.shortcut, disabled } as const;
  return (
    <Card flush style={styles.pane}>
      <Row gap="xs" style={styles.header}>
        <Text variant="heading" level={2} style={styles.title}>
          {t('cart')}
        </Text>
        <Button
          look="text"
          size="small"
          label={t('discount')}
          keyHint="F6"
          disabled={disabled}
          onPress={() => showDialog('discount')}
        />
        <CustomerChip disabled={disabled} />
        <IconButton icon="trash-outline" label={t('clear')} disabled={disabled} onPress={clearCart} />
      </Row>
      <Rule />
      <CartLines />
      <Rule />
      <Column gap="sm" style={styles.footer}>
        <Totals />
        <Row>
          <Button {...small} label={t('exactCash')} keyHint="F8" onPress={() => sellExactly('cash')} />
          <Button {...small} label={common('method.card')} keyHint="F9" onPress={() => sellExactly('card')} />
          <Button {...small} label={t('park')} keyHint="F7" onPress={parkCart} />
        </Row>
        <Button
          size="large"
          label={t('pay')}
          keyHint="F4"
          disabled={disabled}
          onPress={() => openPayment('cash')}
          testID="pay"
        />
      </Column>
    </Card>
  );
});

function Totals(): ReactElement {
  const t = useStrings(saleStrings);
  const common = useStrings(commonStrings);
  const { money } = useFormat();
  const { subtotal, discountTotal, total, lines } = useCarts((state) => state.cart);
  return (
    <Column gap="none">
      {discountTotal > 0 && (
        <>
          <FactRow label={t('subtotal')} value={money(subtotal)} />
          <FactRow label={t('discounts')} value={money(-discountTotal)} />
        </>
      )}
      <Row wrap>
        <Text variant="heading">{common('total')}</Text>
        <Text variant="caption" tone="muted">
          {t('lines', { count: lines.length })}
        </Text>
        <Text variant="display" numeric aria-live="polite" style={styles.total} testID="cart-total">
          {money(total)}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  pane: { width: '43%', minWidth: 390, maxWidth: 560 },
  header: { padding: 6, paddingLeft: space.md },
  title: { marginRight: 'auto' },
  footer: { padding: space.lg, paddingTop: space.md },
  shortcut: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  total: { marginLeft: 'auto' },
});
