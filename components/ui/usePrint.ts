import { useState } from 'react';
import type { Html } from '@/domain/html';
import { useStrings } from '@/hooks/useStrings';
import { kitStrings } from '@/locales/kit';
import { printPage } from '@/services/print';
import type { PaperSize, PrintOutcome } from '@/services/print-outcome';
import { toast } from './Toast';

interface Printer {
  /** Opens the print dialog on a whole HTML document, and says what is known of the result. */
  print: (page: Html, paper?: PaperSize) => Promise<PrintOutcome>;
  printing: boolean;
}

const TOAST_FOR = { printed: toast.success, cancelled: toast.info, failed: toast.error };

export function usePrint(): Printer {
  const t = useStrings(kitStrings);
  const [printing, setPrinting] = useState(false);
  const print: Printer['print'] = async (page, paper) => {
    setPrinting(true);
    const outcome = await printPage(page, paper);
    setPrinting(false);
    if (outcome !== 'handed-over') TOAST_FOR[outcome](t(`print.${outcome}`));
    return outcome;
  };
  return { print, printing };
}
