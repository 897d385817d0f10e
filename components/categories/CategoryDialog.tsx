import type { ReactElement } from 'react';
import { FormText } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormSheet';
import { useSchemaForm } from '@/components/form/useSchemaForm';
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
  const state = useSchemaForm(categoryFields, { name: category?.name ?? '' }, async ({ name }) => {
    const saved = await saveCategory(category?.id, name);
    await till.replica.pull();
    onSaved?.(saved);
    onClose();
  });
  const { form, submit } = state;
  return (
    <FormSheet
      state={state}
      title={t(category ? 'renameTitle' : 'newTitle')}
      icon="albums-outline"
      accent="violet"
      onClose={onClose}
      testID="category-dialog"
    >
      <FormText form={form} name="name" label={common('name')} required autoFocus onSubmitEditing={submit} />
    </FormSheet>
  );
}
