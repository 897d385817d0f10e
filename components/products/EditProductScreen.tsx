import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { showFailure } from '@/components/form/useSchemaForm';
import { Screen } from '@/components/layout/Screen';
import { goBack } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Notice } from '@/components/ui/Notice';
import { Pending } from '@/components/ui/Placeholders';
import { toast } from '@/components/ui/Toast';
import type { Product } from '@/domain/contract/products';
import { changedFields, formValuesOf, type ProductFormValues } from '@/domain/product-form';
import { useServerData } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { productStrings } from '@/locales/products';
import { fetchProduct, removeProduct, restoreProduct, updateProduct } from '@/repositories/products';
import { EditorScreen } from './EditorScreen';
import { StoreLevels } from './StoreLevels';
import { useProductEditor, type ProductEditor } from './useProductEditor';

function EditProductForm({ product }: { product: Product }): ReactElement {
  const t = useStrings(productStrings);
  const common = useStrings(commonStrings);
  const { id, name, archived, updatedAt } = product;
  const editor: ProductEditor = useProductEditor({
    initial: formValuesOf(product),
    save(values, takeOverFrom) {
      const opened = editor.form.formState.defaultValues as ProductFormValues;
      return updateProduct(id, { ...changedFields(opened, values), takeOverFrom });
    },
    leave: () => goBack('/products'),
  });

  // The form may have opened on a cached copy. A newer one replaces it until the user has typed.
  const showLatest = useEffectEvent(() => {
    if (!editor.dirty) editor.form.reset(formValuesOf(product));
  });
  useEffect(() => showLatest(), [updatedAt]);

  const remove = () =>
    confirm({
      title: t('deleteTitle', { name }),
      message: t('deleteMessage'),
      confirmLabel: common('delete'),
      danger: true,
      async action() {
        const { deleted } = await removeProduct(id);
        toast.success(t(deleted ? 'deleted' : 'wasArchived', { name }));
        await editor.finish(id);
      },
    });
  const restore = () =>
    restoreProduct(id).then(
      () => toast.success(t('restored', { name })),
      (error) => showFailure(editor.form, error),
    );

  return (
    <EditorScreen
      editor={editor}
      title={t('editTitle')}
      back="/products"
      notice={
        archived && (
          <Notice
            kind="warning"
            icon="archive-outline"
            message={t('isArchived')}
            action={{ label: t('restore'), onPress: restore }}
          />
        )
      }
      stockHint={t('levelsHint')}
      stock={<StoreLevels product={product} />}
    >
      {!archived && <Button look="outline" icon="trash-outline" label={t('delete')} onPress={remove} />}
    </EditorScreen>
  );
}

export function EditProductScreen(): ReactElement {
  const t = useStrings(productStrings);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refresh } = useServerData(['product', id], () => fetchProduct(id), { live: false });
  // Deleting it makes the next read fail, and the form must outlive that to take the user back.
  const [product, setProduct] = useState(data);
  if (data && data !== product) setProduct(data);
  if (product?.id === id) return <EditProductForm key={id} product={product} />;
  return (
    <Screen title={t('editTitle')} back="/products">
      <Pending error={error} onRetry={refresh} />
    </Screen>
  );
}
