export type BarcodeFormat = 'EAN-13' | 'EAN-8' | 'UPC-A' | 'Code128' | 'QR';

/** A barcode on a grid of its narrowest bars or squares, with the blank margins that a reader needs. */
export interface Pattern {
  format: BarcodeFormat;
  columns: number;
  rows: number;
  /** SVG path data for the dark parts. */
  path: string;
}

/** `rows` are strings of 1 for dark and 0 for light. */
export function drawPattern(
  format: BarcodeFormat,
  rows: readonly string[],
  side: number,
  top: number,
): Pattern {
  const runs = rows.flatMap((row, y) =>
    [...row.matchAll(/1+/g)].map(
      ({ 0: { length }, index }) => `M${index + side} ${y + top}h${length}v1h-${length}z`,
    ),
  );
  return {
    format,
    columns: (rows[0]?.length ?? 0) + side * 2,
    rows: rows.length + top * 2,
    path: runs.join(''),
  };
}
