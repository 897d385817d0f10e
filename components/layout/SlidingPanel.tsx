import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, space } from '@/theme';

interface Props extends Pick<ScrollViewProps, 'refreshControl'> {
  hero: ReactNode;
  column: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The banner is pinned inside the scroller, so that its button can be pressed and a drag on it scrolls. */
export function SlidingPanel({ hero, column, refreshControl, children }: Props): ReactElement {
  const styles = useStyles();
  const [sliding, setSliding] = useState(false);
  return (
    <ScrollView
      tabIndex={0}
      stickyHeaderIndices={[0]}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => setSliding(nativeEvent.contentOffset.y > space.xs)}
      contentContainerStyle={styles.grow}
    >
      <View>
        <View style={[column, styles.hero]}>{hero}</View>
      </View>
      <View style={[styles.panel, sliding && styles.raised]}>
        <View style={[column, styles.grow]}>{children}</View>
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ color, shadow }) => ({
  grow: { flexGrow: 1 },
  hero: { paddingBottom: 0 },
  // A sticky header's own zIndex is 10.
  panel: {
    flexGrow: 1,
    zIndex: 11,
    backgroundColor: color.page,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  raised: { boxShadow: shadow.panel },
}));
