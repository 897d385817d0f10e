import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { LineChart } from '@/components/ui/charts/LineChart';
import { FactRow } from '@/components/ui/FactRow';
import { FigureCard } from '@/components/ui/FigureCard';
import { Column } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { STOCK_ACCENT } from '@/components/ui/meanings';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { StockTrend } from '@/domain/contract/stock';
import type { Milli, Unit } from '@/domain/quantity';
import { daysLeft, suggestedOrder } from '@/domain/restock';
import { stockStatus } from '@/domain/stock';
import { useFormat } from '@/hooks/useFormat';
import { useStoreLevels } from '@/hooks/useStock';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { productStockStrings } from '@/locales/stock-product';
import { levelTone } from './StockBadge';

export interface StockedProduct {
  id: string;
  name: string;
  unit: Unit;
  criticalLevel: Milli;
  level: Milli;
}

export function LevelFigures({
  product,
  trend,
}: {
  product: StockedProduct;
  trend?: StockTrend;
}): ReactElement {
  const t = useStrings(productStockStrings);
  const format = useFormat();
  const { level, criticalLevel, unit } = product;
  const days = trend && daysLeft(level, trend);
  const lasts = () => {
    if (days === undefined || days === null) return '–';
    return days === 0 && level > 0 ? t('underADay') : t('days', { count: days, days: format.count(days) });
  };
  return (
    <Grid min={150}>
      <FigureCard
        icon="layers-outline"
        accent={STOCK_ACCENT[stockStatus(level, criticalLevel)]}
        value={format.quantity(level, unit)}
        tone={levelTone(level)}
        label={
          criticalLevel > 0
            ? t('inStockCritical', { quantity: format.quantity(criticalLevel, unit) })
            : t('inStock')
        }
        testID="level"
      />
      <FigureCard
        icon="trending-down-outline"
        accent="teal"
        value={lasts()}
        label={t(days === null ? 'notSelling' : 'daysLeft')}
        testID="days-left"
      />
    </Grid>
  );
}

export function LevelChart({ product, trend }: { product: StockedProduct; trend: StockTrend }): ReactElement {
  const t = useStrings(productStockStrings);
  const format = useFormat();
  const { level, criticalLevel, unit } = product;
  const low = stockStatus(level, criticalLevel) !== 'normal';
  return (
    <Card>
      <SectionTitle title={t('chart')} />
      {trend.levels.length > 1 && (
        <LineChart
          stepped
          height={120}
          label={t('chart')}
          points={trend.levels.map(({ day, quantity }) => ({
            label: format.day(day, 'short'),
            title: format.day(day, 'long'),
            value: quantity,
          }))}
          formatValue={(quantity) => format.quantity(quantity, unit)}
          threshold={criticalLevel || undefined}
        />
      )}
      <Column gap="none">
        <FactRow label={t('sold', { count: trend.days })} value={format.quantity(trend.sold, unit)} />
        {low && (
          <FactRow
            label={t('suggested')}
            value={format.quantity(suggestedOrder(level, criticalLevel, trend), unit)}
          />
        )}
        <FactRow
          label={t('lastCount')}
          value={trend.lastCountAt ? format.dateTime(trend.lastCountAt) : t('never')}
        />
      </Column>
    </Card>
  );
}

/** Shown only to those who have more than one store. */
export function StoreLevels({ product }: { product: StockedProduct }): ReactElement | null {
  const t = useStrings(productStockStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const { data: levels = [] } = useStoreLevels(product.id);
  if (levels.length < 2) return null;
  return (
    <Card testID="store-levels">
      <SectionTitle title={t('stores')} />
      <Column gap="none">
        {levels.map(({ storeId, storeName, quantity, status }) => (
          <FactRow
            key={storeId}
            dot={STOCK_ACCENT[status]}
            label={status === 'normal' ? storeName : `${storeName} · ${common(`stock.${status}`)}`}
            value={format.quantity(quantity, product.unit)}
            tone={levelTone(quantity)}
          />
        ))}
      </Column>
    </Card>
  );
}
