import type { ReactElement } from 'react';
import { FactRow } from '@/components/ui/FactRow';
import { Column, Rule } from '@/components/ui/Flex';
import { amountFor } from '@/domain/money';
import { METHODS } from '@/domain/payments';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { queueStrings } from '@/locales/queue';
import { customerIdIn, saleIn } from '@/services/queue/contents';
import type { QueueItem } from '@/services/queue/item';
import { useReplica } from '@/stores/replica';

/** Everything that a queued item holds, read from the request itself. */
export function ItemFacts({ item }: { item: QueueItem }): ReactElement {
  const t = useStrings(queueStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const products = useReplica((replica) => replica.catalogue.products);
  const customer = useReplica((replica) => replica.customers.get(customerIdIn(item) ?? ''));
  const sale = saleIn(item);
  const { type, category, note } = item.body;
  const method = METHODS.find((known) => known === item.body.method);

  return (
    <Column gap="none">
      <FactRow label={t('madeBy')} value={item.makerName} />
      <FactRow label={t('when')} value={format.dateTime(item.at)} />
      {customer && <FactRow label={common('customer')} value={customer.name} />}
      {(type === 'income' || type === 'expense') && (
        <FactRow label={t(type)} value={String(category)} hint={note ? String(note) : undefined} />
      )}
      <Rule />
      {sale?.lines.map((line, index) => (
        <FactRow
          key={index}
          label={products.get(line.productId)?.name ?? t('productGone')}
          hint={`${format.quantity(line.quantity, products.get(line.productId)?.unit)} × ${format.money(line.unitPrice)}`}
          value={format.money(amountFor(line.quantity, line.unitPrice) - (line.lineDiscount ?? 0))}
        />
      ))}
      {sale?.cartDiscount ? (
        <FactRow label={t('cartDiscount')} value={format.money(-sale.cartDiscount)} />
      ) : null}
      <FactRow strong label={common('total')} value={format.money(item.amount)} />
      {method && <FactRow label={common('paymentMethod')} value={common(`method.${method}`)} />}
      {sale?.payments.map((payment, index) => (
        <FactRow
          key={index}
          label={common(`method.${payment.method}`)}
          value={format.money(payment.amount)}
        />
      ))}
    </Column>
  );
}
