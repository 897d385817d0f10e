import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { useCsvExport } from '@/components/ui/useCsvExport';
import type { CsvRows } from '@/domain/csv';
import { dayOf } from '@/domain/day';
import { amountFor } from '@/domain/money';
import { RATE_DAYS } from '@/domain/restock';
import { useCategoryNames } from '@/hooks/useCategories';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { stockStrings } from '@/locales/stock';
import { fetchToOrder } from '@/repositories/stock';
import { till } from '@/services/device';
import { useStoreId } from '@/stores/account';
import { isInCategory } from './useStockFilter';

/** Exports the category's critical and out-of-stock products, each with a suggested quantity. */
export function OrderListButton({ category }: { category: string }): ReactElement {
  const t = useStrings(stockStrings);
  const common = useStrings(commonStrings);
  const { timeZone } = useFormat();
  const storeId = useStoreId();
  const categoryNames = useCategoryNames();
  const { exportCsv, exporting } = useCsvExport();

  const rows = async (): Promise<CsvRows> => {
    const lines = (await fetchToOrder(storeId)).filter((line) => isInCategory(line, category));
    if (lines.length === 0) throw new Error(t('nothingToOrder'));
    return [
      [
        common('product'),
        t('barcode'),
        common('category'),
        t('unit'),
        t('status'),
        t('inStock'),
        t('criticalLevel'),
        t('soldLately', { days: RATE_DAYS }),
        t('suggested'),
        t('unitCost'),
        t('orderCost'),
      ],
      ...lines.map((line) => [
        line.name,
        line.barcode && { code: line.barcode },
        categoryNames.get(line.categoryId),
        common(`unit.${line.unit}`),
        common(`stock.${line.status}`),
        { quantity: line.quantity },
        { quantity: line.criticalLevel },
        { quantity: line.sold },
        { quantity: line.suggested },
        { money: line.costPrice },
        { money: amountFor(line.suggested, line.costPrice) },
      ]),
    ];
  };
  return (
    <Chip
      icon="download-outline"
      label={t('toOrder')}
      spokenLabel={`${t('toOrder')}: ${common('exportCsv')}`}
      disabled={exporting}
      onPress={() => exportCsv(`${t('toOrder')} ${dayOf(till.now(), timeZone)}`, rows)}
    />
  );
}
