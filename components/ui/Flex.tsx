import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { makeStyles, space } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

/** Children one under another. */
export function Column({ gap = 'md', grow, align, justify, style, ...rest }: Props): ReactElement {
  const layout = { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify };
  const styles = useStyles();
  return <View {...rest} style={[layout, grow && styles.grow, style]} />;
}

/** Children side by side, centred on one line. */
export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }): ReactElement {
  const styles = useStyles();
  return <Column gap="sm" align="center" {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Rule(): ReactElement {
  return <View style={useStyles().rule} />;
}

const useStyles = makeStyles(({ color }) => ({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  rule: { height: 1, alignSelf: 'stretch', backgroundColor: color.hairline },
}));
