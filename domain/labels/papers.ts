// Lengths are in millimetres.

export interface Size {
  width: number;
  height: number;
}

/** A grid of labels, centred on its page. A roll has one label a page. */
export interface LabelPaper {
  page: Size;
  label: Size;
  columns: number;
  rows: number;
  columnGap: number;
}

const sheet = (
  columns: number,
  rows: number,
  width: number,
  height: number,
  columnGap: number,
): LabelPaper => ({
  page: { width: 210, height: 297 },
  label: { width, height },
  columns,
  rows,
  columnGap,
});

const roll = (width: number, height: number): LabelPaper => ({
  page: { width, height },
  label: { width, height },
  columns: 1,
  rows: 1,
  columnGap: 0,
});

export const LABEL_PAPERS = {
  'a4-24': sheet(3, 8, 63.5, 33.9, 2.5),
  'a4-24-edge': sheet(3, 8, 70, 37, 0),
  'a4-21': sheet(3, 7, 63.5, 38.1, 2.5),
  'a4-40': sheet(4, 10, 52.5, 29.7, 0),
  'a4-65': sheet(5, 13, 38.1, 21.2, 2.5),
  'roll-58x40': roll(58, 40),
  'roll-50x30': roll(50, 30),
  'roll-40x20': roll(40, 20),
};
export type LabelPaperId = keyof typeof LABEL_PAPERS;

export function labelsPerPage({ columns, rows }: LabelPaper): number {
  return columns * rows;
}

export function isRoll(paper: LabelPaper): boolean {
  return labelsPerPage(paper) === 1;
}

/** The top left corner of a page's nth label. */
export function slotOn(
  { page, label, columns, rows, columnGap }: LabelPaper,
  index: number,
): { x: number; y: number } {
  const pitch = label.width + columnGap;
  return {
    x: (page.width - columns * pitch + columnGap) / 2 + (index % columns) * pitch,
    y: (page.height - rows * label.height) / 2 + Math.floor(index / columns) * label.height,
  };
}
