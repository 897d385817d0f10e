import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormCurrency, FormTimeZone } from '@/components/account/fields';
import { FormFailure, FormText } from '@/components/form/fields';
import { FormChips } from '@/components/form/FormChips';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useUnsavedGuard } from '@/components/form/useUnsavedGuard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Grid';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { toast } from '@/components/ui/Toast';
import { businessInput, SCALE_PREFIX_CHOICES, type Business } from '@/domain/contract/business';
import { useStrings } from '@/hooks/useStrings';
import { accountStrings } from '@/locales/account';
import { commonStrings } from '@/locales/common';
import { settingsStrings } from '@/locales/settings';
import { updateBusiness } from '@/repositories/business';

const PREFIXES = SCALE_PREFIX_CHOICES.map((value) => ({ value, label: value }));

const editable = ({ name, currency, timeZone, scalePrefixes, receiptHeader, receiptFooter }: Business) => ({
  name,
  currency,
  timeZone,
  scalePrefixes,
  receiptHeader,
  receiptFooter,
});

export function BusinessCard({ business }: { business: Business }): ReactElement {
  const t = useStrings(settingsStrings);
  const account = useStrings(accountStrings);
  const common = useStrings(commonStrings);
  const [saved, setSaved] = useState<Business>();
  const { form, submit, saving, dirty } = useSchemaForm(businessInput, editable(business), async (values) => {
    setSaved(await updateBusiness(values));
    toast.success(common('saved'));
  });
  useUnsavedGuard(dirty);
  const currency = useWatch({ control: form.control, name: 'currency' });

  const { reset } = form;
  useEffect(() => saved && reset(editable(saved), { keepDirtyValues: false }), [reset, saved]);
  // The till's copy may be an old one at first. What the admin has typed stays.
  useEffect(() => reset(editable(business), { keepDirtyValues: true }), [reset, business]);

  return (
    <Card>
      <SectionTitle icon="business-outline" accent="green" title={t('business')} hint={t('businessHint')} />
      <FormText form={form} name="name" label={account('businessName')} />
      <Grid min={230}>
        <FormCurrency form={form} name="currency" />
        <FormTimeZone form={form} name="timeZone" />
      </Grid>
      {currency.toUpperCase() !== business.currency && (
        <Notice kind="warning" message={t('currencyWarning')} />
      )}
      <FormChips
        form={form}
        name="scalePrefixes"
        label={t('scalePrefixes')}
        hint={t('scalePrefixesHint')}
        options={PREFIXES}
      />
      <FormText
        form={form}
        name="receiptHeader"
        label={t('receiptHeader')}
        hint={t('receiptHeaderHint')}
        multiline
      />
      <FormText form={form} name="receiptFooter" label={t('receiptFooter')} multiline />
      <FormFailure form={form} />
      <Button label={common('save')} busy={saving} onPress={submit} testID="save-business" />
    </Card>
  );
}
