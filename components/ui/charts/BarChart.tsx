import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { useTheme } from '@/theme';
import { ChartFrame, type ChartProps, type Plot } from './ChartFrame';

/** Opens on the tallest bar. */
export function BarChart(props: ChartProps): ReactElement {
  const { color, accent } = useTheme();
  const values = props.points.map(({ value }) => value);
  const draw = ({ slot, x, y, chosen }: Plot) => {
    const width = Math.min(slot * 0.78, 72);
    return values.map((value, index) => (
      <Rect
        key={index}
        x={x(index) - width / 2}
        y={Math.min(y(value), y(0))}
        width={width}
        height={Math.max(Math.abs(y(value) - y(0)), value === 0 ? 0 : 2)}
        rx={Math.min(6, width / 3)}
        fill={index === chosen ? accent.blue.mark : color.chartIdle}
      />
    ));
  };
  return <ChartFrame {...props} initial={values.indexOf(Math.max(...values))} draw={draw} />;
}
