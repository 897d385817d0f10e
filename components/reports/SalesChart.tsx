import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { BarChart } from '@/components/ui/charts/BarChart';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { DayRow } from '@/domain/contract/reports';
import type { Day } from '@/domain/day';
import { trendOf } from '@/domain/reports/trend';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { reportStrings } from '@/locales/reports';

export function SalesChart({ rows, from, to }: { rows: DayRow[]; from: Day; to: Day }): ReactElement {
  const t = useStrings(reportStrings);
  const format = useFormat();
  const { step, bars } = trendOf(rows, from, to);
  const daily = step === 'day';
  const title = t(daily ? 'chartByDay' : 'chartByMonth');
  const points = bars.map(({ day, netSales }) => ({
    label: format.day(day, daily ? 'short' : 'month'),
    title: format.day(day, daily ? 'long' : 'month'),
    value: netSales,
  }));
  return (
    <Card>
      <SectionTitle title={title} />
      <BarChart key={from + to} label={title} points={points} formatValue={format.money} />
    </Card>
  );
}
