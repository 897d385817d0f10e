import { printAsync } from 'expo-print';
import { Platform } from 'react-native';
import type { Html } from '@/domain/html';
import type { PaperSize, PrintOutcome } from './print-outcome';

export async function printPage(page: Html, paper: PaperSize = {}): Promise<PrintOutcome> {
  try {
    await printAsync({ html: page.toString(), ...paper });
    // Android answers as soon as its dialog opens.
    return Platform.OS === 'ios' ? 'printed' : 'handed-over';
  } catch (error) {
    return (error as { code?: string }).code === 'ERR_PRINT_INCOMPLETE' ? 'cancelled' : 'failed';
  }
}
