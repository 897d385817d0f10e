/** `handed-over` means that the system's dialog opened and does not say what the user did there. */
export type PrintOutcome = 'printed' | 'handed-over' | 'cancelled' | 'failed';

/** Paper size in points, for phones. Browsers take it from the page's `@page` rule. */
export interface PaperSize {
  width?: number;
  height?: number;
}
