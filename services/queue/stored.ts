import type { QueueKind } from '@/domain/contract/refused-items';
import type { QueueItem } from './item';

const FORMAT = 1;

type Fields = Record<string, unknown>;
type StoredLine = [productId: unknown, quantity: unknown, unitPrice: unknown, rest?: Fields];

/**
 * A stored format: later versions must go on reading it. It is a list that repeats nothing, because a browser
 * holds about 5 MB and Android 6 MB, and 5,000 sales with named fields would fill either.
 */
type Stored = [
  format: typeof FORMAT,
  kind: QueueKind,
  order: number,
  at: number,
  amount: number,
  makerId: string,
  makerName: string,
  storeId: string,
  path: string,
  fields: Fields,
  lines: StoredLine[] | null,
  refusal?: QueueItem['refusal'],
];

function packLine({ productId, quantity, unitPrice, ...rest }: Fields): StoredLine {
  return Object.keys(rest).length > 0
    ? [productId, quantity, unitPrice, rest]
    : [productId, quantity, unitPrice];
}

/** The text to keep under the item's ref. */
export function packItem(item: QueueItem): string {
  const { kind, order, at, amount, makerId, makerName, storeId, path, body, refusal } = item;
  const fields: Fields = { ...body, clientRef: undefined };
  const lines = kind === 'sale' ? (body.lines as Fields[]).map(packLine) : null;
  if (lines) fields.lines = fields.storeId = undefined;
  const stored: Stored = [FORMAT, kind, order, at, amount, makerId, makerName, storeId, path, fields, lines];
  return JSON.stringify(refusal ? [...stored, refusal] : stored);
}

/** Undefined for what this version cannot read, which stays on the device untouched and stops nothing else. */
export function unpackItem(ref: string, text: string | null): QueueItem | undefined {
  try {
    const [format, kind, order, at, amount, makerId, makerName, storeId, path, fields, packed, refusal] =
      JSON.parse(text ?? '[]') as Stored;
    if (format !== FORMAT) return undefined;
    const lines = packed?.map(([productId, quantity, unitPrice, rest]) => ({
      productId,
      quantity,
      unitPrice,
      ...rest,
    }));
    const body = { ...fields, clientRef: ref, ...(lines && { storeId, lines }) };
    return { ref, kind, order, at, amount, makerId, makerName, storeId, path, body, refusal };
  } catch {
    return undefined;
  }
}
