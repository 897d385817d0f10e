import type { DailySummary } from '@/domain/contract/summary';
import type { CsvRows } from '@/domain/csv';
import { html, trustedHtml, type Html } from '@/domain/html';
import { cellText, isZero, type Line, type Section, type Wording } from './section';
import { sectionsOf } from './sections';

/** In millimetres. A roll is cut into pages of A4's length. */
export const SUMMARY_PAPERS = {
  '80mm': { width: 80, height: 297, side: 4, top: 4, columns: 1 },
  a4: { width: 210, height: 297, side: 15, top: 15, columns: 2 },
};
export type SummaryPaper = keyof typeof SUMMARY_PAPERS;

function headingOf(summary: DailySummary, place: string, { t, common, format }: Wording): string[] {
  return [
    common('section.summary'),
    place,
    format.day(summary.date, 'long'),
    t('asOf', { when: format.dateTime(summary.computedAt) }),
    ...(summary.ownOnly ? [t('ownOnly')] : []),
    ...(summary.salesCount === 0 ? [common('noSales')] : []),
  ];
}

const notesOf = ({ notes = [], verdict }: Section): string[] => (verdict ? [...notes, verdict.label] : notes);

export function summaryCsv(summary: DailySummary, place: string, words: Wording): CsvRows {
  return [
    ...headingOf(summary, place, words).map((text) => [text]),
    ...sectionsOf(summary, words).flatMap((section) => [
      [],
      [section.title, ...(section.columns ?? [])],
      ...notesOf(section).map((note) => [note]),
      ...section.lines.map(({ label, cells, hint }) => [
        label,
        ...cells.map(({ value }) => value),
        ...(hint ? [hint] : []),
      ]),
    ]),
  ];
}

export function summaryPage(summary: DailySummary, place: string, words: Wording, paper: SummaryPaper): Html {
  const { format } = words;
  const { width, height, side, top, columns } = SUMMARY_PAPERS[paper];
  const [title, ...heading] = headingOf(summary, place, words);
  const style = `
    @page { size: ${width}mm ${height}mm; margin: ${top}mm 0 }
    body { margin: 0 auto; width: ${width - 2 * side}mm; color: #000; font: 3.3mm/1.4 Arial, sans-serif; overflow-wrap: anywhere }
    main { columns: ${columns}; column-gap: 10mm; margin-top: 3mm }
    section { break-inside: avoid; padding: 2mm 0; border-top: 1px dashed }
    h1, h2, p { margin: 0 }
    h1 { font-size: 1.5em }
    h2 { font-size: 1.15em }
    p { display: flex; justify-content: space-between; gap: 0.6em }
    span + span { flex: none }
    .total { font-weight: bold }
    .detail { padding-left: 0.8em; font-size: 0.9em }`;
  const row = (look: string, text?: string, amount?: string): Html =>
    html`<p class="${look}"><span>${text}</span> <span>${amount}</span></p>`;
  const rowsOf = ({ label, hint, cells, total }: Line, names: string[] = []) => [
    cells.slice(0, 1).map((cell) => row(total ? 'total' : '', label, cellText(cell, format))),
    hint && row('detail', hint),
    cells.map(
      (cell, index) => index > 0 && !isZero(cell) && row('detail', names[index], cellText(cell, format)),
    ),
  ];
  const sections = sectionsOf(summary, words).map(
    (section) =>
      html`<section>
        <h2>${section.title}</h2>
        ${notesOf(section).map((note) => row('', note))}
        ${section.lines.map((line) => rowsOf(line, section.columns))}
      </section>`,
  );
  return html`<!doctype html>
    <html lang="${format.language}">
      <head>
        <meta charset="utf-8" />
        <title>${title} ${summary.date}</title>
        ${trustedHtml(`<style>${style}</style>`)}
      </head>
      <body>
        <h1>${title}</h1>
        ${heading.map((text) => row('', text))}
        <main>${sections}</main>
      </body>
    </html>`;
}
