import { usePrint } from '@/components/ui/usePrint';
import type { Receipt } from '@/domain/receipt';
import { currentFormat } from '@/hooks/useFormat';
import { till } from '@/services/device';
import { useReceiptPaper } from '@/stores/receipt-paper';
import { receiptPage, type ReceiptDetails } from './receipt-page';

export interface ReceiptToPrint extends Pick<ReceiptDetails, 'cashierName' | 'copy'> {
  /** A stored `Sale` will do. */
  receipt: Receipt;
}

/** Prints on the remembered paper, with the shop's details from the till's own copy. */
export function useReceiptPrinter({ receipt, ...details }: ReceiptToPrint): {
  print: () => void;
  printing: boolean;
} {
  const { print, printing } = usePrint();
  const printReceipt = () => {
    const { settings, customers } = till.replica.state.getState();
    const shop = {
      business: settings?.business,
      storeName: settings?.stores.find(({ id }) => id === receipt.storeId)?.name,
      customerName: customers.get(receipt.customerId ?? '')?.name,
    };
    const { paper } = useReceiptPaper.getState();
    const { page, size } = receiptPage(receipt, { ...shop, ...details }, paper, currentFormat());
    void print(page, size);
  };
  return { print: printReceipt, printing };
}
