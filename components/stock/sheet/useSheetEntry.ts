import { useState } from 'react';
import { isOverlayOpen } from '@/components/ui/overlays';
import { toast } from '@/components/ui/Toast';
import { explain } from '@/domain/refusal';
import { quantityScanned } from '@/domain/scan/quantity';
import type { Scan } from '@/domain/scan/scan';
import { lineAfterScan, lineForNewPlace, type SheetLine, type SheetProduct } from '@/domain/stock-sheet';
import { readQuantity } from '@/domain/typed-number';
import { useScanner } from '@/hooks/useScanner';
import { useStrings } from '@/hooks/useStrings';
import { sheetStrings } from '@/locales/stock-sheet';
import { till } from '@/services/device';
import { lookUpScan } from '@/services/scanner/look-up';
import { signalScan } from '@/services/scanner/signal';
import { currentLanguage } from '@/stores/preferences';
import { currentSheet, putLine, type SheetSlot } from '@/stores/stock-sheets';

export function orShowRefusal(step: () => void): void {
  try {
    step();
  } catch (error) {
    signalScan('miss');
    toast.error(explain(error, currentLanguage()));
  }
}

interface SheetEntry {
  /** The line whose dialog is open. A new one is not on the sheet until the dialog is saved. */
  editing: SheetLine | undefined;
  edit(line: SheetLine | undefined): void;
  /** For a product chosen by name. `times` is a quantity typed before it. */
  pick(product: SheetProduct, times?: string): void;
}

/**
 * Puts scans on a sheet. Every read of a hardware scanner counts, however quick: ten identical tins are ten
 * scans. The camera reports an item held in view only once.
 */
export function useSheetEntry(slot: SheetSlot): SheetEntry {
  const t = useStrings(sheetStrings);
  const [editing, edit] = useState<SheetLine>();

  function add(product: SheetProduct, quantity: number | undefined): void {
    const { lines } = currentSheet(slot);
    if (quantity === undefined) edit(lineForNewPlace(lines, product, till.now()));
    else putLine(slot, lineAfterScan(lines, product, quantity, till.now()));
  }

  const pick: SheetEntry['pick'] = (product, times) =>
    orShowRefusal(() => add(product, times ? readQuantity(times, product.unit) : undefined));

  useScanner((scan: Scan) =>
    orShowRefusal(() => {
      if (currentSheet(slot).unconfirmed) throw new Error(t('notAddedUnconfirmed'));
      if (editing || isOverlayOpen()) throw new Error(t('notAddedDialog'));
      const match = lookUpScan(scan);
      if (match) {
        add(match.product, quantityScanned(match, scan.times));
        return signalScan('hit');
      }
      const named =
        scan.source === 'typed' ? till.replica.state.getState().catalogue.search(scan.code, 2) : [];
      if (named.length === 1) return pick(named[0]!, scan.times);
      throw new Error(
        t(named.length === 0 ? 'unknownCode' : 'manyMatches', { code: scan.code.slice(0, 40) }),
      );
    }),
  );

  return { editing, edit, pick };
}
