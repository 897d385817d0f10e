import { barPattern } from './bar-pattern';
import { isRoll, type LabelPaper, type Size } from './papers';
import type { Pattern } from './pattern';
import { qrPattern } from './qr-pattern';

// Where each part of a label goes, in millimetres. The preview and the printed page both draw this.

export interface Box extends Size {
  x: number;
  y: number;
}

export interface LabelText extends Box {
  text: string;
  fontSize: number;
  lines: number;
  bold: boolean;
}

export interface LabelContent {
  name: string;
  price: string;
  code: string;
}

export interface LabelDesign {
  texts: LabelText[];
  symbol: Box & { pattern: Pattern };
}

export const LINE_HEIGHT = 1.2;
/** The narrowest bar that ordinary printers and scanners manage. */
const NARROWEST = 0.25;
const WIDEST = 0.375;
/** A dot of a 203 dpi roll printer. Bars that are not whole dots print unevenly. */
const ROLL_DOT = 0.125;
/** A generous width for a character, as a share of the font size. */
const CHARACTER_WIDTH = 0.66;

function textAt(
  at: Omit<Box, 'height'>,
  text: string,
  fontSize: number,
  lines: number,
  bold = false,
): LabelText {
  return { ...at, height: fontSize * LINE_HEIGHT * lines, text, fontSize, lines, bold };
}

/** A price shrinks rather than lose a digit. */
function priceAt(at: Omit<Box, 'height'>, price: string, fontSize: number): LabelText {
  return textAt(at, price, Math.min(fontSize, at.width / (price.length * CHARACTER_WIDTH)), 1, true);
}

function withBars(
  { name, price, code }: LabelContent,
  pattern: Pattern,
  width: number,
  area: Box,
): LabelDesign {
  const row = (y: number): Omit<Box, 'height'> => ({ x: area.x, y, width: area.width });
  const title = textAt(row(area.y), name, area.height * 0.1, 2);
  const amount = priceAt(row(title.y + title.height), price, area.height * 0.19);
  const digitsSize = Math.min(area.height * 0.09, area.width / (code.length * CHARACTER_WIDTH));
  const digits = textAt(row(area.y + area.height - digitsSize * LINE_HEIGHT), code, digitsSize, 1);
  const y = amount.y + amount.height + area.height * 0.02;
  return {
    texts: [title, amount, digits],
    symbol: { pattern, x: area.x + (area.width - width) / 2, y, width, height: digits.y - y },
  };
}

function withSquare({ name, price }: LabelContent, pattern: Pattern, side: number, area: Box): LabelDesign {
  const row = (y: number): Omit<Box, 'height'> => ({ x: area.x + side, y, width: area.width - side });
  return {
    texts: [
      textAt(row(area.y + area.height * 0.1), name, area.height * 0.1, 4),
      priceAt(row(area.y + area.height * 0.65), price, area.height * 0.19),
    ],
    symbol: { pattern, x: area.x, y: area.y + (area.height - side) / 2, width: side, height: side },
  };
}

/** Bars where the code fits as bars, and otherwise QR. Undefined when even that would be too fine to read. */
export function designLabel(content: LabelContent, paper: LabelPaper): LabelDesign | undefined {
  const { width, height } = paper.label;
  const inset = height * 0.07;
  const area = { x: inset, y: inset, width: width - inset * 2, height: height - inset * 2 };
  const fitted = ({ columns }: Pattern, room: number, widest: number): number | undefined => {
    const exact = Math.min(widest, room / columns);
    const unit = isRoll(paper) ? Math.floor(exact / ROLL_DOT) * ROLL_DOT : exact;
    return unit >= NARROWEST ? unit * columns : undefined;
  };

  const bars = barPattern(content.code);
  const barsWidth = bars && fitted(bars, area.width, WIDEST);
  if (bars && barsWidth) return withBars(content, bars, barsWidth, area);
  const square = qrPattern(content.code);
  const side = fitted(square, Math.min(area.height, area.width / 2), Infinity);
  return side ? withSquare(content, square, side, area) : undefined;
}
