export function onSavedElsewhere(listener: (key: string) => void): void {
  window.addEventListener('storage', ({ key }) => key && listener(key));
}

export function onLeavingApp(listener: () => void): void {
  window.addEventListener('pagehide', listener);
  document.addEventListener('visibilitychange', listener);
}
