import type { ReactElement } from 'react';
import { FormFailure, FormMoney, FormText } from '@/components/form/fields';
import { NeedsServer } from '@/components/form/FormSheet';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useUnsavedGuard } from '@/components/form/useUnsavedGuard';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Grid';
import { toast } from '@/components/ui/Toast';
import { customerInput, type Customer, type CustomerInput } from '@/domain/contract/customers';
import { moneyFromZero } from '@/domain/contract/fields';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { customerStrings } from '@/locales/customers';

interface Props {
  title: string;
  back: string;
  details: CustomerInput;
  save: (details: CustomerInput) => Promise<Customer>;
  onSaved: (customer: Customer) => void;
}

const customerForm = customerInput.extend({ creditLimit: moneyFromZero.out.nullish() });

export function CustomerForm({ title, back, details, save, onSaved }: Props): ReactElement {
  const t = useStrings(customerStrings);
  const common = useStrings(commonStrings);
  const { form, submit, saving, dirty } = useSchemaForm(customerForm, details, saveAndLeave);
  const release = useUnsavedGuard(dirty);
  const field = { form, onSubmitEditing: submit };

  async function saveAndLeave(values: CustomerInput): Promise<void> {
    const customer = await save(values);
    toast.success(common('saved'));
    release();
    onSaved(customer);
  }

  const footer = (
    <>
      <FormFailure form={form} />
      <Button label={common('save')} busy={saving} onPress={submit} />
    </>
  );
  return (
    <Screen title={title} back={back} width="form" footer={footer}>
      <NeedsServer />
      <Card>
        <FormText
          {...field}
          name="name"
          label={common('name')}
          required
          autoCapitalize="words"
          autoFocus={!details.name}
        />
        <Grid min={230}>
          <FormText {...field} name="phone" label={t('phone')} keyboardType="phone-pad" />
          <FormText {...field} name="taxNo" label={t('taxNo')} autoCapitalize="characters" />
        </Grid>
        <FormMoney
          {...field}
          name="creditLimit"
          blankAs={null}
          label={t('creditLimit')}
          hint={t('limitHint')}
        />
        <FormText form={form} name="note" label={common('note')} multiline />
      </Card>
    </Screen>
  );
}
