import type { IsWanted, SheetRow } from './rows';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

/** The filled rows of a CSV or xlsx file. It works in small steps, so other requests go on meanwhile. */
export async function readSheet(file: Buffer, isWanted: IsWanted): Promise<SheetRow[]> {
  if (file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) {
    return (await import('./xlsx')).readXlsx(file, isWanted);
  }
  return (await import('./csv')).readCsv(file, isWanted);
}
