const PATTERNS_MS = { tap: [15], success: [30], warning: [40, 60, 40], error: [80, 60, 80] };

export function haptic(feel: keyof typeof PATTERNS_MS): void {
  navigator.vibrate?.(PATTERNS_MS[feel]);
}
