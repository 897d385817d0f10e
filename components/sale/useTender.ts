import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import * as field from '@/domain/contract/fields';
import type { Minor } from '@/domain/money';
import { METHODS, type Method, type PaymentLine } from '@/domain/payments';
import { chooseMethod } from '@/domain/tender';
import { sellCart } from './actions';

const amount = field.moneyFromZero.out.optional();
const schema = z.object({ cash: amount, card: amount, transfer: amount, credit: amount });
type Amounts = z.output<typeof schema>;

export interface Tender {
  form: UseFormReturn<Amounts>;
  /** One per method, in the order chosen. A blank or unreadable amount counts as 0. */
  lines: PaymentLine[];
  choose: (method: Method) => void;
  remove: (method: Method) => void;
  setAmount: (method: Method, value: Minor | undefined) => void;
  confirm: () => Promise<void>;
  confirming: boolean;
}

const linesOf = (methods: readonly Method[], amounts: Amounts): PaymentLine[] =>
  methods.map((method) => ({ method, amount: amounts[method] || 0 }));

/** The payment form. It starts as one line for the exact total. */
export function useTender(total: Minor, first: Method): Tender {
  const [methods, setMethods] = useState(total > 0 ? [first] : []);
  const { form, submit, saving } = useSchemaForm(schema, { [first]: total }, (amounts) =>
    sellCart(linesOf(methods, amounts)),
  );
  const lines = linesOf(methods, useWatch({ control: form.control }));

  const setAmount: Tender['setAmount'] = (method, value) => {
    form.clearErrors();
    form.setValue(method, value || undefined);
  };
  const replace = (next: PaymentLine[]) => {
    for (const method of METHODS) setAmount(method, next.find((line) => line.method === method)?.amount);
    setMethods(next.map((line) => line.method));
  };
  return {
    form,
    lines,
    choose: (method) => void (total > 0 && !saving && replace(chooseMethod(total, lines, method))),
    remove: (method) => replace(lines.filter((line) => line.method !== method)),
    setAmount,
    confirm: submit,
    confirming: saving,
  };
}
