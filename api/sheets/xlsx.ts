import { DAY } from '@/domain/day';
import { Refusal } from '@/domain/refusal';
import {
  HEADER_ROWS,
  MOST_COLUMNS,
  RowCollector,
  unpacksTooLarge,
  type Cell,
  type IsWanted,
  type SheetRow,
} from './rows';
import { openWorkbook, type WalkPart } from './xlsx-parts';

const MOST_SHARED_TEXTS = 1_500_000;
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);

/** The built-in number formats that change what a number means: percentages, dates and times. */
function builtInFormat(id: number): string {
  if (id === 9 || id === 10) return '0%';
  return (id >= 14 && id <= 22) || (id >= 45 && id <= 47) ? 'd' : '';
}

const unescaped = (text: string): string =>
  text.replace(/_x([\dA-F]{4})_/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

/** The parts of the visible sheets, in tab order. */
async function sheetPaths(walk: WalkPart): Promise<string[]> {
  const targets = new Map<string | undefined, string>();
  await walk('xl/_rels/workbook.xml.rels', {
    open: (_, { Id, Target = '' }) =>
      targets.set(Id, Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`),
  });
  const paths: string[] = [];
  await walk('xl/workbook.xml', {
    open(tag, attributes) {
      if (tag !== 'sheet' || /hidden/i.test(attributes.state ?? '')) return;
      const link = Object.entries(attributes).find(([name]) => name.endsWith(':id'));
      paths.push(targets.get(link?.[1]) ?? '');
    },
  });
  if (paths.length === 0) throw new Refusal('file_unreadable');
  return paths;
}

/** Each cell style's number format, without its literal text and colours. */
async function styleFormats(walk: WalkPart): Promise<string[]> {
  const custom = new Map<string, string>();
  const formats: string[] = [];
  let inCellStyles = false;
  await walk('xl/styles.xml', {
    open(tag, { numFmtId = '0', formatCode = '' }) {
      if (tag === 'numFmt')
        custom.set(numFmtId, formatCode.slice(0, 255).replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, ''));
      if (tag === 'cellXfs') inCellStyles = true;
      if (tag === 'xf' && inCellStyles) formats.push(custom.get(numFmtId) ?? builtInFormat(Number(numFmtId)));
    },
    close: (tag) => (inCellStyles &&= tag !== 'cellXfs'),
  });
  return formats;
}

async function sharedTexts(walk: WalkPart): Promise<string[]> {
  const texts: string[] = [];
  let runs = '';
  await walk('xl/sharedStrings.xml', {
    close(tag, text) {
      if (tag === 't') runs += text;
      if (tag !== 'si') return;
      if (texts.push(unescaped(runs)) > MOST_SHARED_TEXTS) throw unpacksTooLarge();
      runs = '';
    },
  });
  return texts;
}

/** What the user sees: a code with its leading zeros, a percentage, or a date that must not pass as a price. */
function shownNumber(value: number, format: string): Cell {
  if (/^0{2,}$/.test(format) && Number.isSafeInteger(value))
    return String(value).padStart(format.length, '0');
  if (format.includes('%')) return `${Number((value * 100).toPrecision(15))}%`;
  if (/[dmyh]/i.test(format)) return new Date(EXCEL_EPOCH + value * DAY).toJSON()?.slice(0, 10) ?? '#VALUE!';
  return value;
}

function columnOf(address: string): number {
  let column = 0;
  for (const letter of address.replace(/\d+$/, '')) column = column * 26 + letter.charCodeAt(0) - 64;
  return column - 1;
}

async function readRows(
  walk: WalkPart,
  path: string,
  texts: string[],
  formats: string[],
): Promise<SheetRow[]> {
  const collector = new RowCollector();
  let [rowNumber, column, stored] = [0, -1, ''];
  let cells: Cell[] = [];
  let cell: Record<string, string> = {};

  function value(): Cell {
    if (cell.t === 's') return texts[Number(stored)] ?? '';
    if ((cell.t ?? 'n') !== 'n' || !Number.isFinite(Number(stored))) return unescaped(stored);
    return shownNumber(Number(stored), formats[Number(cell.s ?? 0)] ?? '');
  }

  await walk(path, {
    open(tag, attributes) {
      if (tag === 'row') [rowNumber, column, cells] = [Number(attributes.r) || rowNumber + 1, -1, []];
      if (tag === 'c')
        [cell, column, stored] = [attributes, attributes.r ? columnOf(attributes.r) : column + 1, ''];
    },
    close(tag, text) {
      if (tag === 'v' || tag === 't') stored += text;
      else if (tag === 'c' && stored !== '' && column < MOST_COLUMNS) cells[column] = value();
      else if (tag === 'row') collector.add(rowNumber, cells);
    },
  });
  // A workbook stores no empty cells, so a header would stop short of a last column that has no title.
  const width = collector.rows.reduce((widest, row) => Math.max(widest, row.cells.length), 0);
  for (const row of collector.rows.slice(0, HEADER_ROWS))
    row.cells = Array.from({ length: width }, (_, index) => row.cells[index] ?? '');
  return collector.rows;
}

/** The first wanted sheet, or else the first that holds anything. */
export async function readXlsx(file: Buffer, isWanted: IsWanted): Promise<SheetRow[]> {
  try {
    const walk = await openWorkbook(file);
    const [paths, texts, formats] = [
      await sheetPaths(walk),
      await sharedTexts(walk),
      await styleFormats(walk),
    ];
    let first: SheetRow[] = [];
    for (const path of paths) {
      const rows = await readRows(walk, path, texts, formats);
      if (isWanted(rows)) return rows;
      if (first.length === 0) first = rows;
    }
    return first;
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('file_unreadable');
  }
}
