import type { ReactElement } from 'react';
import { SheetScreen } from '@/components/stock/sheet/SheetScreen';

export default function CountRoute(): ReactElement {
  return <SheetScreen kind="count" />;
}
