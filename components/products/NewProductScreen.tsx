import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormQuantity } from '@/components/form/fields';
import { Screen } from '@/components/layout/Screen';
import { goBack } from '@/components/layout/ScreenHeader';
import { Pending } from '@/components/ui/Placeholders';
import type { ShopSettings } from '@/domain/contract/sync';
import { BLANK_PRODUCT, fieldsOf, lastingCode } from '@/domain/product-form';
import { useClientRef } from '@/hooks/useClientRef';
import { useStrings } from '@/hooks/useStrings';
import { productStrings } from '@/locales/products';
import { createProduct } from '@/repositories/products';
import { till } from '@/services/device';
import { clearProductFilters } from '@/stores/product-filters';
import { useReplica } from '@/stores/replica';
import { EditorScreen } from './EditorScreen';
import { useProductEditor } from './useProductEditor';

function NewProductForm({ settings }: { settings: ShopSettings }): ReactElement {
  const t = useStrings(productStrings);
  const { barcode, then } = useLocalSearchParams<{ barcode?: string; then?: string }>();
  const clientRef = useClientRef();
  const stores = settings.stores.filter((store) => store.active);
  const scanned = barcode ? lastingCode(String(barcode), settings.business.scalePrefixes) : undefined;

  const editor = useProductEditor({
    initial: {
      ...BLANK_PRODUCT,
      typedCode: scanned?.code ?? '',
      unit: scanned?.weighed ? 'kg' : 'piece',
      openingStock: Object.fromEntries(stores.map(({ id }) => [id, undefined])),
    },
    save: (values, takeOverFrom) =>
      createProduct({
        ...fieldsOf(values),
        clientRef,
        takeOverFrom,
        openingStock: stores.map(({ id }) => ({ storeId: id, quantity: values.openingStock[id] ?? 0 })),
      }),
    leave(productId) {
      if (then === 'sale') return router.dismissTo({ pathname: '/sale', params: { add: productId } });
      clearProductFilters();
      goBack('/products');
    },
  });
  const { form } = editor;
  const unit = useWatch({ control: form.control, name: 'unit' });

  return (
    <EditorScreen
      editor={editor}
      title={t('newTitle')}
      back={then === 'sale' ? '/sale' : '/products'}
      stockHint={t('openingHint')}
      stock={stores.map(({ id, name }) => (
        <FormQuantity
          key={id}
          form={form}
          name={`openingStock.${id}`}
          unit={unit}
          label={t('openingIn', { store: name })}
        />
      ))}
    />
  );
}

/** `?barcode=` fills the code in, and `&then=sale` returns to the cart with the product added. */
export function NewProductScreen(): ReactElement {
  const t = useStrings(productStrings);
  const settings = useReplica((state) => state.settings);
  const failure = useReplica((state) => state.failure);
  if (settings) return <NewProductForm settings={settings} />;
  return (
    <Screen title={t('newTitle')} back="/products">
      <Pending error={failure} onRetry={till.replica.pull} />
    </Screen>
  );
}
