import type { Business } from '@/domain/contract/business';
import type { Format } from '@/domain/format';
import { html, trustedHtml, type Html } from '@/domain/html';
import { tenderedOf, vatByRate, type Receipt } from '@/domain/receipt';
import { commonStrings } from '@/locales/common';
import { receiptStrings } from '@/locales/receipt';
import { translator } from '@/locales/translate';
import { inWholePoints, type PaperSize } from '@/services/print-outcome';
import type { ReceiptPaper } from '@/stores/receipt-paper';

export interface ReceiptDetails {
  business?: Pick<Business, 'name' | 'receiptHeader' | 'receiptFooter'>;
  storeName?: string;
  cashierName?: string;
  customerName?: string;
  /** Marks a reprint. */
  copy?: boolean;
}

/** In millimetres. A thermal head prints 48 of a 58 mm roll, and 72 of an 80 mm one. */
const PAPERS = {
  '58mm': { width: 58, height: undefined, side: 5, top: 4, font: 2.9 },
  '80mm': { width: 80, height: undefined, side: 4, top: 4, font: 3.3 },
  a4: { width: 210, height: 297, side: 30, top: 20, font: 3.9 },
};
const LINE_HEIGHT = 1.35;
const LONGEST_ROLL_PAGE = 3000;

interface Row {
  text: string;
  amount?: string;
  look?: 'title' | 'centre' | 'total' | 'detail';
}

function sectionsOf(receipt: Receipt, details: ReceiptDetails, format: Format): Row[][] {
  const t = translator(receiptStrings, format.language);
  const common = translator(commonStrings, format.language);
  const { business, storeName, cashierName, customerName, copy } = details;
  const { money } = format;
  const centred = (text = ''): Row[] =>
    text ? text.split('\n').map((line) => ({ text: line, look: 'centre' })) : [];
  const title = (text: string | false | undefined): Row[] => (text ? [{ text, look: 'title' }] : []);
  const unlessZero = (text: string, amount: number, look?: Row['look']): Row[] =>
    amount === 0 ? [] : [{ text, amount: money(amount), look }];

  const sections: Row[][] = [
    [...title(business?.name), ...centred(storeName), ...centred(business?.receiptHeader)],
    [
      ...title(copy && t('copy')),
      ...title(receipt.status !== 'completed' && t(`status.${receipt.status}`)),
      { text: t('title', { number: receipt.receiptNo }) },
      { text: format.dateTime(receipt.createdAt) },
      ...(cashierName ? [{ text: t('cashier', { name: cashierName }) }] : []),
      ...(customerName ? [{ text: t('customer', { name: customerName }) }] : []),
    ],
    receipt.lines.flatMap((line): Row[] => [
      { text: line.nameSnapshot },
      {
        text: `${format.quantity(line.quantity, line.unit)} × ${money(line.unitPrice)}`,
        amount: money(line.lineTotal + line.lineDiscount),
        look: 'detail',
      },
      ...unlessZero(t('discount'), -line.lineDiscount, 'detail'),
    ]),
    [
      ...unlessZero(t('cartDiscount'), -receipt.cartDiscount),
      { text: common('total'), amount: money(receipt.total), look: 'total' },
      ...vatByRate(receipt.lines).map(({ rate, vat }) => ({
        text: t('vat', { rate: format.percent(rate) }),
        amount: money(vat),
      })),
    ],
    [
      ...tenderedOf(receipt).map(({ method, amount }) => ({
        text: common(`method.${method}`),
        amount: money(amount),
      })),
      ...unlessZero(t('change'), receipt.change),
    ],
    centred(business?.receiptFooter),
  ];
  return sections.filter((rows) => rows.length > 0);
}

/** CSS cannot size a page to its content, so a roll's length is worked out, on the generous side. */
function rollLength(sections: Row[][], { width, side, top, font }: (typeof PAPERS)[ReceiptPaper]): number {
  const perLine = (width - 2 * side) / (font * 0.72);
  let lines = sections.length + 1;
  for (const { text, amount = '', look } of sections.flat()) {
    const size = look === 'title' || look === 'total' ? 1.3 : 1;
    lines += size * Math.max(1, Math.ceil(((text.length + amount.length) * size) / perLine));
  }
  // A page wider than it is long would be printed sideways.
  return Math.min(LONGEST_ROLL_PAGE, Math.max(width + 1, Math.ceil(lines * font * LINE_HEIGHT + 2 * top)));
}

export function receiptPage(
  receipt: Receipt,
  details: ReceiptDetails,
  paper: ReceiptPaper,
  format: Format,
): { page: Html; size: PaperSize } {
  const sections = sectionsOf(receipt, details, format);
  const { width, side, top, font, height = rollLength(sections, PAPERS[paper]) } = PAPERS[paper];
  const style = `
    @page { size: ${width}mm ${height}mm; margin: ${top}mm 0 }
    body { margin: 0 auto; width: ${width - 2 * side}mm; color: #000; font: ${font}mm/${LINE_HEIGHT} Arial, sans-serif }
    section + section { margin-top: 0.5em; padding-top: 0.5em; border-top: 1px dashed }
    p { display: flex; justify-content: space-between; gap: 0.6em; margin: 0; min-height: 1em; break-inside: avoid }
    span { overflow-wrap: anywhere }
    span + span { flex: none }
    .title, .centre { justify-content: center; text-align: center }
    .title, .total { font-size: 1.3em; font-weight: bold }
    .detail { padding-left: 0.8em; break-before: avoid }`;
  const row = ({ text, amount, look }: Row) =>
    html`<p class="${look}"><span>${text}</span>${amount && html`<span>${amount}</span>`}</p>`;
  const page = html`<!doctype html>
    <html lang="${format.language}">
      <head>
        <meta charset="utf-8" />
        <title>${receipt.receiptNo}</title>
        ${trustedHtml(`<style>${style}</style>`)}
      </head>
      <body>
        ${sections.map((rows) => html`<section>${rows.map(row)}</section>`)}
      </body>
    </html>`;
  return { page, size: inWholePoints({ width, height }) };
}
