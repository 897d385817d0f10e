import type { ReactElement } from 'react';
import { showSection } from '@/components/layout/navigator';
import { FigureCard } from '@/components/ui/FigureCard';
import { Grid } from '@/components/ui/Grid';
import type { Takings } from '@/domain/contract/home';
import type { StockCounts } from '@/domain/stock-listing';
import { useFormat } from '@/hooks/useFormat';
import type { ServerData } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { homeStrings } from '@/locales/home';
import { useLayout } from '@/theme';
import { takingsFigure } from './useTakings';

interface Props {
  takings: ServerData<Takings | null>;
  /** Undefined until the catalogue is on the till. */
  stock: StockCounts | undefined;
}

export function HomeFigures({ takings, stock }: Props): ReactElement {
  const t = useStrings(homeStrings);
  const format = useFormat();
  const { phone } = useLayout();
  return (
    <Grid min={130}>
      <FigureCard
        icon="receipt-outline"
        accent="violet"
        value={takingsFigure(takings, ({ salesCount }) => format.count(salesCount))}
        label={t(takings.data?.wholeDay === false ? 'salesInRegister' : 'salesToday')}
        onPress={() => showSection('/summary')}
        testID="home-sales-count"
      />
      <FigureCard
        icon="alert-circle-outline"
        accent="amber"
        value={stock && format.count(stock.critical)}
        label={t('critical')}
        onPress={() => showSection('/stock?tab=critical')}
        testID="home-critical"
      />
      {!phone && (
        <FigureCard
          icon="close-circle-outline"
          accent="red"
          value={stock && format.count(stock.out)}
          label={t('out')}
          onPress={() => showSection('/stock?tab=out')}
        />
      )}
    </Grid>
  );
}
