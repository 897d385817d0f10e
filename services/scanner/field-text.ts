import { FAST_KEY_GAP_MS } from '@/domain/scan/keystrokes';
import { splitTimes } from '@/domain/scan/scan';
import type { ScanFieldPort } from './hub';

const BURST_OVER_MS = 80;
/** Digits are more often a code than a search, so they wait out a slow scanner too. */
const DIGITS_OVER_MS = 250;

/** The scan field's text. It reports a person's search at once, and waits out a scanner's keys. */
export class ScanFieldText implements ScanFieldPort {
  private current = '';
  private query = '';
  private changedAt = -Infinity;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private onSearch: ((query: string) => void) | undefined;

  constructor(private readonly show: (text: string) => void) {}

  reportSearchTo(onSearch: ((query: string) => void) | undefined): () => void {
    this.onSearch = onSearch;
    return () => (this.onSearch = undefined);
  }

  text(): string {
    return this.current;
  }

  clear(): void {
    this.change('');
  }

  change(text: string): void {
    const inBurst = performance.now() - this.changedAt <= FAST_KEY_GAP_MS;
    this.current = text;
    this.show(text);

    clearTimeout(this.timer);
    const query = splitTimes(text).rest.trim();
    if (/^\d+$/.test(query)) this.timer = setTimeout(() => this.report(query), DIGITS_OVER_MS);
    else if (query && inBurst) this.timer = setTimeout(() => this.report(query), BURST_OVER_MS);
    else this.report(query);
    this.changedAt = performance.now();
  }

  private report(query: string): void {
    if (query === this.query) return;
    this.query = query;
    this.onSearch?.(query);
  }
}
