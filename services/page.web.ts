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

export function askBeforeClosing(): () => void {
  const ask = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
