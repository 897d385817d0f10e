import { readCsv } from './csv';
import type { IsWanted, SheetRow } from './rows';
import { readXlsx } from './xlsx';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

/**
 * The filled rows of a CSV or xlsx file. It works in small steps, so other requests go on meanwhile. The parsers
 * load on first use, so that the server starts fast.
 */
export function readSheet(file: Buffer, isWanted: IsWanted): Promise<SheetRow[]> {
  const isZip = file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  return (isZip ? readXlsx : readCsv)(file, isWanted);
}
