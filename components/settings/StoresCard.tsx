import { useState, type ReactElement } from 'react';
import * as z from 'zod';
import { FormText, FormToggle } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormSheet';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Rule } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { storeInput, type Store } from '@/domain/contract/stores';
import { useStrings } from '@/hooks/useStrings';
import { settingsStrings } from '@/locales/settings';
import { addStore, updateStore } from '@/repositories/stores';
import { space } from '@/theme';

const storeForm = storeInput.extend({ active: z.boolean() });

function StoreDialog({ store, onClose }: { store?: Store; onClose: () => void }): ReactElement {
  const t = useStrings(settingsStrings);
  const state = useSchemaForm(
    storeForm,
    { name: store?.name ?? '', active: store?.active ?? true },
    async (values) => {
      await (store ? updateStore(store.id, values) : addStore(values.name));
      onClose();
    },
  );
  const { form, submit } = state;
  return (
    <FormSheet
      state={state}
      title={t(store ? 'editStore' : 'addStore')}
      icon="storefront-outline"
      onClose={onClose}
    >
      <FormText form={form} name="name" label={t('storeName')} autoFocus={!store} onSubmitEditing={submit} />
      {store && (
        <FormToggle form={form} name="active" look="switch" label={t('active')} hint={t('activeHint')} />
      )}
    </FormSheet>
  );
}

export function StoresCard({ stores }: { stores: readonly Store[] }): ReactElement {
  const t = useStrings(settingsStrings);
  const [editing, setEditing] = useState<{ store?: Store }>();
  return (
    <Card flush>
      <Column style={{ padding: space.lg }}>
        <SectionTitle
          icon="storefront-outline"
          accent="amber"
          title={t('stores')}
          hint={t('storesHint')}
          trailing={
            <IconButton icon="add" look="solid" label={t('addStore')} onPress={() => setEditing({})} />
          }
        />
      </Column>
      <Rule />
      {stores.map((store) => (
        <ListRow
          key={store.id}
          title={store.name}
          detail={!store.active && <Badge label={t('inactive')} />}
          chevron
          onPress={() => setEditing({ store })}
          testID="store-row"
        />
      ))}
      {editing && <StoreDialog store={editing.store} onClose={() => setEditing(undefined)} />}
    </Card>
  );
}
