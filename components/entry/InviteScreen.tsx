import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';
import { confirmSignOut } from '@/components/account/confirm-sign-out';
import { FormPassword, VERBATIM } from '@/components/account/fields';
import { ServerAddress } from '@/components/account/ServerAddress';
import { FormFailure, FormText } from '@/components/form/fields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { EntryScreen } from '@/components/layout/EntryScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { acceptInviteInput } from '@/domain/contract/auth';
import { readInvitation } from '@/domain/server-link';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { entryStrings } from '@/locales/entry';
import { kitStrings } from '@/locales/kit';
import { acceptInvite } from '@/repositories/auth';
import { serverAddressIsSetting } from '@/services/server-address';
import { chooseServerAddress, useAccount, useServerAddress } from '@/stores/account';
import { EntryCard } from './EntryCard';
import { SignedOut } from './SignedOut';

const inviteForm = z.object({
  pasted: z
    .string()
    .refine(
      (text) => acceptInviteInput.shape.inviteCode.safeParse(readInvitation(text).code).success,
      'required',
    ),
  password: acceptInviteInput.shape.password,
});

function InviteForm({ code }: { code: string | undefined }): ReactElement {
  const t = useStrings(entryStrings);
  const knownAddress = useServerAddress();
  const { form, submit, saving } = useSchemaForm(
    inviteForm,
    { pasted: code ?? '', password: '' },
    async ({ pasted, password }) => {
      const { code: inviteCode, serverAddress } = readInvitation(pasted);
      // A link never moves a phone that already has a server, since its waiting sales would follow.
      if (serverAddressIsSetting && serverAddress && !knownAddress) await chooseServerAddress(serverAddress);
      await acceptInvite({ inviteCode, password });
    },
  );
  return (
    <EntryCard>
      {(!code || form.formState.errors.pasted) && (
        <FormText form={form} name="pasted" label={t('invitation')} icon="link-outline" {...VERBATIM} />
      )}
      <FormPassword form={form} name="password" fresh returnKeyType="go" onSubmitEditing={submit} />
      <FormFailure form={form} />
      <Button size="large" label={t('accept')} busy={saving} onPress={submit} />
      <Button
        look="text"
        size="small"
        label={t('haveAccount')}
        onPress={() => router.dismissTo('/sign-in')}
      />
    </EntryCard>
  );
}

export function InviteScreen(): ReactElement {
  const t = useStrings(entryStrings);
  const common = useStrings(commonStrings);
  const kit = useStrings(kitStrings);
  const { code } = useLocalSearchParams<{ code?: string }>();
  const user = useAccount((account) => account.user);
  // On a shared till the link may be opened while a colleague is signed in.
  const [occupied, setOccupied] = useState(Boolean(user && code));
  if (occupied && !user) setOccupied(false);

  if (occupied && user) {
    return (
      <EntryScreen title={t('join')}>
        <EntryCard>
          <Notice message={t('stillSignedIn', { name: user.displayName })} />
          <Button label={common('signOut')} onPress={confirmSignOut} />
          <Button look="text" label={kit('goHome')} onPress={() => router.dismissTo('/')} />
        </EntryCard>
      </EntryScreen>
    );
  }
  return (
    <SignedOut>
      <EntryScreen title={t('join')} subtitle={t('joinHint')}>
        <ServerAddress />
        <InviteForm key={code} code={code} />
      </EntryScreen>
    </SignedOut>
  );
}
