import { expect, test } from 'vitest';
import { designLabel } from './design';
import { labelDocument, paginate } from './document';
import { LABEL_PAPERS, labelsPerPage, slotOn } from './papers';

const A4 = LABEL_PAPERS['a4-24'];
const labelFor = (code, paper = A4, name = 'Milk') =>
  designLabel({ name, price: '₺999,999,999.99 / kg', code }, paper);

const FORMATS = [
  ['8690000000012', 'EAN-13'],
  ['48512343', 'EAN-8'],
  ['050000463916', 'UPC-A'],
  ['8690000000013', 'Code128'],
  ['Mini-12.5', 'Code128'],
  ['ÇAY-500', 'QR'],
  ['https://example.com/01/08690000000012/10/AB1', 'QR'],
];

test.each(FORMATS)('%s is drawn as %s', (code, format) => {
  expect(labelFor(code).symbol.pattern.format).toBe(format);
});

test.each(Object.entries(LABEL_PAPERS))(
  'on %s everything fits, and nothing covers the barcode',
  (_, paper) => {
    const last = slotOn(paper, labelsPerPage(paper) - 1);
    expect(last.x + paper.label.width).toBeLessThanOrEqual(paper.page.width);
    expect(last.y + paper.label.height).toBeLessThanOrEqual(paper.page.height);
    const shared = (start, length, otherStart, otherLength) =>
      Math.max(0, Math.min(start + length, otherStart + otherLength) - Math.max(start, otherStart));
    for (const [code] of FORMATS) {
      const { texts, symbol } = labelFor(code, paper);
      for (const { x, y, width, height } of [...texts, symbol]) {
        expect(
          Math.min(x, y, paper.label.width - x - width, paper.label.height - y - height),
        ).toBeGreaterThan(0);
      }
      for (const { x, y, width, height } of texts) {
        expect(
          shared(x, width, symbol.x, symbol.width) * shared(y, height, symbol.y, symbol.height),
        ).toBeCloseTo(0);
      }
    }
  },
);

test('a code too long for a small label is refused there, and fits a larger one', () => {
  expect(labelFor('ş'.repeat(256), LABEL_PAPERS['a4-65'])).toBeUndefined();
  expect(labelFor('ş'.repeat(256))).toBeDefined();
});

test('80 labels at 24 a sheet make 4 pages', () => {
  const runs = [50, 30].map((copies) => ({ design: labelFor('48512343'), copies }));
  expect(paginate(runs, A4).map((page) => page.length)).toEqual([24, 24, 24, 8]);
});

test('a name and a code stay text in the printed page', () => {
  const design = labelFor('<i>1', A4, '<img src=x onerror=alert(1)>');
  expect(labelDocument([{ design, copies: 1 }], A4, 'Labels').toString()).not.toMatch(/<img|<i>/);
});
