import type { PageLook } from './page';

export function dressPage({ language, scheme, background, focusRing }: PageLook): void {
  const page = document.documentElement;
  page.lang = language;
  page.style.colorScheme = scheme;
  page.style.background = background;
  page.style.setProperty('--focus-ring', focusRing);
}

export function namePage(title: string): void {
  document.title = title;
}

// The Navigation API, which older browsers and TypeScript's own types lack.
type Navigation = EventTarget & { traverseTo: (key: string) => void };
type NavigateEvent = Event & { navigationType: string; destination: { key: string; sameDocument: boolean } };

/** Covers closing the tab, reloading, and the browser's Back and Forward, which the router cannot stop. */
export function askBeforeLeaving(mayLeave: () => Promise<boolean>): () => void {
  const { navigation } = window as { navigation?: Navigation };
  const listening = new AbortController();
  const onNavigate = async (event: Event) => {
    const { navigationType, destination } = event as NavigateEvent;
    if (navigationType !== 'traverse' || !destination.sameDocument || !event.cancelable) return;
    event.preventDefault();
    if (await mayLeave()) navigation?.traverseTo(destination.key);
  };
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal: listening.signal });
  navigation?.addEventListener('navigate', onNavigate, { signal: listening.signal });
  return () => listening.abort();
}

export function takeOverBack(onBack: () => void): () => void {
  const { navigation } = window as { navigation?: Navigation };
  const onNavigate = (event: Event) => {
    if ((event as NavigateEvent).navigationType !== 'traverse' || !event.cancelable) return;
    event.preventDefault();
    onBack();
  };
  navigation?.addEventListener('navigate', onNavigate);
  return () => navigation?.removeEventListener('navigate', onNavigate);
}

export function onLeavingApp(listener: () => void): void {
  window.addEventListener('pagehide', listener);
  document.addEventListener('visibilitychange', listener);
}
