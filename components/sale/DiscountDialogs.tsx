import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { FormChoice, FormFailure, FormMoney, FormQuantity } from '@/components/form/fields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Dialog';
import { changeLine, discountCart, type CartLine, type Discount } from '@/domain/cart';
import * as field from '@/domain/contract/fields';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { saleStrings } from '@/locales/sale';
import { carts, useCarts } from '@/stores/cart';
import { closeDialog } from '@/stores/selling';
import { useLayout } from '@/theme';
import { removeCartLine } from './actions';
import { priceText } from './price-text';

// A percentage has two decimals, like money, so one field reads both.
const discountSchema = z.object({
  kind: z.enum(['amount', 'percent']),
  discount: field.moneyFromZero.out.optional(),
});
const lineSchema = discountSchema.extend({ quantity: field.positiveQuantity.out });
type DiscountValues = z.output<typeof discountSchema>;

const valuesOf = (discount: Discount | undefined, taken: number): DiscountValues =>
  discount?.kind === 'percent'
    ? { kind: 'percent', discount: discount.value }
    : { kind: 'amount', discount: taken || undefined };

const discountOf = ({ kind, discount }: DiscountValues): Discount | undefined =>
  discount ? { kind, value: discount } : undefined;

interface FieldsProps {
  form: UseFormReturn<DiscountValues>;
  onSubmit: () => void;
  autoFocus?: boolean;
}

function DiscountFields({ form, onSubmit, autoFocus }: FieldsProps): ReactElement {
  const t = useStrings(saleStrings);
  const common = useStrings(commonStrings);
  const { currencySign } = useFormat();
  const kind = useWatch({ control: form.control, name: 'kind' });
  const kinds = [
    { value: 'amount', label: common('amount') },
    { value: 'percent', label: t('percent') },
  ];
  return (
    <>
      <FormMoney
        form={form}
        name="discount"
        label={t('discount')}
        suffix={kind === 'percent' ? '%' : currencySign}
        autoFocus={autoFocus}
        onSubmitEditing={onSubmit}
      />
      <FormChoice form={form} name="kind" label={t('discountKind')} hideLabel options={kinds} />
      <FormFailure form={form} />
    </>
  );
}

export function CartDiscountDialog(): ReactElement {
  const t = useStrings(saleStrings);
  const { money } = useFormat();
  const { discount, cartDiscount, total } = useCarts((state) => state.cart);
  const { form, submit, dirty } = useSchemaForm(
    discountSchema,
    valuesOf(discount, cartDiscount),
    (values) => {
      carts.edit((cart) => discountCart(cart, discountOf(values)));
      closeDialog();
    },
  );
  return (
    <Sheet
      title={t('cartDiscount')}
      hint={money(total + cartDiscount)}
      icon="pricetag-outline"
      dirty={dirty}
      onClose={closeDialog}
      footer={<Button grow label={t('apply')} onPress={submit} />}
    >
      <DiscountFields form={form} onSubmit={submit} autoFocus />
    </Sheet>
  );
}

export function LineDialog({ line }: { line: CartLine }): ReactElement {
  const t = useStrings(saleStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const { wide } = useLayout();
  const defaults = { quantity: line.quantity, ...valuesOf(line.discount, line.lineDiscount) };
  const { form, submit, dirty } = useSchemaForm(lineSchema, defaults, (values) => {
    // A scan may have added to the line meanwhile, and only a typed quantity overrules that.
    const typed = values.quantity !== form.formState.defaultValues?.quantity;
    const quantity = typed ? values.quantity : line.quantity;
    carts.edit((cart) => changeLine(cart, line.key, { quantity, discount: discountOf(values) }));
    closeDialog();
  });
  return (
    <Sheet
      title={line.name}
      hint={priceText({ unit: line.unit, salePrice: line.unitPrice }, format)}
      dirty={dirty}
      onClose={closeDialog}
      footer={
        <>
          <Button
            grow
            look="outline"
            icon="trash-outline"
            label={common('remove')}
            onPress={() => removeCartLine(line)}
          />
          <Button grow label={t('apply')} onPress={submit} />
        </>
      }
    >
      <FormQuantity
        form={form}
        name="quantity"
        unit={line.unit}
        label={t(`ask.${line.unit}`)}
        autoFocus={wide}
        onSubmitEditing={submit}
      />
      <DiscountFields form={form as unknown as FieldsProps['form']} onSubmit={submit} />
    </Sheet>
  );
}
