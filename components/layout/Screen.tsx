import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { usePageTitle } from '@/hooks/usePageTitle';
import { columnWidth, makeStyles, space } from '@/theme';
import { FrameContext } from './frame-context';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SlidingPanel } from './SlidingPanel';

interface Props extends ScreenHeaderProps {
  /** False gives a body of fixed height, for a virtual list or panes that scroll by themselves. */
  scroll?: boolean;
  width?: 'form' | 'page' | 'full';
  /** A Hero, which stays put while the page slides over it. */
  hero?: ReactNode;
  /** Always in view, above the keyboard and the tabs. */
  footer?: ReactNode;
  /** Pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  testID?: string;
  children?: ReactNode;
}

/** Every screen's outside. Children are stacked 12 apart in a padded, centred column. */
export function Screen({
  scroll = true,
  width = 'page',
  hero,
  footer,
  onRefresh,
  testID,
  children,
  ...header
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  const { banner, tabs, sidebar } = useContext(FrameContext);
  const [refreshing, setRefreshing] = useState(false);
  usePageTitle(header.title);

  const refresh = () => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };
  const refreshControl = onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} />;
  const column = [styles.column, width !== 'full' && { maxWidth: columnWidth[width] }];
  const bottom = { paddingBottom: tabs || keyboardOpen ? 0 : insets.bottom };

  let body = <View style={[column, styles.fill]}>{children}</View>;
  if (hero) {
    body = (
      <SlidingPanel hero={hero} column={column} refreshControl={refreshControl}>
        {children}
      </SlidingPanel>
    );
  } else if (scroll) {
    body = (
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.grow}
      >
        <View style={[column, styles.grow]}>{children}</View>
      </ScrollView>
    );
  }
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View
        role="main"
        testID={testID}
        style={[
          styles.fill,
          { paddingLeft: sidebar ? 0 : insets.left, paddingRight: insets.right },
          !footer && bottom,
        ]}
      >
        <ScreenHeader {...header} />
        {banner}
        {body}
        {footer ? (
          <View style={[styles.footer, bottom]}>
            <View style={[column, styles.footerColumn]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ color }) => ({
  page: { flex: 1, backgroundColor: color.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center', padding: space.lg, gap: space.md },
  footer: { backgroundColor: color.card, borderTopWidth: 1, borderColor: color.hairline },
  footerColumn: { paddingVertical: space.md, gap: space.sm },
}));
