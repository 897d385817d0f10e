import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Column, Rule } from '@/components/ui/Flex';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type { Refund, SaleDetail } from '@/domain/contract/history';
import { tenderedOf } from '@/domain/receipt';
import { joinWords } from '@/domain/words';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { historyStrings } from '@/locales/history';
import { refundStrings } from '@/locales/refunds';
import { PaymentRows } from './PaymentRows';
import { KIND_LOOK } from './record-words';

export function SaleLinesCard({ sale }: { sale: SaleDetail }): ReactElement {
  const t = useStrings(refundStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  return (
    <Card>
      <Column gap="none">
        {sale.lines.map((line) => (
          <FactRow
            key={line.id}
            label={line.nameSnapshot}
            hint={joinWords(
              `${format.quantity(line.quantity, line.unit)} × ${format.money(line.unitPrice)}`,
              line.lineDiscount > 0 && `${t('discount')} ${format.money(line.lineDiscount)}`,
              line.returnedQuantity > 0 &&
                t('returned', { quantity: format.quantity(line.returnedQuantity, line.unit) }),
            )}
            value={format.money(line.lineTotal)}
          />
        ))}
      </Column>
      <Rule />
      <Column gap="none">
        {sale.cartDiscount > 0 && (
          <FactRow label={t('cartDiscount')} value={format.money(-sale.cartDiscount)} />
        )}
        <FactRow strong label={common('total')} value={format.money(sale.total)} />
        <PaymentRows payments={tenderedOf(sale)} />
        {sale.change > 0 && <FactRow label={t('change')} value={format.money(sale.change)} />}
      </Column>
    </Card>
  );
}

export function RefundCard({ sale, refund }: { sale: SaleDetail; refund: Refund }): ReactElement {
  const t = useStrings(refundStrings);
  const names = useStrings(historyStrings);
  const format = useFormat();
  const sold = new Map(sale.lines.map((line) => [line.id, line]));
  return (
    <Card testID="refund-made">
      <SectionTitle
        title={names(`kind.${refund.kind}`)}
        hint={joinWords(format.dateTime(refund.at), refund.userName)}
        {...KIND_LOOK[refund.kind]}
      />
      {refund.note ? <Text tone="muted">{refund.note}</Text> : null}
      <Column gap="none">
        {refund.lines.map(({ lineId, quantity, amount }) => (
          <FactRow
            key={lineId}
            label={sold.get(lineId)!.nameSnapshot}
            hint={format.quantity(quantity, sold.get(lineId)!.unit)}
            value={format.money(amount)}
          />
        ))}
      </Column>
      <Rule />
      <Column gap="none">
        <FactRow strong label={t('refund')} value={format.money(refund.total)} />
        <PaymentRows refund payments={refund.payments} />
      </Column>
    </Card>
  );
}
