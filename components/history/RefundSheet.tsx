import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormText } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormSheet';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Dialog';
import { FactRow } from '@/components/ui/FactRow';
import { Column } from '@/components/ui/Flex';
import type { Refund, SaleDetail } from '@/domain/contract/history';
import { sumOf } from '@/domain/fixed-point';
import type { PaymentLine } from '@/domain/payments';
import { linesChosen, refundForm } from '@/domain/refund-form';
import { everythingLeft, planRefund, quantityLeft, type ReturnedLine } from '@/domain/refunds';
import { Refusal } from '@/domain/refusal';
import { useClientRef } from '@/hooks/useClientRef';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { refundStrings } from '@/locales/refunds';
import { returnLines, voidSale } from '@/repositories/history';
import { PaymentRows } from './PaymentRows';
import { ReturnLine } from './ReturnLine';

interface Props {
  sale: SaleDetail;
  kind: Refund['kind'];
  onClose: () => void;
}

/** Nothing while what is typed cannot be returned. The line or the save says why. */
function previewOf(sale: SaleDetail, lines: ReturnedLine[]): PaymentLine[] | undefined {
  try {
    return planRefund(sale, lines).payments;
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

function RefundSum({ payments }: { payments: PaymentLine[] | undefined }): ReactElement {
  const t = useStrings(refundStrings);
  const format = useFormat();
  const total = payments ? format.money(sumOf(payments, (payment) => payment.amount)) : '–';
  return (
    <Column gap="none">
      <FactRow strong label={t('refund')} value={total} testID="refund-total" />
      <PaymentRows refund payments={payments ?? []} testID="refund" />
    </Column>
  );
}

/** A void or a return. It previews the refund, then shows the one that the server made. */
export function RefundSheet({ sale: latest, kind, onClose }: Props): ReactElement {
  const t = useStrings(refundStrings);
  const common = useStrings(commonStrings);
  const clientRef = useClientRef();
  // After a lost reply the sale refreshes with this very refund in it, and the retry must still go out.
  const [sale] = useState(latest);
  const [refunded, setRefunded] = useState<PaymentLine[]>();

  const defaults = { quantities: sale.lines.map(() => undefined), note: '' };
  const state = useSchemaForm(refundForm, defaults, async ({ quantities, note }) => {
    const lines = linesChosen(sale.lines, quantities);
    if (kind === 'return') planRefund(sale, lines);
    const sent =
      kind === 'void'
        ? voidSale(sale.id, { clientRef, note })
        : returnLines(sale.id, { clientRef, note, lines });
    setRefunded((await sent).refunds);
  });
  const { form } = state;
  const quantities = useWatch({ control: form.control, name: 'quantities' });

  if (refunded) {
    return (
      <Sheet
        title={t(`done.${kind}`)}
        hint={t('doneHint')}
        icon="checkmark-circle-outline"
        accent="green"
        onClose={onClose}
        footer={<Button grow label={common('done')} onPress={onClose} />}
      >
        <RefundSum payments={refunded} />
      </Sheet>
    );
  }
  return (
    <FormSheet
      state={state}
      title={t(`title.${kind}`, { receiptNo: sale.receiptNo })}
      hint={t(`hint.${kind}`)}
      icon={kind === 'void' ? 'close-circle-outline' : 'arrow-undo-outline'}
      accent="red"
      action={{ label: t(`confirm.${kind}`), look: 'danger', testID: 'confirm-refund' }}
      summary={
        <RefundSum
          payments={previewOf(
            sale,
            kind === 'void' ? everythingLeft(sale.lines) : linesChosen(sale.lines, quantities),
          )}
        />
      }
      onClose={onClose}
    >
      {kind === 'return' &&
        sale.lines.map(
          (line, index) =>
            quantityLeft(line) > 0 && (
              <ReturnLine key={line.id} form={form} name={`quantities.${index}`} line={line} />
            ),
        )}
      <FormText form={form} name="note" label={t('reason')} />
    </FormSheet>
  );
}
