import { create } from 'qrcode/lib/core/qrcode';
import { drawPattern, type Pattern } from './pattern';

const MARGIN = 4;

export function qrPattern(text: string): Pattern {
  const { size, data } = create(text).modules;
  const rows = Array.from({ length: size }, (_, y) => data.subarray(y * size, (y + 1) * size).join(''));
  return drawPattern('QR', rows, MARGIN, MARGIN);
}
