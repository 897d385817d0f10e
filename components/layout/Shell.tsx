import Ionicons from '@expo/vector-icons/Ionicons';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ConfirmHost } from '@/components/ui/confirm';
import { ToastHost } from '@/components/ui/Toast';
import { dressPage } from '@/services/page';
import { startTill, useAccount } from '@/stores/account';
import { useLanguage, usePreferences, usePreferencesLoaded } from '@/stores/preferences';
import { darkTheme, lightTheme, ThemeContext } from '@/theme';

void SplashScreen.preventAutoHideAsync();
void startTill();
void Ionicons.loadFont().catch(() => undefined);

/** The theme, status bar, toasts and questions. The splash stays until the preferences and sign-in are read. */
export function Shell({ children }: { children: ReactNode }): ReactElement | null {
  const accountLoaded = useAccount((account) => account.loaded);
  const loaded = usePreferencesLoaded() && accountLoaded;
  const language = useLanguage();
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme();
  const theme = (choice === 'system' ? system : choice) === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    if (!loaded) return;
    dressPage({ language, scheme: theme.scheme, background: theme.color.page, focusRing: theme.color.brand });
    void SplashScreen.hideAsync();
  }, [loaded, language, theme]);

  if (!loaded) return null;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
      <ConfirmHost />
      <ToastHost />
    </ThemeContext>
  );
}
