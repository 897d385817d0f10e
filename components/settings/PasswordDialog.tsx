import type { ReactElement } from 'react';
import { FormPassword } from '@/components/account/fields';
import { FormSheet } from '@/components/form/FormSheet';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { toast } from '@/components/ui/Toast';
import { changePasswordInput } from '@/domain/contract/auth';
import { useStrings } from '@/hooks/useStrings';
import { settingsStrings } from '@/locales/settings';
import { changePassword } from '@/repositories/auth';

export function PasswordDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useStrings(settingsStrings);
  const state = useSchemaForm(
    changePasswordInput,
    { currentPassword: '', newPassword: '' },
    async (values) => {
      await changePassword(values);
      onClose();
      toast.success(t('passwordChanged'));
    },
  );
  const { form, submit } = state;
  return (
    <FormSheet
      state={state}
      title={t('changePassword')}
      hint={t('changePasswordHint')}
      icon="key-outline"
      accent="violet"
      onClose={onClose}
    >
      <FormPassword
        form={form}
        name="currentPassword"
        label={t('currentPassword')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormPassword form={form} name="newPassword" label={t('newPassword')} fresh onSubmitEditing={submit} />
    </FormSheet>
  );
}
