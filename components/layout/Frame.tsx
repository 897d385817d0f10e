import { usePathname } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { mayLeave } from '@/components/form/useUnsavedGuard';
import { ScanCatcher } from '@/components/scan/ScanCatcher';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { makeStyles, useLayout } from '@/theme';
import { FrameContext, type FrameExtras } from './frame-context';
import { Screens, showSection } from './navigator';
import { sectionAt, type Section } from './sections';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

interface Props extends FrameExtras {
  /** Those that the user may open. */
  sections: readonly Section[];
  /** The foot of the sidebar. */
  account?: ReactNode;
}

/** A sidebar on wide screens, and otherwise bottom tabs on each section's first screen. */
export function Frame({ sections, account, storeName, onSwitchStore, banner }: Props): ReactElement {
  const styles = useStyles();
  const { wide } = useLayout();
  const pathname = usePathname();
  const keyboardOpen = useKeyboardOpen();
  const current = sectionAt(pathname);
  const tabs = !wide && !keyboardOpen && current?.route === pathname;
  const extras = useMemo(
    () => ({ storeName, onSwitchStore, banner, sidebar: wide, tabs }),
    [storeName, onSwitchStore, banner, wide, tabs],
  );

  const open = async ({ route }: Section) => {
    if (route !== pathname && (await mayLeave())) showSection(route);
  };
  return (
    <View style={[styles.frame, wide && styles.across]}>
      {wide && <Sidebar sections={sections} current={current} onOpen={open} account={account} />}
      <View style={styles.frame}>
        <FrameContext value={extras}>
          <Screens />
        </FrameContext>
      </View>
      {tabs && <TabBar sections={sections} current={current} onOpen={open} />}
      <ScanCatcher />
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  frame: { flex: 1, backgroundColor: color.page },
  across: { flexDirection: 'row' },
}));
