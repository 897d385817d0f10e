import type { ReactElement } from 'react';
import { FactRow } from '@/components/ui/FactRow';
import { METHOD_LOOK } from '@/components/ui/meanings';
import type { PaymentLine } from '@/domain/payments';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { refundStrings } from '@/locales/refunds';

interface Props {
  payments: readonly PaymentLine[];
  refund?: boolean;
  /** Each amount gets this, a dash and its method. */
  testID?: string;
}

export function PaymentRows({ payments, refund, testID }: Props): ReactElement[] {
  const t = useStrings(refundStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  return payments.map(({ method, amount }, index) => (
    <FactRow
      key={index}
      dot={METHOD_LOOK[method].accent}
      label={common(`method.${method}`)}
      hint={refund && method === 'credit' ? t('creditShare') : undefined}
      value={format.money(amount)}
      testID={testID && `${testID}-${method}`}
    />
  ));
}
