import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const RECEIPT_PAPERS = ['58mm', '80mm', 'a4'] as const;
export type ReceiptPaper = (typeof RECEIPT_PAPERS)[number];

/** The paper in this device's printer. */
export const useReceiptPaper = create<{ paper: ReceiptPaper }>()(
  persist((): { paper: ReceiptPaper } => ({ paper: '80mm' }), {
    name: 'receipt-paper',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
