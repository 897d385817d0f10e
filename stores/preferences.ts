import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { LANGUAGES, type Language } from '@/locales/strings';

export type ThemeChoice = 'light' | 'dark' | 'system';
export type LanguageChoice = Language | 'device';

interface Preferences {
  theme: ThemeChoice;
  language: LanguageChoice;
}

const deviceLanguage: Language =
  getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((known) => known === languageCode))[0] ?? 'en';

/** False until the saved choices have been read, or have proved unreadable. */
export const usePreferencesLoaded = create<boolean>(() => false);

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', language: 'device' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    onRehydrateStorage: () => () => usePreferencesLoaded.setState(true, true),
  }),
);

export function chooseTheme(theme: ThemeChoice): void {
  usePreferences.setState({ theme });
}

export function chooseLanguage(language: LanguageChoice): void {
  usePreferences.setState({ language });
}

function languageOf({ language }: Preferences): Language {
  return language === 'device' ? deviceLanguage : language;
}

export function useLanguage(): Language {
  return usePreferences(languageOf);
}

export function currentLanguage(): Language {
  return languageOf(usePreferences.getState());
}
