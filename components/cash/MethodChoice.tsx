import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormChoice } from '@/components/form/fields';
import type { Bound } from '@/components/form/useBinding';
import { MONEY_METHODS } from '@/domain/payments';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';

export function MethodChoice<Values extends FieldValues>(bound: Bound<Values>): ReactElement {
  const common = useStrings(commonStrings);
  const options = MONEY_METHODS.map((value) => ({ value, label: common(`method.${value}`) }));
  return <FormChoice {...bound} label={common('paymentMethod')} options={options} />;
}
