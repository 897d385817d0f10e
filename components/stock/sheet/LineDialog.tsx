import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FormFailure, FormMoney, FormQuantity } from '@/components/form/fields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Flex';
import { toast } from '@/components/ui/Toast';
import type { Minor } from '@/domain/money';
import { lineForm, type SheetLine } from '@/domain/stock-sheet';
import { useFormat } from '@/hooks/useFormat';
import { useServerData } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { sheetStrings } from '@/locales/stock-sheet';
import { fetchStandings } from '@/repositories/stock';
import { till } from '@/services/device';
import { useTillProduct } from '@/stores/replica';
import { currentSheet, putLine, removeLine, type SheetSlot } from '@/stores/stock-sheets';
import { SHEET_ICONS } from './SheetButtons';

interface Props {
  slot: SheetSlot;
  line: SheetLine;
  onClose: () => void;
}

export function LineDialog({ slot, line, onClose }: Props): ReactElement {
  const t = useStrings(sheetStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const { product } = line;
  const { kind, storeId } = slot;
  const [onSheet] = useState(() => currentSheet(slot).lines.includes(line));
  const [times, setTimes] = useState({ firstAt: line.firstAt, lastAt: line.lastAt });
  const salePrice = useTillProduct(product.id)?.salePrice;
  const standings = useServerData(
    ['stock', 'cost', storeId, product.id],
    () => fetchStandings(storeId, [{ productId: product.id, at: till.now() }]),
    { enabled: kind === 'delivery', live: false },
  );

  const defaults = {
    quantity: onSheet ? line.quantity : undefined,
    earlier: line.earlier,
    costPrice: line.costPrice,
    salePrice: line.salePrice,
  };
  const { form, submit, dirty } = useSchemaForm(lineForm, defaults, (values) => {
    putLine(slot, { product, ...times, ...values });
    onClose();
  });
  const countAgain = () => {
    setTimes({ firstAt: till.now(), lastAt: till.now() });
    form.setValue('earlier', 0);
    form.setFocus('quantity', { shouldSelect: true });
  };
  const remove = () => {
    removeLine(slot, product.id);
    toast.info(t('removed', { name: product.name }));
    onClose();
  };
  const present = (price: Minor | undefined) =>
    price === undefined ? t('keepPrice') : t('presentPrice', { amount: format.money(price) });
  const recounting = times.firstAt !== line.firstAt;
  const split = line.earlier > 0 && !recounting;
  const numbers = { form, onSubmitEditing: submit, style: styles.half };

  return (
    <Sheet
      title={product.name}
      hint={kind === 'count' ? t('countedAt', { when: format.dateTime(times.firstAt) }) : undefined}
      icon={SHEET_ICONS[kind]}
      dirty={dirty}
      onClose={onClose}
      testID="line-dialog"
      footer={
        <>
          {onSheet && <Button grow look="outline" label={common('remove')} onPress={remove} />}
          <Button grow label={common('done')} onPress={submit} />
        </>
      }
    >
      <Row gap="md" align="flex-start">
        {split && <FormQuantity {...numbers} name="earlier" unit={product.unit} label={t('earlier')} />}
        <FormQuantity
          {...numbers}
          name="quantity"
          unit={product.unit}
          label={split ? t('thisTime') : common('quantity')}
          autoFocus
        />
      </Row>
      {kind === 'delivery' && (
        <Row gap="md" align="flex-start">
          <FormMoney
            {...numbers}
            name="costPrice"
            label={t('costField')}
            hint={present(standings.data?.[0]?.costPrice)}
          />
          <FormMoney {...numbers} name="salePrice" label={t('priceField')} hint={present(salePrice)} />
        </Row>
      )}
      {kind === 'count' && (onSheet || split) && !recounting && (
        <Button look="pale" size="small" icon="refresh" label={t('countAgain')} onPress={countAgain} />
      )}
      <FormFailure form={form} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
