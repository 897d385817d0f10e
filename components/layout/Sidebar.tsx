import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { kitStrings } from '@/locales/kit';
import { makeStyles, radius, SIDEBAR_WIDTH, space, TARGET } from '@/theme';
import { SectionLink, type MenuProps } from './SectionLink';

export function Sidebar({
  sections,
  current,
  onOpen,
  account,
}: MenuProps & { account?: ReactNode }): ReactElement {
  const t = useStrings(kitStrings);
  const common = useStrings(commonStrings);
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label={t('sections')}
      style={[
        styles.sidebar,
        { width: SIDEBAR_WIDTH + left, paddingTop: top, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <View style={styles.brand}>
        <Logo />
        <Text variant="heading" maxFontSizeMultiplier={1}>
          {common('appName')}
        </Text>
      </View>
      <ScrollView contentContainerStyle={styles.links}>
        {sections.map((section) => (
          <SectionLink
            key={section.key}
            section={section}
            label={common(`section.${section.key}`)}
            current={section === current}
            onOpen={onOpen}
            variant="label"
            iconSize={20}
            style={[styles.link, section === current && styles.current]}
          />
        ))}
      </ScrollView>
      {account ? <View style={styles.account}>{account}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  sidebar: { backgroundColor: color.card, borderRightWidth: 1, borderColor: color.hairline },
  brand: {
    height: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
  },
  links: { paddingHorizontal: space.md, paddingVertical: space.xs },
  link: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: color.card,
  },
  current: { backgroundColor: color.brandPale },
  account: { padding: space.md, borderTopWidth: 1, borderColor: color.hairline },
}));
