import { setBackgroundColorAsync } from 'expo-system-ui';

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

/** Only a browser can ask before the app is closed. Returns a function that stops asking. */
export function askBeforeClosing(): () => void {
  return () => undefined;
}
