import type { ReactElement } from 'react';
import { FormFailure, FormText } from '@/components/form/fields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { categoryFields, type Category } from '@/domain/contract/categories';
import { useStrings } from '@/hooks/useStrings';
import { categoryStrings } from '@/locales/categories';
import { commonStrings } from '@/locales/common';
import { saveCategory } from '@/repositories/categories';
import { till } from '@/services/device';

interface Props {
  /** Left out for a new one. */
  category?: Category;
  onSaved?: (category: Category) => void;
  onClose: () => void;
}

/** Render it only while it is open. */
export function CategoryDialog({ category, onSaved, onClose }: Props): ReactElement {
  const t = useStrings(categoryStrings);
  const common = useStrings(commonStrings);
  const { form, submit, saving, dirty } = useSchemaForm(
    categoryFields,
    { name: category?.name ?? '' },
    async ({ name }) => {
      const saved = await saveCategory(category?.id, name);
      await till.replica.pull();
      onSaved?.(saved);
      onClose();
    },
  );
  return (
    <Dialog
      title={t(category ? 'renameTitle' : 'newTitle')}
      icon="albums-outline"
      accent="violet"
      dirty={dirty}
      onClose={onClose}
      testID="category-dialog"
      footer={<Button grow label={common('save')} busy={saving} onPress={submit} />}
    >
      <FormText form={form} name="name" label={common('name')} required autoFocus onSubmitEditing={submit} />
      <FormFailure form={form} />
    </Dialog>
  );
}
