import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Empty } from '@/components/ui/Placeholders';
import { VirtualList } from '@/components/ui/VirtualList';
import { ONE } from '@/domain/quantity';
import { timeOf, totalOf, type SheetLine } from '@/domain/stock-sheet';
import { joinWords } from '@/domain/words';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { sheetStrings } from '@/locales/stock-sheet';
import { putLine, type SheetSlot } from '@/stores/stock-sheets';
import { SHEET_ICONS } from './SheetButtons';
import { orShowRefusal } from './useSheetEntry';

interface Props {
  slot: SheetSlot;
  lines: SheetLine[];
  /** Left out while the sheet cannot be changed. */
  onEdit?: (line: SheetLine) => void;
}

export function SheetLines({ slot, lines, onEdit }: Props): ReactElement {
  const t = useStrings(sheetStrings);
  const format = useFormat();
  const list = useRef<FlashListRef<SheetLine>>(null);
  const latestScan = lines[0]?.lastAt;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [latestScan]);

  const renderRow = (line: SheetLine, index: number) => {
    const { product, earlier, quantity, costPrice, salePrice } = line;
    const { name, unit } = product;
    const facts = [
      format.time(timeOf(line, slot.kind)),
      earlier > 0 &&
        t('parts', { earlier: format.quantity(earlier, unit), now: format.quantity(quantity, unit) }),
      costPrice !== undefined && t('newCost', { amount: format.money(costPrice) }),
      salePrice !== undefined && t('newPrice', { amount: format.money(salePrice) }),
    ];
    const step = (by: number) => () =>
      orShowRefusal(() =>
        putLine(
          slot,
          quantity + by < 0 ? { ...line, earlier: earlier + by } : { ...line, quantity: quantity + by },
        ),
      );
    const least = slot.kind === 'count' ? 0 : ONE;
    const steppers = (
      <>
        <IconButton
          icon="remove"
          look="inset"
          label={t('oneLess', { name })}
          disabled={totalOf(line) <= least}
          onPress={step(-ONE)}
        />
        <IconButton icon="add" look="inset" label={t('oneMore', { name })} onPress={step(ONE)} />
      </>
    );
    return (
      <ListRow
        title={name}
        subtitle={joinWords(...facts)}
        value={format.quantity(totalOf(line), unit)}
        selected={index === 0}
        onPress={onEdit && (() => onEdit(line))}
        trailing={onEdit && unit === 'piece' && steppers}
        testID="sheet-line"
      />
    );
  };
  return (
    <VirtualList
      ref={list}
      items={lines}
      keyOf={(line) => line.product.id}
      renderRow={renderRow}
      empty={
        <Empty
          icon={SHEET_ICONS[slot.kind]}
          title={t(`empty.${slot.kind}`)}
          message={t(`emptyHint.${slot.kind}`)}
        />
      }
    />
  );
}
