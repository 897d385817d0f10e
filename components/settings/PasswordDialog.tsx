import type { ReactElement } from 'react';
import { FormPassword } from '@/components/account/fields';
import { FormFailure } from '@/components/form/fields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { toast } from '@/components/ui/Toast';
import { changePasswordInput } from '@/domain/contract/auth';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { settingsStrings } from '@/locales/settings';
import { changePassword } from '@/repositories/auth';

export function PasswordDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useStrings(settingsStrings);
  const common = useStrings(commonStrings);
  const { form, submit, saving, dirty } = useSchemaForm(
    changePasswordInput,
    { currentPassword: '', newPassword: '' },
    async (values) => {
      await changePassword(values);
      onClose();
      toast.success(t('passwordChanged'));
    },
  );
  return (
    <Dialog
      title={t('changePassword')}
      hint={t('changePasswordHint')}
      icon="key-outline"
      accent="violet"
      dirty={dirty}
      onClose={onClose}
      footer={<Button grow label={common('save')} busy={saving} onPress={submit} />}
    >
      <FormPassword
        form={form}
        name="currentPassword"
        label={t('currentPassword')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormPassword form={form} name="newPassword" label={t('newPassword')} fresh onSubmitEditing={submit} />
      <FormFailure form={form} />
    </Dialog>
  );
}
