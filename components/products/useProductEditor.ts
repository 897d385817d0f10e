import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useUnsavedGuard } from '@/components/form/useUnsavedGuard';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/Toast';
import type { Product } from '@/domain/contract/products';
import { productForm, type ProductFormValues } from '@/domain/product-form';
import { useStrings } from '@/hooks/useStrings';
import { productStrings } from '@/locales/products';
import { restoreProduct } from '@/repositories/products';
import { till } from '@/services/device';
import { isRefused } from '@/services/http/failure';

export type ProductForm = UseFormReturn<ProductFormValues, unknown, ProductFormValues>;

export interface ProductEditor {
  form: ProductForm;
  submit: () => Promise<void>;
  saving: boolean;
  dirty: boolean;
  /** Leaves without asking, once the till's copy shows the change. */
  finish: (productId: string) => Promise<void>;
  /** The ways out, when the last save met an archived product's barcode. */
  archivedClash?: { restore: () => void; takeOver: () => void };
}

interface Options {
  initial: ProductFormValues;
  save: (values: ProductFormValues, takeOverFrom: string[]) => Promise<Product>;
  leave: (productId: string) => void;
}

export function useProductEditor({ initial, save, leave }: Options): ProductEditor {
  const t = useStrings(productStrings);
  const [holder, setHolder] = useState<{ id: string; name: string }>();
  const takeOverFrom = useRef<string[]>([]);

  const { form, submit, saving, dirty } = useSchemaForm(productForm, initial, async (values) => {
    setHolder(undefined);
    try {
      const { id, name } = await save(values, takeOverFrom.current);
      toast.success(t('saved', { name }));
      await finish(id);
    } catch (error) {
      if (isRefused(error) && error.code === 'barcode_archived') {
        setHolder({ id: String(error.values.productId), name: String(error.values.name) });
      }
      throw error;
    }
  });
  const release = useUnsavedGuard(dirty);

  async function finish(productId: string): Promise<void> {
    await till.replica.pull();
    release();
    leave(productId);
  }

  const archivedClash = holder && {
    async restore() {
      const agreed = await confirm({
        title: t('restoreTitle', holder),
        message: t('restoreMessage'),
        confirmLabel: t('restore'),
        action: () => restoreProduct(holder.id),
      });
      if (!agreed) return;
      toast.success(t('restored', holder));
      await finish(holder.id);
    },
    takeOver() {
      takeOverFrom.current.push(holder.id);
      void submit();
    },
  };
  return { form, submit, saving, dirty, finish, archivedClash };
}
