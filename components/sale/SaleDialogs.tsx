import { useEffect, type ReactElement } from 'react';
import { lineOf } from '@/domain/cart';
import { useCarts } from '@/stores/cart';
import { closeDialog, useSelling } from '@/stores/selling';
import { AskDialog } from './AskDialog';
import { CustomerSheet } from './Customer';
import { CartDiscountDialog, LineDialog } from './DiscountDialogs';
import { ParkedSheet } from './ParkedSheet';

/** One at a time. A product that needs its weight or price waits until the one before it is answered. */
export function SaleDialogs(): ReactElement | null {
  const dialog = useSelling((selling) => selling.dialog);
  const ask = useSelling((selling) => selling.asks[0]);
  const line = useCarts(({ cart }) =>
    typeof dialog === 'object' ? lineOf(cart, dialog.lineKey) : undefined,
  );
  // Another tab may have removed it.
  const lineGone = typeof dialog === 'object' && !line;
  useEffect(() => void (lineGone && closeDialog()), [lineGone]);

  if (line) return <LineDialog line={line} />;
  if (dialog === 'discount') return <CartDiscountDialog />;
  if (dialog === 'parked') return <ParkedSheet />;
  if (dialog === 'customer') return <CustomerSheet />;
  return ask ? <AskDialog key={ask.id} {...ask} /> : null;
}
