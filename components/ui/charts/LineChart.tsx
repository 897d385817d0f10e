import type { ReactElement } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from '@/theme';
import { ChartFrame, type ChartProps, type Plot } from './ChartFrame';

interface Props extends ChartProps {
  /** Holds each value until the next, as a stock level does. */
  stepped?: boolean;
  /** A dashed amber line, such as the critical level. It is drawn when it lies within the values' range. */
  threshold?: number;
}

/** Opens on the latest point. */
export function LineChart({ stepped, threshold, ...props }: Props): ReactElement {
  const theme = useTheme();
  const stroke = theme.accent.blue.mark;
  const values = props.points.map(({ value }) => value);
  const last = values.length - 1;
  const draw = ({ x, y, chosen }: Plot) => {
    const line = values
      .map((value, index) => {
        if (index === 0) return `M${x(0)} ${y(value)}`;
        return stepped ? `H${x(index)}V${y(value)}` : `L${x(index)} ${y(value)}`;
      })
      .join('');
    return (
      <>
        <Path d={`${line}V${y(0)}H${x(0)}Z`} fill={stroke} fillOpacity={0.1} />
        {threshold !== undefined && (
          <Line
            x1={0}
            x2="100%"
            y1={y(threshold)}
            y2={y(threshold)}
            stroke={theme.accent.amber.mark}
            strokeWidth={1.5}
            strokeDasharray="6 5"
          />
        )}
        <Line
          x1={x(chosen)}
          x2={x(chosen)}
          y1={0}
          y2="100%"
          stroke={theme.color.outline}
          strokeDasharray="3 4"
        />
        <Path
          d={line}
          fill="none"
          stroke={stroke}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={x(chosen)}
          cy={y(values[chosen] ?? 0)}
          r={6}
          fill={stroke}
          stroke={theme.color.card}
          strokeWidth={2}
        />
      </>
    );
  };
  return <ChartFrame {...props} initial={last} draw={draw} />;
}
