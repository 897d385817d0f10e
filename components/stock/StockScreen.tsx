import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { StaleCopy } from '@/components/queue/StaleCopy';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Flex';
import { Pending } from '@/components/ui/Placeholders';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { stockStrings } from '@/locales/stock';
import { till } from '@/services/device';
import { useCan } from '@/stores/account';
import { useOnline, useReplica } from '@/stores/replica';
import { useLayout } from '@/theme';
import { SheetButtons } from './sheet/SheetButtons';
import { StockFilters } from './StockFilters';
import { StockTable } from './StockTable';
import { useStockFilter, useStockTabs } from './useStockFilter';

function StockList(): ReactElement {
  const [filter, onChange] = useStockFilter();
  const tabs = useStockTabs(filter);
  return (
    <>
      <StockFilters {...{ filter, onChange, tabs }} />
      <StockTable {...{ filter, onChange, tabs }} />
    </>
  );
}

export function StockScreen(): ReactElement {
  const t = useStrings(stockStrings);
  const common = useStrings(commonStrings);
  const { phone } = useLayout();
  const ready = useReplica((state) => state.ready);
  const failure = useReplica((state) => state.failure);
  const live = useOnline() && !failure;
  const sheets = useCan('adjustStock') && ready;
  return (
    <Screen
      title={common('section.stock')}
      scroll={false}
      actions={
        <>
          {ready && live && <Badge label={t('live')} accent="green" testID="live" />}
          {sheets && !phone && <SheetButtons />}
        </>
      }
      footer={
        sheets &&
        phone && (
          <Row align="stretch">
            <SheetButtons grow />
          </Row>
        )
      }
    >
      <StaleCopy />
      {ready ? <StockList /> : <Pending error={failure} onRetry={till.retryNow} />}
    </Screen>
  );
}
