import { useContext, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, space } from '@/theme';
import { InGridCell } from './Grid';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** No padding or gap, for ruled rows that reach the edges. */
  flush?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ children, flush, onPress, style, testID }: Props): ReactElement {
  const styles = useStyles();
  const inCell = useContext(InGridCell);
  const look = [styles.card, flush ? styles.flush : styles.padded, inCell && styles.fill, style];
  const content = <InGridCell value={false}>{children}</InGridCell>;
  return onPress ? (
    <Touchable onPress={onPress} style={look} hoverStyle={styles.hovered} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View style={look} testID={testID}>
      {content}
    </View>
  );
}

const useStyles = makeStyles(({ color, shadow }) => ({
  card: {
    backgroundColor: color.card,
    borderColor: color.hairline,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadow.card,
  },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
  fill: { flexGrow: 1 },
  hovered: { borderColor: color.brand },
}));
