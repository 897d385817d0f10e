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

/** Only a browser has its own ways to leave a screen. Returns a function that stops asking. */
export function askBeforeLeaving(_mayLeave: () => Promise<boolean>): () => void {
  return () => undefined;
}
