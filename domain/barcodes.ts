import type { Milli } from './quantity';

export const DEFAULT_SCALE_PREFIXES = ['27', '28'];
const INTERNAL_PREFIX = '29';

export function checkDigit(digits: string): number {
  let total = 0;
  for (let index = digits.length - 1, weight = 3; index >= 0; index--, weight = 4 - weight) {
    total += (digits.charCodeAt(index) - 48) * weight;
  }
  return (10 - (total % 10)) % 10;
}

export function isGtin(code: string): boolean {
  return /^(\d{8}|\d{12,14})$/.test(code) && checkDigit(code.slice(0, -1)) === Number(code.slice(-1));
}

/** What makes two codes the same: a valid GTIN in its 14-digit form, and any other code as it is. */
export function barcodeKey(code: string): string {
  return isGtin(code) ? code.padStart(14, '0') : code;
}

export function internalCode(counter: number): string {
  const digits = INTERNAL_PREFIX + String(counter).padStart(10, '0');
  return digits + checkDigit(digits);
}

const SYMBOLOGY_ID = /^\][A-Za-z]\d/;
const GS1_ELEMENTS = /^\u001d?(?:01|\(01\))(\d{14})/;
const GS1_LINK = /^https?:\/\/[^?#]*?\/01\/(\d{8}|\d{12,14})(?:[/?#]|$)/i;

/** A key that a scan may stand for, and the weight that it carries if it is a scale label. */
export interface ScanReading {
  key: string;
  weight?: Milli;
}

/** Every way to read a scan, in look-up order: the code or its GTIN, a GTIN in a GS1 code, a scale label. */
export function readingsOf(scan: string, scalePrefixes: readonly string[]): ScanReading[] {
  const readings: ScanReading[] = [{ key: barcodeKey(scan) }];
  const code = scan.replace(SYMBOLOGY_ID, '');
  if (code !== scan) readings.push({ key: barcodeKey(code) });

  const embedded = (GS1_ELEMENTS.exec(code) ?? GS1_LINK.exec(code))?.[1];
  if (embedded && isGtin(embedded)) readings.push({ key: barcodeKey(embedded) });

  if (code.length === 13 && scalePrefixes.includes(code.slice(0, 2)) && isGtin(code)) {
    const weight = Number(code.slice(7, 12));
    readings.push({ key: code.slice(0, 7), weight }, { key: code.slice(2, 7), weight });
  }
  return readings;
}
