import type { ReactElement } from 'react';
import { SheetScreen } from '@/components/stock/sheet/SheetScreen';

export default function ReceiveRoute(): ReactElement {
  return <SheetScreen kind="delivery" />;
}
