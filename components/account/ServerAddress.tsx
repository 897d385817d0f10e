import { useState, type ReactElement } from 'react';
import { FormFailure, FormText } from '@/components/form/fields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { serverAddressInput } from '@/domain/server-link';
import { useStrings } from '@/hooks/useStrings';
import { accountStrings } from '@/locales/account';
import { commonStrings } from '@/locales/common';
import { serverAddressIsSetting } from '@/services/server-address';
import { chooseServerAddress, useServerAddress } from '@/stores/account';

export function ServerAddressDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useStrings(accountStrings);
  const common = useStrings(commonStrings);
  const { form, submit, saving, dirty } = useSchemaForm(
    serverAddressInput,
    { address: useServerAddress() },
    async ({ address }) => {
      await chooseServerAddress(address);
      onClose();
    },
  );
  return (
    <Dialog
      title={t('server')}
      hint={t('serverHint')}
      icon="server-outline"
      dirty={dirty}
      onClose={onClose}
      footer={<Button grow label={common('save')} busy={saving} onPress={submit} />}
    >
      <FormText
        form={form}
        name="address"
        label={t('server')}
        hideLabel
        placeholder="192.168.1.20:3000"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={submit}
      />
      <FormFailure form={form} />
    </Dialog>
  );
}

/** Where a phone finds the shop's server. A browser has no such setting. */
export function ServerAddress(): ReactElement | null {
  const t = useStrings(accountStrings);
  const address = useServerAddress();
  const [editing, setEditing] = useState(false);
  if (!serverAddressIsSetting) return null;
  return (
    <Card flush>
      <ListRow
        icon="server-outline"
        title={t('server')}
        subtitle={address || t('serverMissing')}
        chevron
        onPress={() => setEditing(true)}
      />
      {editing && <ServerAddressDialog onClose={() => setEditing(false)} />}
    </Card>
  );
}
