import type { ReactElement } from 'react';
import * as z from 'zod';
import { FormFailure, FormMoney, FormQuantity } from '@/components/form/fields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Dialog';
import { addProduct } from '@/domain/cart';
import * as field from '@/domain/contract/fields';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { saleStrings } from '@/locales/sale';
import { carts } from '@/stores/cart';
import { useSelling, type Ask } from '@/stores/selling';
import { priceText } from './price-text';

const schema = z.object({ quantity: field.positiveQuantity.out, price: field.moneyFromZero.out });

/** Asks for a weight, a price or both. */
export function AskDialog({ id, product, quantity }: Ask): ReactElement {
  const t = useStrings(saleStrings);
  const format = useFormat();
  const close = () => useSelling.setState(({ asks }) => ({ asks: asks.filter((ask) => ask.id !== id) }));
  const price = product.askPrice && product.salePrice === 0 ? undefined : product.salePrice;
  const { form, submit } = useSchemaForm(schema, { quantity, price }, (values) => {
    carts.edit((cart) => addProduct(cart, product, values.quantity, values.price));
    close();
  });
  const needsQuantity = quantity === undefined;
  return (
    <Sheet
      title={product.name}
      hint={priceText(product, format)}
      icon={needsQuantity ? 'scale-outline' : 'pricetag-outline'}
      onClose={close}
      footer={<Button grow icon="add" label={t('addToCart')} onPress={submit} />}
    >
      {needsQuantity && (
        <FormQuantity
          form={form}
          name="quantity"
          unit={product.unit}
          label={t(`ask.${product.unit}`)}
          autoFocus
          onSubmitEditing={product.askPrice ? () => form.setFocus('price') : submit}
        />
      )}
      {product.askPrice && (
        <FormMoney
          form={form}
          name="price"
          label={t('price')}
          autoFocus={!needsQuantity}
          onSubmitEditing={submit}
        />
      )}
      <FormFailure form={form} />
    </Sheet>
  );
}
