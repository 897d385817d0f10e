import { barcodeKey } from '@/domain/barcodes';
import type { Scan } from './scan';

const REPEAT_WINDOW_MS = 1500;

/** Makes the same code count once within 1.5 s. Each code has its own window. */
export class RepeatWindow {
  private readonly startedAt = new Map<string, number>();

  /** False for a repeat. A camera's repeat restarts the window, so an item held in view counts once. */
  admit({ code, source, at }: Pick<Scan, 'code' | 'source' | 'at'>): boolean {
    for (const [key, start] of this.startedAt) if (at - start >= REPEAT_WINDOW_MS) this.startedAt.delete(key);
    const key = barcodeKey(code);
    const fresh = !this.startedAt.has(key);
    if (fresh || source === 'camera') this.startedAt.set(key, at);
    return fresh;
  }

  /** For a new cart. */
  clear(): void {
    this.startedAt.clear();
  }
}
