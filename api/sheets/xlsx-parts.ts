import type { Entry } from 'yauzl';
import { Refusal } from '@/domain/refusal';
import { unpacksTooLarge } from './rows';

const MOST_PARTS = 10_000;
const MOST_UNPACKED = 128 * 2 ** 20;
/** No real element is this long, and the parser would hold all of it. */
const LONGEST_ELEMENT = 2 ** 20;

export interface XmlHandlers {
  open?(tag: string, attributes: Record<string, string>): void;
  /** `text` is what the element directly ends with. */
  close?(tag: string, text: string): void;
}

/** Streams one XML part of a workbook through the handlers. A part that is absent is skipped. */
export type WalkPart = (path: string, handlers: XmlHandlers) => Promise<void>;

const withoutPrefix = (name: string): string => name.slice(name.indexOf(':') + 1);

export async function openWorkbook(file: Buffer): Promise<WalkPart> {
  const [{ fromBufferPromise }, { SaxesParser }] = await Promise.all([import('yauzl'), import('saxes')]);
  const zip = await fromBufferPromise(file);
  if (zip.entryCount > MOST_PARTS) throw new Refusal('file_unreadable');
  const parts = new Map<string, Entry>();
  for await (const entry of zip.eachEntry()) parts.set(entry.fileName, entry);
  let unpacked = 0;

  return async (path, handlers) => {
    const part = parts.get(path);
    if (!part) return;
    // The zip reader fails a part that outgrows its stated size, so the size can be trusted.
    unpacked += part.uncompressedSize;
    if (unpacked > MOST_UNPACKED) throw unpacksTooLarge();

    const parser = new SaxesParser({ xmlns: false, position: false });
    let [text, sinceClose] = ['', 0];
    parser.on('opentag', ({ name, attributes }) => {
      text = '';
      handlers.open?.(withoutPrefix(name), attributes);
    });
    parser.on('text', (more) => (text += more));
    parser.on('cdata', (more) => (text += more));
    parser.on('closetag', ({ name }) => {
      handlers.close?.(withoutPrefix(name), text);
      [text, sinceClose] = ['', 0];
    });
    const decoder = new TextDecoder();
    for await (const chunk of await zip.openReadStreamPromise(part)) {
      parser.write(decoder.decode(chunk, { stream: true }));
      sinceClose += chunk.length;
      if (sinceClose > LONGEST_ELEMENT + chunk.length) throw unpacksTooLarge();
    }
    parser.close();
  };
}
