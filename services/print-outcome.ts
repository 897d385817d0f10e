/** `handed-over` means that the system's dialog opened and does not say what the user did there. */
export type PrintOutcome = 'printed' | 'handed-over' | 'cancelled' | 'failed';

/** Paper size in points, for phones. Browsers take it from the page's `@page` rule. */
export interface PaperSize {
  width?: number;
  height?: number;
}

export const POINTS_PER_MM = 72 / 25.4;

export function inWholePoints(millimetres: { width: number; height: number }): PaperSize {
  return {
    width: Math.round(millimetres.width * POINTS_PER_MM),
    height: Math.round(millimetres.height * POINTS_PER_MM),
  };
}
