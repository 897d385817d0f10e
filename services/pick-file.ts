import { getDocumentAsync } from 'expo-document-picker';
import { readPicked } from './read-picked';

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

/** Opens the system's file picker. Any type may be chosen, because phones disagree on what a CSV file is. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  return asset && { name: asset.name, size: asset.size ?? 0, read: () => readPicked(asset) };
}
