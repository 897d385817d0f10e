import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { MethodChoice } from '@/components/cash/MethodChoice';
import { FormChoice, FormMoney, FormText } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormSheet';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { FactRow } from '@/components/ui/FactRow';
import { Column } from '@/components/ui/Flex';
import { toast } from '@/components/ui/Toast';
import { adjustmentInput, moneyMoved } from '@/domain/contract/customers';
import { positiveMoney } from '@/domain/contract/fields';
import type { Minor } from '@/domain/money';
import { Refusal } from '@/domain/refusal';
import { useClientRef } from '@/hooks/useClientRef';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { cashStrings } from '@/locales/cash';
import { commonStrings } from '@/locales/common';
import { customerStrings } from '@/locales/customers';
import { adjustBalance, payOut, takeCollection } from '@/repositories/customers';
import type { TillCustomer } from '@/services/replica/state';
import { useStoreId } from '@/stores/account';
import { useOpenRegister } from '@/stores/replica';

interface Props {
  customer: TillCustomer;
  onClose: () => void;
}

const moneyForm = moneyMoved.extend({ amount: positiveMoney.out });
const adjustmentForm = z.object({
  sign: z.literal([1, -1]),
  amount: positiveMoney.out,
  note: adjustmentInput.shape.note,
});

/** It keeps the balance that the form opened with, because the live one soon includes the change itself. */
function BalanceChange({ customer, change }: { customer: TillCustomer; change: Minor }): ReactElement {
  const t = useStrings(customerStrings);
  const format = useFormat();
  const [before] = useState(customer.balance);
  const after = before + change;
  return (
    <Column gap="none">
      <FactRow label={t('balanceNow')} value={format.money(before)} />
      <FactRow
        strong
        label={t('balanceAfter')}
        hint={after < 0 ? t('isOwed') : undefined}
        value={Number.isNaN(after) ? '–' : format.money(after)}
      />
    </Column>
  );
}

/** Takes a collection, or pays out what is owed to the customer. */
export function MoneySheet({ way, customer, onClose }: Props & { way: 'collect' | 'payOut' }): ReactElement {
  const t = useStrings(customerStrings);
  const cash = useStrings(cashStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const clientRef = useClientRef();
  const storeId = useStoreId();
  const register = useOpenRegister();
  const sign = way === 'collect' ? -1 : 1;
  const [due] = useState(-sign * customer.balance);

  const state = useSchemaForm(
    moneyForm,
    { amount: due > 0 ? due : undefined, method: 'cash' },
    async (values) => {
      if (way === 'payOut') {
        const { amount } = await payOut(customer.id, { clientRef, storeId, ...values });
        toast.success(t('paidOut', { amount: format.money(-amount) }));
      } else {
        if (!register) throw new Refusal('register_not_open');
        const { status } = await takeCollection(customer.id, {
          clientRef,
          sessionId: register.id,
          ...values,
        });
        toast.success(
          status === 'stored' ? t('collected', { amount: format.money(values.amount) }) : cash('savedHere'),
        );
      }
      onClose();
    },
  );
  const { form, submit } = state;
  const amount = useWatch({ control: form.control, name: 'amount' });
  return (
    <FormSheet
      state={state}
      worksOffline={way === 'collect'}
      title={t(way)}
      hint={customer.name}
      icon="wallet-outline"
      accent="teal"
      action={{ label: common('confirm') }}
      onClose={onClose}
    >
      <FormMoney form={form} name="amount" label={common('amount')} autoFocus onSubmitEditing={submit} />
      <MethodChoice form={form} name="method" />
      <BalanceChange customer={customer} change={sign * amount} />
    </FormSheet>
  );
}

export function AdjustBalanceSheet({ customer, onClose }: Props): ReactElement {
  const t = useStrings(customerStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const clientRef = useClientRef();
  const state = useSchemaForm(
    adjustmentForm,
    { sign: 1, amount: undefined, note: '' },
    async ({ sign, amount, note }) => {
      const { balance } = await adjustBalance(customer.id, { clientRef, amount: sign * amount, note });
      toast.success(t('adjusted', { amount: format.money(balance) }));
      onClose();
    },
  );
  const { form, submit } = state;
  const [sign, amount] = useWatch({ control: form.control, name: ['sign', 'amount'] });
  return (
    <FormSheet
      state={state}
      title={t('adjust')}
      hint={t('adjustHint')}
      icon="create-outline"
      accent="amber"
      onClose={onClose}
    >
      <FormChoice
        form={form}
        name="sign"
        label={t('direction')}
        options={[
          { value: 1, label: t('addDebt') },
          { value: -1, label: t('reduceDebt') },
        ]}
      />
      <FormMoney form={form} name="amount" label={common('amount')} autoFocus onSubmitEditing={submit} />
      <FormText form={form} name="note" label={t('reason')} hint={t('reasonHint')} onSubmitEditing={submit} />
      <BalanceChange customer={customer} change={sign * amount} />
    </FormSheet>
  );
}
