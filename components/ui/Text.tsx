import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { fontFamily, makeStyles, typeScale, type Accent } from '@/theme';

export type TextVariant = keyof typeof typeScale;
export type Tone = 'main' | 'muted' | 'onFill' | 'onFillMuted' | Accent;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Makes it a heading for screen readers. The screen's title is level 1. */
  level?: 1 | 2 | 3;
  /** Digits of equal width, for amounts and quantities. Such text never shrinks to make room. */
  numeric?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'main',
  align,
  level,
  numeric,
  style,
  ...rest
}: TextProps): ReactElement {
  const styles = useStyles();
  const tabular = numeric ?? variant === 'figure';
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        styles.base,
        styles[variant],
        styles[tone],
        align && styles[align],
        tabular && styles.numeric,
        style,
      ]}
    />
  );
}

const useStyles = makeStyles(({ color, accent }) => ({
  ...(typeScale as Record<TextVariant, TextStyle>),
  base: { fontFamily, minWidth: 0 },
  numeric: { fontVariant: ['tabular-nums'], flexShrink: 0 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  main: { color: color.text },
  muted: { color: color.muted },
  onFill: { color: color.onFill },
  onFillMuted: { color: color.onFillMuted },
  blue: { color: accent.blue.text },
  green: { color: accent.green.text },
  amber: { color: accent.amber.text },
  red: { color: accent.red.text },
  violet: { color: accent.violet.text },
  teal: { color: accent.teal.text },
  grey: { color: accent.grey.text },
}));
