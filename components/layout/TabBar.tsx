import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { kitStrings } from '@/locales/kit';
import { makeStyles, space } from '@/theme';
import { SectionLink, type MenuProps } from './SectionLink';
import { MORE } from './sections';

export function TabBar({ sections, current, onOpen }: MenuProps): ReactElement {
  const t = useStrings(kitStrings);
  const common = useStrings(commonStrings);
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const lit = current?.tab ? current : MORE;
  return (
    <View
      role="navigation"
      aria-label={t('sections')}
      style={[styles.bar, { paddingBottom: Math.max(bottom, space.xs) }]}
    >
      {[...sections.filter(({ tab }) => tab), MORE].map((section) => (
        <SectionLink
          key={section.key}
          section={section}
          label={section.key === 'summary' ? t('summaryTab') : common(`section.${section.key}`)}
          current={section === lit}
          onOpen={onOpen}
          variant="tiny"
          iconSize={23}
          style={styles.tab}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  bar: { flexDirection: 'row', backgroundColor: color.card, borderTopWidth: 1, borderColor: color.hairline },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 3 },
}));
