import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export const canShareText: boolean = true;

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

/** Resolves with whether the text is on the clipboard. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text);
}
