import { CODE128 } from 'jsbarcode/bin/barcodes/CODE128';
import { EAN13, EAN8, UPC } from 'jsbarcode/bin/barcodes/EAN_UPC';
import { isGtin } from '@/domain/barcodes';
import { drawPattern, type Pattern } from './pattern';

const MARGIN = 11;
const ENCODERS = { 'EAN-13': EAN13, 'EAN-8': EAN8, 'UPC-A': UPC, Code128: CODE128 };
const GTIN_FORMATS: Record<number, keyof typeof ENCODERS> = { 8: 'EAN-8', 12: 'UPC-A', 13: 'EAN-13' };

/** A valid GTIN in its own format, and other ASCII as Code128. Bars cannot hold the rest. */
export function barPattern(code: string): Pattern | undefined {
  if (!/^[ -~]+$/.test(code)) return undefined;
  const format = (isGtin(code) && GTIN_FORMATS[code.length]) || 'Code128';
  const { data } = new ENCODERS[format](code, { flat: true }).encode();
  return drawPattern(format, [data], MARGIN, 0);
}
