import { setBackgroundColorAsync } from 'expo-system-ui';
import { AppState, BackHandler } from 'react-native';

export interface PageLook {
  language: string;
  scheme: 'light' | 'dark';
  background: string;
  focusRing: string;
}

/** Colours what lies behind the app. */
export function dressPage({ background }: PageLook): void {
  void setBackgroundColorAsync(background);
}

/** Only a browser has a tab to name. */
export function namePage(_title: string): void {}

/** Only a browser has its own ways to leave a screen. Returns a function that stops asking. */
export function askBeforeLeaving(_mayLeave: () => Promise<boolean>): () => void {
  return () => undefined;
}

/** Gives Android's or the browser's Back to a step within a screen. Returns a function that stops it. */
export function takeOverBack(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}

/** The last moment at which something can surely be saved. */
export function onLeavingApp(listener: () => void): void {
  AppState.addEventListener('change', (status) => status !== 'active' && listener());
}
