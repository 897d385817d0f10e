import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Pattern } from '@/domain/labels/pattern';
import { useTheme } from '@/theme';

interface Props {
  pattern: Pattern;
  width: number;
  height: number;
  label: string;
}

/** A barcode of any format, stretched to the given size. */
export function PatternView({ pattern, width, height, label }: Props): ReactElement {
  const { color } = useTheme();
  return (
    <View role="img" aria-label={label} style={{ width, height, backgroundColor: color.paper }}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${pattern.columns} ${pattern.rows}`}
        preserveAspectRatio="none"
      >
        <Path d={pattern.path} fill={color.ink} />
      </Svg>
    </View>
  );
}
