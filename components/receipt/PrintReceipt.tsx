import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Select } from '@/components/ui/Select';
import { useShortcuts } from '@/components/ui/useShortcuts';
import { useStrings } from '@/hooks/useStrings';
import { receiptStrings } from '@/locales/receipt';
import { RECEIPT_PAPERS, useReceiptPaper } from '@/stores/receipt-paper';
import { useReceiptPrinter, type ReceiptToPrint } from './useReceiptPrinter';

/** The print button, with the choice of paper beside it. */
export function PrintReceipt(props: ReceiptToPrint): ReactElement {
  const t = useStrings(receiptStrings);
  const paper = useReceiptPaper((choice) => choice.paper);
  const { print, printing } = useReceiptPrinter(props);
  useShortcuts({ F7: print });
  return (
    <Row>
      <Button
        grow
        look="outline"
        icon="print-outline"
        label={t('print')}
        keyHint="F7"
        busy={printing}
        onPress={print}
        testID="print-receipt"
      />
      <Select
        chip
        label={t('paper')}
        options={RECEIPT_PAPERS.map((value) => ({ value, label: t(`paper.${value}`) }))}
        value={paper}
        onChange={(chosen) => useReceiptPaper.setState({ paper: chosen })}
      />
    </Row>
  );
}
