import { useEffect, useRef, type ReactElement } from 'react';
import type { View } from 'react-native';
import { PrintReceipt } from '@/components/receipt/PrintReceipt';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Column, Rule } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useShortcuts } from '@/components/ui/useShortcuts';
import { tenderedOf, type Receipt } from '@/domain/receipt';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { saleStrings } from '@/locales/sale';
import { useUser } from '@/stores/account';
import { useCarts } from '@/stores/cart';
import { useReplica } from '@/stores/replica';
import { backToCart, useSelling } from '@/stores/selling';
import { AmountPanel } from './AmountPanel';
import { StepColumn } from './StepColumn';

const MOST_LINES = 6;
const MOST_ALERTS = 3;

export function ReceiptStep(): ReactElement | null {
  const t = useStrings(saleStrings);
  const format = useFormat();
  const cashierName = useUser().displayName;
  const receipt = useCarts((state) => state.receipt);
  const next = useRef<View>(null);
  useEffect(() => next.current?.focus(), []);
  useShortcuts({ F2: backToCart, Escape: backToCart });
  if (!receipt) return null;
  return (
    <StepColumn
      action={
        <>
          <PrintReceipt receipt={receipt} cashierName={cashierName} />
          <Button
            ref={next}
            size="large"
            icon="barcode-outline"
            label={t('newSale')}
            keyHint="Enter"
            onPress={backToCart}
            testID="new-sale"
          />
        </>
      }
    >
      <SectionTitle
        icon="checkmark-circle"
        accent="green"
        title={t('done')}
        hint={`${receipt.receiptNo} · ${format.time(receipt.createdAt)} · ${t('newSaleHint')}`}
      />
      {receipt.change > 0 && (
        <AmountPanel label={t('change')} amount={receipt.change} accent="green" testID="change" />
      )}
      <StockAlerts />
      <Summary receipt={receipt} />
    </StepColumn>
  );
}

function StockAlerts(): ReactElement {
  const t = useStrings(saleStrings);
  const format = useFormat();
  const alerts = useSelling((selling) => selling.alerts);
  return (
    <>
      {alerts.slice(0, MOST_ALERTS).map(({ productId, name, level, unit }) => {
        const kind = level > 0 ? 'critical' : level === 0 ? 'out' : 'short';
        return (
          <Notice
            key={productId}
            kind={level > 0 ? 'warning' : 'error'}
            icon="layers-outline"
            message={t(`now.${kind}`, { name, quantity: format.quantity(level, unit) })}
            testID="stock-alert"
          />
        );
      })}
      {alerts.length > MOST_ALERTS && (
        <Notice
          kind="warning"
          icon="layers-outline"
          message={t('moreAlerts', { count: alerts.length - MOST_ALERTS })}
        />
      )}
    </>
  );
}

function Summary({ receipt }: { receipt: Receipt }): ReactElement {
  const t = useStrings(saleStrings);
  const common = useStrings(commonStrings);
  const { money, quantity } = useFormat();
  const { lines, cartDiscount, total } = receipt;
  const customerName = useReplica(({ customers }) => customers.get(receipt.customerId ?? '')?.name);
  return (
    <Card testID="receipt">
      <Column gap="none">
        {lines.slice(0, MOST_LINES).map((line, position) => (
          <FactRow
            key={position}
            label={`${quantity(line.quantity, line.unit)} × ${line.nameSnapshot}`}
            value={money(line.lineTotal)}
          />
        ))}
        {lines.length > MOST_LINES && (
          <Text tone="muted">{t('moreLines', { count: lines.length - MOST_LINES })}</Text>
        )}
        {cartDiscount > 0 && <FactRow label={t('cartDiscount')} value={money(-cartDiscount)} />}
      </Column>
      <Rule />
      <Column gap="none">
        <FactRow strong label={common('total')} value={money(total)} testID="receipt-total" />
        {tenderedOf(receipt).map(({ method, amount }) => (
          <FactRow
            key={method}
            tone="muted"
            label={common(`method.${method}`)}
            hint={method === 'credit' ? customerName : undefined}
            value={money(amount)}
          />
        ))}
      </Column>
    </Card>
  );
}
