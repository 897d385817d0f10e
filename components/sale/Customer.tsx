import { useMemo, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { ChoiceSheet } from '@/components/ui/Select';
import type { Format } from '@/domain/format';
import type { Minor } from '@/domain/money';
import { fold } from '@/domain/search';
import { joinWords } from '@/domain/words';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { saleStrings } from '@/locales/sale';
import { translator } from '@/locales/translate';
import { till } from '@/services/device';
import type { TillCustomer } from '@/services/replica/state';
import { useCarts } from '@/stores/cart';
import { useBalance, useReplica } from '@/stores/replica';
import { closeDialog, showDialog } from '@/stores/selling';
import { editCart } from './actions';

const choose = (): void => showDialog('customer');

function useCartCustomer(): TillCustomer | undefined {
  const customerId = useCarts(({ cart }) => cart.customerId);
  return useReplica(({ customers }) => customers.get(customerId ?? ''));
}

function accountText({ creditLimit, phone }: TillCustomer, balance: Minor, format: Format): string {
  const t = translator(saleStrings, format.language);
  const limit = creditLimit !== null && t('limit', { amount: format.money(creditLimit) });
  return joinWords(t('balance', { amount: format.money(balance) }), limit, phone);
}

export function CustomerChip({ disabled }: { disabled: boolean }): ReactElement {
  const word = useStrings(commonStrings)('customer');
  const name = useCartCustomer()?.name;
  return (
    <Chip
      icon={name ? 'person' : 'person-add-outline'}
      label={name?.split(' ')[0]?.slice(0, 12) ?? word}
      spokenLabel={name && `${word}: ${name}`}
      disabled={disabled}
      onPress={choose}
    />
  );
}

export function CustomerRow(): ReactElement {
  const common = useStrings(commonStrings);
  const t = useStrings(saleStrings);
  const format = useFormat();
  const customer = useCartCustomer();
  const balance = useBalance(customer?.id ?? '');
  return (
    <ListRow
      icon={customer ? 'person-outline' : 'person-add-outline'}
      accent="teal"
      title={customer?.name ?? common('customer')}
      subtitle={customer ? accountText(customer, balance, format) : t('noCustomer')}
      chevron
      onPress={choose}
      testID="payment-customer"
    />
  );
}

export function CustomerSheet(): ReactElement {
  const t = useStrings(saleStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const chosenId = useCarts(({ cart }) => cart.customerId);
  const options = useMemo(() => {
    const customers = [...till.replica.state.getState().customers.values()]
      .map((customer) => ({
        value: customer.id,
        label: customer.name,
        hint: accountText(customer, till.replica.balanceOf(customer.id), format),
        order: fold(customer.name),
      }))
      .sort((a, b) => (a.order < b.order ? -1 : 1));
    const hint = customers.length === 0 ? t('noCustomerHint') : undefined;
    return [{ value: '', label: t('noCustomer'), hint }, ...customers];
  }, [format, t]);
  return (
    <ChoiceSheet
      label={common('customer')}
      options={options}
      value={chosenId ?? ''}
      onChange={(id) => editCart((cart) => ({ ...cart, customerId: id || undefined }))}
      onClose={closeDialog}
    />
  );
}
