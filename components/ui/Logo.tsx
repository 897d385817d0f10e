import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/theme';

// The same drawing as assets/icon.svg: a shop's awning over a barcode.
const AWNING =
  'M31 25h38a4 4 0 0 1 3.6 2.3L78 40a7 7 0 0 1-14 0a7 7 0 0 1-14 0a7 7 0 0 1-14 0a7 7 0 0 1-14 0l5.4-12.7A4 4 0 0 1 31 25z';
const BARS = 'M27 52h6v23h-6zM36 52h3v23h-3zM42 52h7v23h-7zM53 52h3v23h-3zM59 52h3v23h-3zM66 52h7v23h-7z';

export function Logo({ size = 42 }: { size?: number }): ReactElement {
  const { gradient, color } = useTheme();
  return (
    <LinearGradient
      aria-hidden
      colors={gradient.logo}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: size, height: size, borderRadius: size * 0.32 }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={AWNING + BARS} fill={color.onFill} />
      </Svg>
    </LinearGradient>
  );
}
