import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radius, typeScale, useTheme } from '@/theme';
import { Text, type TextProps } from './Text';

// The width of a heavy digit as a share of the font size, with a little to spare.
const DIGIT_WIDTH = 0.64;

interface Props extends Pick<TextProps, 'tone' | 'align' | 'testID'> {
  /** A bar holds its place while it is undefined. */
  children: string | undefined;
  variant?: 'figure' | 'display';
}

/** A large amount that gets smaller rather than wrap or be cut off. It takes its parent's width. */
export function BigFigure({ children, variant = 'figure', ...rest }: Props): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const { fontScale } = useWindowDimensions();
  const { color } = useTheme();
  if (children === undefined) {
    const backgroundColor = rest.tone === 'onFill' ? color.onFillVeil : color.inset;
    const height = typeScale[variant].lineHeight;
    return (
      <View
        style={{ width: 4 * height, maxWidth: '70%', height, borderRadius: radius.small, backgroundColor }}
      />
    );
  }
  const fitting = Math.floor(width / (children.length * DIGIT_WIDTH));
  const fontSize = Math.max(12, Math.min(typeScale[variant].fontSize * Math.min(fontScale, 1.2), fitting));
  return (
    <View style={{ alignSelf: 'stretch' }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Text variant={variant} numeric allowFontScaling={false} style={{ fontSize }} {...rest}>
        {children}
      </Text>
    </View>
  );
}
