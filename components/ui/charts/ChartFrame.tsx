import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles, radius, space, TARGET, useTheme } from '@/theme';

export interface ChartPoint {
  /** Short, for the axis. */
  label: string;
  value: number;
  /** Fuller, for the readout. */
  title?: string;
}

export interface ChartProps {
  label: string;
  points: readonly ChartPoint[];
  formatValue: (value: number) => string;
  /** A tap on a point or on the readout. Dragging only moves the readout. */
  onOpen?: (index: number) => void;
  height?: number;
  testID?: string;
}

export interface Plot {
  /** The width that each point has. */
  slot: number;
  x: (index: number) => number;
  y: (value: number) => number;
  chosen: number;
}

const INSET = 8;
const TAP_SLOP = 8;
const AXIS_CHARACTER_WIDTH = 7;
const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

/** Scale, axis and readout. The readout sits above the plot, where no finger covers it. */
export function ChartFrame({
  label,
  points,
  formatValue,
  onOpen,
  height = 150,
  testID,
  initial,
  draw,
}: ChartProps & { initial: number; draw: (plot: Plot) => ReactNode }): ReactElement | null {
  const styles = useStyles();
  const { color } = useTheme();
  const [width, setWidth] = useState(0);
  const [picked, setPicked] = useState<number>();
  const touchedAt = useRef({ pageX: 0, pageY: 0 });
  const chosen = picked !== undefined && picked < points.length ? picked : initial;
  const point = points[chosen];
  if (!point) return null;

  const low = points.reduce((least, { value }) => Math.min(least, value), 0);
  const high = points.reduce((most, { value }) => Math.max(most, value), 0);
  const slot = width / points.length;
  const x = (index: number) => (index + 0.5) * slot;
  const y = (value: number) => height - INSET - ((value - low) / (high - low || 1)) * (height - 2 * INSET);

  const nearest = (index: number) => Math.max(0, Math.min(points.length - 1, index));
  const pick = (index: number) => setPicked(nearest(index));
  const pickAt = (offset: number) => pick(Math.floor(offset / slot));
  const touch = ({ nativeEvent }: GestureResponderEvent) => pickAt(nativeEvent.locationX);
  const press = (event: GestureResponderEvent) => {
    touchedAt.current = { pageX: event.nativeEvent.pageX, pageY: event.nativeEvent.pageY };
    touch(event);
  };
  const release = ({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent) => {
    const moved = Math.hypot(pageX - touchedAt.current.pageX, pageY - touchedAt.current.pageY);
    if (moved <= TAP_SLOP) onOpen?.(nearest(Math.floor(locationX / slot)));
  };
  const arrowKeys = { onKeyDown: ({ key }: { key: string }) => pick(chosen + (KEY_STEPS[key] ?? 0)) };

  const labelWidth =
    points.reduce((most, { label }) => Math.max(most, label.length), 0) * AXIS_CHARACTER_WIDTH + space.md;
  const labelEvery = Math.ceil(labelWidth / slot);
  const title = point.title ?? point.label;
  const readout = (
    <>
      <Text variant="label" tone="muted" style={styles.title}>
        {title}
      </Text>
      <Text variant="strong" numeric>
        {formatValue(point.value)}
      </Text>
    </>
  );
  return (
    <View style={styles.chart} testID={testID}>
      {onOpen ? (
        <Touchable onPress={() => onOpen(chosen)} style={styles.readout}>
          {readout}
          <Icon name="chevron-forward" size={14} color={color.muted} />
        </Touchable>
      ) : (
        <View style={styles.readout}>{readout}</View>
      )}
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={points.length - 1}
        aria-valuenow={chosen}
        aria-valuetext={`${title}: ${formatValue(point.value)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          pick(chosen + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        {...arrowKeys}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={press}
        onResponderRelease={release}
        onResponderMove={touch}
        onPointerMove={({ nativeEvent }) => pickAt(nativeEvent.offsetX)}
        style={[styles.plot, { height: height + space.lg }]}
      >
        {width > 0 && (
          <View style={styles.drawing}>
            <Svg width={width} height={height}>
              {[high, (high + low) / 2, 0].map((level, index) => (
                <Line key={index} x1={0} x2={width} y1={y(level)} y2={y(level)} stroke={color.hairline} />
              ))}
              {draw({ slot, x, y, chosen })}
            </Svg>
            {points.map(({ label }, index) => {
              const left = x(index) - labelWidth / 2;
              const fits = left >= -space.sm && left + labelWidth <= width + space.sm;
              if ((index - Math.floor(labelEvery / 2)) % labelEvery !== 0 || !fits) return null;
              return (
                <Text
                  key={index}
                  variant="caption"
                  tone="muted"
                  align="center"
                  numberOfLines={1}
                  allowFontScaling={false}
                  style={[styles.tick, { left, top: height, width: labelWidth }]}
                >
                  {label}
                </Text>
              );
            })}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  chart: { gap: space.sm },
  readout: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.small,
    backgroundColor: color.inset,
  },
  title: { flex: 1 },
  plot: { pointerEvents: 'box-only' },
  drawing: { position: 'absolute' },
  tick: { position: 'absolute' },
}));
