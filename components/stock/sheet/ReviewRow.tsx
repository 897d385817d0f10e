import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import type { Milli } from '@/domain/quantity';
import { totalOf, type ReviewedLine } from '@/domain/stock-sheet';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { sheetStrings } from '@/locales/stock-sheet';
import { removeLine, type SheetSlot } from '@/stores/stock-sheets';

export function ReviewRow({ slot, line, outcome }: ReviewedLine & { slot: SheetSlot }): ReactElement {
  const t = useStrings(sheetStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const { product, costPrice, salePrice } = line;
  if (!outcome) {
    const remove = (
      <Button
        size="small"
        look="pale"
        label={common('remove')}
        onPress={() => removeLine(slot, product.id)}
      />
    );
    return (
      <ListRow
        icon="alert-circle-outline"
        accent="red"
        title={product.name}
        remark={t('deleted')}
        trailing={remove}
      />
    );
  }

  const { delta, level, levelThen, levelAfter, countedSince } = outcome;
  const quantity = (value: Milli) => format.quantity(value, product.unit);
  const counting = slot.kind === 'count';
  const movedSince = counting && !countedSince && level !== levelThen;
  const remarks = [
    countedSince && t('countedSince'),
    movedSince && t('movedSince', { change: format.signedQuantity(level - levelThen, product.unit) }),
    movedSince && line.earlier > 0 && t('movedBetweenPlaces'),
    costPrice !== undefined &&
      t('costChange', { from: format.money(outcome.costPrice), to: format.money(costPrice) }),
    salePrice !== undefined &&
      t('priceChange', { from: format.money(outcome.salePrice), to: format.money(salePrice) }),
  ];
  return (
    <ListRow
      title={product.name}
      subtitle={
        counting
          ? t('expected', { expected: quantity(levelThen), counted: quantity(totalOf(line)) })
          : t('inStock', { quantity: quantity(level) })
      }
      remark={remarks.filter(Boolean).join('\n')}
      value={format.signedQuantity(delta, product.unit)}
      valueTone={delta === 0 ? 'muted' : delta < 0 ? 'red' : 'green'}
      detail={t('becomes', { quantity: quantity(levelAfter) })}
      testID="review-line"
    />
  );
}
