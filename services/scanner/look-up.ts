import { DEFAULT_SCALE_PREFIXES } from '@/domain/barcodes';
import type { ScanMatch } from '@/domain/catalogue';
import type { Scan } from '@/domain/scan/scan';
import { till } from '@/services/device';

/** The product that a scan stands for, with a scale label's weight. It reads the till's own copy: no network. */
export function lookUpScan({ spellings }: Pick<Scan, 'spellings'>): ScanMatch | undefined {
  const { catalogue, settings } = till.replica.state.getState();
  const scalePrefixes = settings?.business.scalePrefixes ?? DEFAULT_SCALE_PREFIXES;
  for (const spelling of spellings) {
    const match = catalogue.lookUp(spelling, scalePrefixes);
    if (match) return match;
  }
  return undefined;
}

export function isKnownCode(code: string): boolean {
  return lookUpScan({ spellings: [code] }) !== undefined;
}
