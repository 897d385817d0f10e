import { useState, type ReactElement } from 'react';
import { FormText } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormSheet';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { serverAddressInput } from '@/domain/server-link';
import { useStrings } from '@/hooks/useStrings';
import { accountStrings } from '@/locales/account';
import { serverAddressIsSetting } from '@/services/server-address';
import { chooseServerAddress, useServerAddress } from '@/stores/account';

export function ServerAddressDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useStrings(accountStrings);
  const state = useSchemaForm(serverAddressInput, { address: useServerAddress() }, async ({ address }) => {
    await chooseServerAddress(address);
    onClose();
  });
  const { form, submit } = state;
  return (
    <FormSheet
      worksOffline
      state={state}
      title={t('server')}
      hint={t('serverHint')}
      icon="server-outline"
      onClose={onClose}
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
    </FormSheet>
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
