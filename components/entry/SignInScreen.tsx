import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormEmail, FormPassword } from '@/components/account/fields';
import { ServerAddress, ServerAddressDialog } from '@/components/account/ServerAddress';
import { FormFailure } from '@/components/form/fields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { EntryScreen } from '@/components/layout/EntryScreen';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { loginInput } from '@/domain/contract/auth';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { entryStrings } from '@/locales/entry';
import { signIn } from '@/repositories/auth';
import { useServerAddress } from '@/stores/account';
import { EntryCard } from './EntryCard';
import { useSetupStatus } from './useSetupStatus';

export function SignInScreen(): ReactElement {
  const t = useStrings(entryStrings);
  const common = useStrings(commonStrings);
  const address = useServerAddress();
  const [askingAddress, setAskingAddress] = useState(false);
  const { status, error, retry } = useSetupStatus();
  const { form, submit, saving } = useSchemaForm(loginInput, { email: '', password: '' }, (values) =>
    address ? signIn(values) : setAskingAddress(true),
  );
  const failed = Boolean(form.formState.errors.root);

  if (status?.needsSetup) return <Redirect href="/setup" />;
  return (
    <EntryScreen title={common('appName')} subtitle={t('welcome')}>
      <ServerAddress />
      <EntryCard>
        <FormEmail
          form={form}
          name="email"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormPassword form={form} name="password" returnKeyType="go" onSubmitEditing={submit} />
        <FormFailure form={form} />
        {!failed && (
          <Notice
            kind="warning"
            message={error?.message}
            action={{ label: common('retry'), onPress: retry }}
          />
        )}
        <Button size="large" label={t('signIn')} busy={saving} onPress={submit} />
        <Column gap="xs">
          <Button
            look="text"
            size="small"
            label={t('haveInvitation')}
            onPress={() => router.push('/invite')}
          />
          {failed && (
            <Text variant="caption" tone="muted" align="center">
              {t('forgotten')}
            </Text>
          )}
        </Column>
      </EntryCard>
      {askingAddress && <ServerAddressDialog onClose={() => setAskingAddress(false)} />}
    </EntryScreen>
  );
}
