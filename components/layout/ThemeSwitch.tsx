import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useStrings } from '@/hooks/useStrings';
import { kitStrings } from '@/locales/kit';
import { chooseTheme, usePreferences } from '@/stores/preferences';
import { makeStyles, radius, space, TARGET, useTheme } from '@/theme';

const CHOICES = [
  { theme: 'light', icon: 'sunny-outline' },
  { theme: 'dark', icon: 'moon-outline' },
  { theme: 'system', icon: 'phone-portrait-outline' },
] as const;

export function ThemeSwitch({ worded }: { worded?: boolean }): ReactElement {
  const t = useStrings(kitStrings);
  const styles = useStyles();
  const { color } = useTheme();
  const chosen = usePreferences((preferences) => preferences.theme);
  return (
    <View role="radiogroup" aria-label={t('theme')} style={styles.pill}>
      {CHOICES.map(({ theme, icon }) => {
        const current = theme === chosen;
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-label={t(`theme.${theme}`)}
            aria-checked={current}
            onPress={() => chooseTheme(theme)}
            style={[styles.choice, worded && styles.worded, current && styles.current]}
          >
            <Icon name={icon} size={17} color={current ? color.brand : color.muted} />
            {worded && (
              <Text variant="label" tone={current ? 'blue' : 'muted'} maxFontSizeMultiplier={1.2}>
                {t(`theme.${theme}`)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  pill: { flexDirection: 'row', borderRadius: radius.round, backgroundColor: color.inset },
  choice: {
    minWidth: TARGET,
    height: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: color.inset,
  },
  worded: { flexGrow: 1, paddingHorizontal: space.md },
  current: { backgroundColor: color.card },
}));
