import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import type Papa from 'papaparse';
import { Refusal } from '@/domain/refusal';
import { HEADER_ROWS, RowCollector, type IsWanted, type SheetRow } from './rows';

// A few words cannot tell Turkish from Western Windows text. Windows-1254 reads both, bar Icelandic letters.
const ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'cp1254'];
const SEPARATORS = [';', '\t', ',', '|'];
/** Excel obeys this first line and does not show it as a row. */
const SEPARATOR_LINE = /^"?sep=."?\n/i;
const CHUNK = 64 * 1024;
const LONGEST_ROW = 4 * CHUNK;

async function textOf(file: Buffer): Promise<string> {
  const { chardet } = await import('jschardet');
  const options = {
    includeEncodings: ENCODINGS,
    noMatchEncoding: 'utf-8',
    compatNames: false,
    maxBytes: file.length,
  };
  const label = String(chardet.detect(file, options).encoding).replace('16-', '16');
  try {
    return new TextDecoder(label, { fatal: true }).decode(file);
  } catch {
    throw new Refusal('file_unreadable');
  }
}

/** A title above the header, or decimal commas, mislead a guess that only counts separators. */
function separatorOf(papa: typeof Papa, text: string, isWanted: IsWanted): string {
  const parseStart = (delimiter?: string): Papa.ParseResult<string[]> =>
    papa.parse(text.slice(0, CHUNK), {
      delimiter,
      delimitersToGuess: SEPARATORS,
      skipEmptyLines: 'greedy',
      preview: HEADER_ROWS * 10,
    });
  const givesWanted = (delimiter: string): boolean =>
    isWanted(parseStart(delimiter).data.map((cells, number) => ({ number, cells })));
  return SEPARATORS.find(givesWanted) ?? parseStart().meta.delimiter;
}

export async function readCsv(file: Buffer, isWanted: IsWanted): Promise<SheetRow[]> {
  const { default: papa } = await import('papaparse');
  const text = (await textOf(file)).replace(/\r\n?/g, '\n').replace(SEPARATOR_LINE, '');
  const collector = new RowCollector();
  let [rowNumber, parsedUpTo] = [0, 0];
  const brokenRow = (): Refusal => new Refusal('file_row_broken', { row: rowNumber + 1 });

  async function* chunks(): AsyncGenerator<string> {
    for (let start = 0; start < text.length; start += CHUNK) {
      if (start - parsedUpTo > LONGEST_ROW) throw brokenRow();
      yield text.slice(start, start + CHUNK);
      await letOthersRun();
    }
  }

  const stream = Readable.from(chunks());
  await new Promise((complete, error) =>
    papa.parse<string[]>(stream, {
      delimiter: separatorOf(papa, text, isWanted),
      newline: '\n',
      step({ data, errors, meta }) {
        // A stray quotation mark swallows the rows after it, so nothing past it can be trusted.
        if (errors.length > 0) throw brokenRow();
        parsedUpTo = meta.cursor;
        collector.add(++rowNumber, data);
      },
      complete,
      error,
    }),
  ).finally(() => stream.destroy());
  return collector.rows;
}
