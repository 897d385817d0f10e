/** A phone sends keys only to a focused field, so there `ScanCatcher` and `useScanGuard` do the listening. */
export function watchKeyboard(): void {}
