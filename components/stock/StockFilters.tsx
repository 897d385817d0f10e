import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScanButton } from '@/components/scan/ScanButton';
import { ChipRow, ChipStrip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { SearchBox } from '@/components/ui/SearchBox';
import { Select } from '@/components/ui/Select';
import type { Scan } from '@/domain/scan/scan';
import { STOCK_TABS, type StockTabs } from '@/domain/stock-listing';
import { useCategories } from '@/hooks/useCategories';
import { useFormat } from '@/hooks/useFormat';
import { useScanner } from '@/hooks/useScanner';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { stockStrings } from '@/locales/stock';
import { lookUpScan } from '@/services/scanner/look-up';
import { signalScan } from '@/services/scanner/signal';
import { useCan } from '@/stores/account';
import { useLayout } from '@/theme';
import { OrderListButton } from './OrderListButton';
import { ANY_CATEGORY, NO_CATEGORY, ORDER_NAMES, type StockFilter } from './useStockFilter';

export interface StockListProps {
  filter: StockFilter;
  onChange: (change: Partial<StockFilter>) => void;
  tabs: StockTabs;
}

export function StockFilters({ filter, onChange, tabs }: StockListProps): ReactElement {
  const t = useStrings(stockStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const { wide } = useLayout();
  const categories = useCategories();
  const mayOrder = useCan('viewCosts');

  const showScanned = (scan: Scan) => {
    const match = lookUpScan(scan);
    signalScan(match ? 'hit' : 'miss');
    onChange({ query: match?.product.barcodes[0] ?? scan.code, tab: 'all', category: ANY_CATEGORY });
  };
  useScanner(showScanned);

  const search = (
    <SearchBox
      label={t('search')}
      value={filter.query}
      onChangeText={(query) => onChange({ query })}
      trailing={<ScanButton onScan={showScanned} />}
      style={wide && styles.grow}
    />
  );
  const tabRow = (
    <ChipRow
      fill={!wide}
      label={t('status')}
      options={STOCK_TABS.map((tab) => ({
        value: tab,
        label: `${common(tab === 'all' ? tab : `stock.${tab}`)} ${format.count(tabs[tab].length)}`,
      }))}
      value={filter.tab}
      onChange={(tab) => onChange({ tab })}
    />
  );
  const category = categories.length > 0 && (
    <Select
      chip
      label={common('category')}
      options={[
        { value: ANY_CATEGORY, label: t('anyCategory') },
        ...categories.map(({ id, name }) => ({ value: id, label: name })),
        { value: NO_CATEGORY, label: t('noCategory') },
      ]}
      value={filter.category}
      onChange={(chosen) => onChange({ category: chosen })}
    />
  );
  const orderList = mayOrder && <OrderListButton category={filter.category} />;

  if (wide) {
    return (
      <>
        <Row>
          {search}
          {category}
        </Row>
        <Row justify="space-between">
          {tabRow}
          {orderList}
        </Row>
      </>
    );
  }
  return (
    <>
      {search}
      {tabRow}
      <ChipStrip>
        {category}
        <Select
          chip
          label={t('sortBy')}
          options={ORDER_NAMES.map((order) => ({ value: order, label: t(`order.${order}`) }))}
          value={filter.order}
          onChange={(order) => onChange({ order })}
        />
        {orderList}
      </ChipStrip>
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
