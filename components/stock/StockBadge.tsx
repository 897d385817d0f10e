import { memo, type ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { STOCK_ACCENT } from '@/components/ui/meanings';
import type { Tone } from '@/components/ui/Text';
import type { Milli } from '@/domain/quantity';
import type { StockStatus } from '@/domain/stock';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';

export const StockBadge = memo(function StockBadge({ status }: { status: StockStatus }): ReactElement {
  const t = useStrings(commonStrings);
  return <Badge label={t(`stock.${status}`)} accent={STOCK_ACCENT[status]} testID="stock-badge" />;
});

/** A negative level is red wherever it is shown. */
export function levelTone(level: Milli): Tone | undefined {
  return level < 0 ? 'red' : undefined;
}
