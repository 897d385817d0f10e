import type { ReactElement } from 'react';
import { useStrings } from '@/hooks/useStrings';
import { kitStrings } from '@/locales/kit';
import { chooseTheme, usePreferences } from '@/stores/preferences';
import { PillSwitch } from './PillSwitch';

const CHOICES = [
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
  { value: 'system', icon: 'phone-portrait-outline' },
] as const;

export function ThemeSwitch({ worded }: { worded?: boolean }): ReactElement {
  const t = useStrings(kitStrings);
  return (
    <PillSwitch
      label={t('theme')}
      options={CHOICES.map((choice) => ({ ...choice, label: t(`theme.${choice.value}`) }))}
      value={usePreferences((preferences) => preferences.theme)}
      onChange={chooseTheme}
      worded={worded}
    />
  );
}
