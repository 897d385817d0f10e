import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useShortcuts } from '@/components/ui/useShortcuts';
import type { Cart } from '@/domain/cart';
import { settlePayments, type Method, type PaymentLine } from '@/domain/payments';
import { explain } from '@/domain/refusal';
import { stillDue } from '@/domain/tender';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { saleStrings } from '@/locales/sale';
import { lookUpScan } from '@/services/scanner/look-up';
import { useCarts } from '@/stores/cart';
import { useBalance } from '@/stores/replica';
import { backToCart, showDialog, useSelling } from '@/stores/selling';
import { requireCredit } from './actions';
import { AmountPanel } from './AmountPanel';
import { CustomerRow } from './Customer';
import { MethodTiles, PaymentLineRow, SuggestedNotes } from './PaymentLines';
import { addLateScans } from './ring-up';
import { StepColumn } from './StepColumn';
import { useTender } from './useTender';

/** What would stop these payments, other than their not being complete yet. */
function objectionTo(cart: Cart, lines: PaymentLine[]): unknown {
  try {
    if (stillDue(cart.total, lines) < 0) settlePayments(cart.total, lines);
    requireCredit(cart.customerId, lines);
    return undefined;
  } catch (refusal) {
    return refusal;
  }
}

export function PaymentStep(): ReactElement {
  const t = useStrings(saleStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const cart = useCarts((state) => state.cart);
  const tender = useTender(cart.total, useSelling((selling) => selling.paying?.method) ?? 'cash');
  const { lines, confirm } = tender;
  const { errors } = useFormState({ control: tender.form.control });
  // The objection follows the customer's balance.
  useBalance(cart.customerId ?? '');

  const choose = (method: Method) => {
    tender.choose(method);
    if (method === 'credit' && !cart.customerId) showDialog('customer');
  };
  useShortcuts({ F4: confirm, F8: () => choose('cash'), F9: () => choose('card'), Escape: backToCart });

  const left = stillDue(cart.total, lines);
  const objection = objectionTo(cart, lines);
  return (
    <StepColumn
      action={
        <>
          <LateScans />
          <Notice
            kind="error"
            message={objection ? explain(objection, format.language) : errors.root?.message}
            testID="form-failure"
          />
          <Button
            size="large"
            icon="checkmark-circle"
            label={common('confirm')}
            keyHint="Enter"
            busy={tender.confirming}
            onPress={confirm}
            testID="confirm-payment"
          />
        </>
      }
    >
      <Hero lead={t('totalDue')} figure={format.money(cart.total)} testID="total-due" />
      {cart.total === 0 ? (
        <Notice message={t('nothingToPay')} />
      ) : (
        <>
          <MethodTiles lines={lines} choose={choose} />
          <Card flush>
            {lines.map(({ method }) => (
              <PaymentLineRow key={method} tender={tender} method={method} />
            ))}
            {(cart.customerId || lines.some(({ method }) => method === 'credit')) && <CustomerRow />}
          </Card>
          <SuggestedNotes tender={tender} total={cart.total} />
          {left > 0 && <AmountPanel label={t('remaining')} amount={left} accent="amber" testID="remaining" />}
          {left < 0 && !objection && (
            <AmountPanel label={t('change')} amount={-left} accent="green" testID="change" />
          )}
          {left === 0 && lines.length === 1 && (
            <Text variant="caption" tone="muted" align="center">
              {t('splitHint')}
            </Text>
          )}
        </>
      )}
    </StepColumn>
  );
}

/** A scan never changes an amount that the customer has already been told. */
function LateScans(): ReactElement | null {
  const t = useStrings(saleStrings);
  const scans = useSelling((selling) => selling.lateScans);
  if (scans.length === 0) return null;
  const names = [...new Set(scans.map((scan) => lookUpScan(scan)?.product.name ?? scan.code))].join(', ');
  return (
    <Notice
      kind="warning"
      message={t('notInSale', { names: names.length > 90 ? `${names.slice(0, 90)}…` : names })}
      action={{ label: t('addToCart'), onPress: addLateScans }}
    />
  );
}
