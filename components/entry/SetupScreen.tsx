import { getCalendars } from 'expo-localization';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { FormCurrency, FormEmail, FormPassword, FormTimeZone } from '@/components/account/fields';
import { ServerAddress } from '@/components/account/ServerAddress';
import { FormFailure, FormText } from '@/components/form/fields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { EntryScreen } from '@/components/layout/EntryScreen';
import { Button } from '@/components/ui/Button';
import { Rule } from '@/components/ui/Flex';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { setupInput } from '@/domain/contract/auth';
import { useStrings } from '@/hooks/useStrings';
import { accountStrings } from '@/locales/account';
import { entryStrings } from '@/locales/entry';
import { setUpBusiness } from '@/repositories/auth';
import { EntryCard } from './EntryCard';
import { useSetupStatus } from './useSetupStatus';

const BLANK = { businessName: '', storeName: '', displayName: '', email: '', password: '', currency: 'TRY' };

export function SetupScreen(): ReactElement {
  const t = useStrings(entryStrings);
  const account = useStrings(accountStrings);
  const { status, retry } = useSetupStatus();
  const { form, submit, saving } = useSchemaForm(
    setupInput,
    { ...BLANK, timeZone: getCalendars()[0]?.timeZone ?? '' },
    (values) =>
      setUpBusiness(values).catch((error: unknown) => {
        // The server may have been set up meanwhile, or may turn out to want the code.
        retry();
        throw error;
      }),
  );
  const bound = { form, onSubmitEditing: submit };

  if (status?.needsSetup === false) return <Redirect href="/sign-in" />;
  return (
    <EntryScreen title={t('setUp')} subtitle={t('setUpHint')}>
      <ServerAddress />
      <EntryCard>
        <SectionTitle icon="storefront-outline" title={t('yourBusiness')} />
        <FormText {...bound} name="businessName" label={account('businessName')} autoCapitalize="words" />
        <FormText
          {...bound}
          name="storeName"
          label={t('storeName')}
          hint={t('storeNameHint')}
          autoCapitalize="words"
        />
        <FormCurrency {...bound} name="currency" />
        <FormTimeZone {...bound} name="timeZone" />
        <Rule />
        <SectionTitle icon="person-outline" accent="violet" title={t('yourAccount')} />
        <FormText
          {...bound}
          name="displayName"
          label={t('yourName')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormEmail {...bound} name="email" />
        <FormPassword {...bound} name="password" fresh />
        {status?.needsSetupCode && (
          <FormText
            {...bound}
            name="setupCode"
            label={t('setupCode')}
            hint={t('setupCodeHint')}
            icon="key-outline"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
        <FormFailure form={form} />
        <Button size="large" label={t('create')} busy={saving} onPress={submit} />
      </EntryCard>
    </EntryScreen>
  );
}
