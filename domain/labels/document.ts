import { html, trustedHtml, type Html } from '@/domain/html';
import { LINE_HEIGHT, type Box, type LabelDesign, type LabelText } from './design';
import { labelsPerPage, slotOn, type LabelPaper } from './papers';

export interface LabelRun {
  design: LabelDesign;
  copies: number;
}

/** One list of labels for each page. */
export function paginate(runs: readonly LabelRun[], paper: LabelPaper): LabelDesign[][] {
  const labels = runs.flatMap(({ design, copies }) => Array<LabelDesign>(copies).fill(design));
  const each = labelsPerPage(paper);
  return Array.from({ length: Math.ceil(labels.length / each) }, (_, page) =>
    labels.slice(page * each, (page + 1) * each),
  );
}

const mm = (length: number): string => `${Number(length.toFixed(3))}mm`;
const placed = ({ x, y, width, height }: Box): string =>
  `left:${mm(x)};top:${mm(y)};width:${mm(width)};height:${mm(height)}`;

function textOf(part: LabelText): Html {
  const style = `${placed(part)};font-size:${mm(part.fontSize)};-webkit-line-clamp:${part.lines}`;
  return html`<p class="${part.bold ? 'bold' : ''}" style="${style}">${part.text}</p>`;
}

function labelOf({ texts, symbol }: LabelDesign): Html {
  const { columns, rows, path } = symbol.pattern;
  return html`${texts.map(textOf)}<svg
      style="${placed(symbol)}"
      viewBox="0 0 ${columns} ${rows}"
      preserveAspectRatio="none"
    >
      <path d="${path}" />
    </svg>`;
}

// A page is a little short of the paper, so that rounding never spills it onto a blank one.
const styleFor = ({ page }: LabelPaper): Html =>
  trustedHtml(`<style>
    @page { size: ${mm(page.width)} ${mm(page.height)}; margin: 0 }
    body { margin: 0; color: #000; font-family: Helvetica, Arial, sans-serif }
    section { position: relative; overflow: hidden; width: ${mm(page.width)}; height: ${mm(page.height - 0.5)} }
    section + section { break-before: page }
    div, p, svg { position: absolute }
    p { display: -webkit-box; -webkit-box-orient: vertical; margin: 0; overflow: hidden; overflow-wrap: anywhere;
        line-height: ${LINE_HEIGHT}; text-align: center }
    .bold { font-weight: bold }
  </style>`);

export function labelDocument(runs: readonly LabelRun[], paper: LabelPaper, title: string): Html {
  const drawn = new Map(runs.map(({ design }) => [design, labelOf(design)]));
  const pages = paginate(runs, paper).map((labels) => {
    const slots = labels.map((design, index) => {
      const style = placed({ ...slotOn(paper, index), ...paper.label });
      return html`<div style="${style}">${drawn.get(design)}</div>`;
    });
    return html`<section>${slots}</section>`;
  });
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${styleFor(paper)}
      </head>
      <body>
        ${pages}
      </body>
    </html>`;
}
