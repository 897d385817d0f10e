import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { CategoryDialog } from '@/components/categories/CategoryDialog';
import {
  FormChoice,
  FormFailure,
  FormMoney,
  FormQuantity,
  FormText,
  FormToggle,
} from '@/components/form/fields';
import { useBinding } from '@/components/form/useBinding';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { NumberField } from '@/components/ui/NumberField';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { readVatRate, type ProductFormValues } from '@/domain/product-form';
import { UNITS } from '@/domain/quantity';
import { useCategories } from '@/hooks/useCategories';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { productStrings } from '@/locales/products';
import { useOnline } from '@/stores/replica';
import { useLayout } from '@/theme';
import { BarcodesCard } from './BarcodesCard';
import type { ProductEditor, ProductForm } from './useProductEditor';

function DetailsCard({ form }: { form: ProductForm }): ReactElement {
  const t = useStrings(productStrings);
  const common = useStrings(commonStrings);
  const categories = useCategories();
  const [addingCategory, setAddingCategory] = useState(false);
  return (
    <Card>
      <SectionTitle icon="cube-outline" title={t('details')} />
      <FormText form={form} name="name" label={common('name')} required autoComplete="off" />
      <Grid min={260}>
        <Row align="flex-end">
          <FormChoice
            form={form}
            name="categoryId"
            look="select"
            label={common('category')}
            options={[
              { value: null, label: t('noCategory') },
              ...categories.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            style={styles.grow}
          />
          <IconButton
            icon="add"
            look="pale"
            size={52}
            label={t('newCategory')}
            onPress={() => setAddingCategory(true)}
          />
        </Row>
        <FormChoice
          form={form}
          name="unit"
          label={t('unit')}
          options={UNITS.map((value) => ({ value, label: common(`unit.${value}`) }))}
        />
      </Grid>
      {addingCategory && (
        <CategoryDialog
          onSaved={({ id }) => form.setValue('categoryId', id, { shouldDirty: true })}
          onClose={() => setAddingCategory(false)}
        />
      )}
    </Card>
  );
}

function PricesCard({ form }: { form: ProductForm }): ReactElement {
  const t = useStrings(productStrings);
  const askPrice = useWatch({ control: form.control, name: 'askPrice' });
  const { input, ...vat } = useBinding<number | undefined, ProductFormValues>({ form, name: 'vatRate' });
  return (
    <Card>
      <SectionTitle icon="pricetag-outline" accent="green" title={t('prices')} hint={t('pricesHint')} />
      <Grid min={135} keepColumns maxColumns={3}>
        <FormMoney form={form} name="salePrice" label={t('salePrice')} required={!askPrice} />
        <FormMoney form={form} name="costPrice" label={t('costPrice')} />
        <NumberField {...vat} {...input} label={t('vatRate')} suffix="%" read={readVatRate} write={String} />
      </Grid>
      <FormToggle form={form} name="askPrice" look="switch" label={t('askPrice')} hint={t('askPriceHint')} />
    </Card>
  );
}

interface Props {
  editor: ProductEditor;
  title: string;
  /** Where Back leads when there is no history. */
  back: string;
  notice?: ReactNode;
  stock: ReactNode;
  stockHint: string;
  children?: ReactNode;
}

/** No field saves on Enter, because a scanner ends each code with one. */
export function EditorScreen({
  editor,
  title,
  back,
  notice,
  stock,
  stockHint,
  children,
}: Props): ReactElement {
  const t = useStrings(productStrings);
  const common = useStrings(commonStrings);
  const online = useOnline();
  const { wide } = useLayout();
  const { form, submit, saving } = editor;
  const unit = useWatch({ control: form.control, name: 'unit' });
  const footer = (
    <>
      <FormFailure form={form} />
      <Button label={common('save')} busy={saving} onPress={submit} style={wide && styles.save} />
    </>
  );
  return (
    <Screen title={title} back={back} footer={footer}>
      {!online && <Notice kind="warning" icon="cloud-offline-outline" message={t('offline')} />}
      {notice}
      <Grid min={420} maxColumns={2}>
        <DetailsCard form={form} />
        <PricesCard form={form} />
        <BarcodesCard {...editor} />
        <Card>
          <SectionTitle icon="layers-outline" accent="amber" title={t('stock')} hint={stockHint} />
          {stock}
          <FormQuantity
            form={form}
            name="criticalLevel"
            unit={unit}
            label={t('criticalLevel')}
            hint={t('criticalHint')}
          />
        </Card>
      </Grid>
      <Row>{children}</Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 }, save: { alignSelf: 'flex-end', minWidth: 240 } });
