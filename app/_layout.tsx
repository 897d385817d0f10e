import type { ReactElement } from 'react';
import { Screens } from '@/components/layout/navigator';
import { Shell } from '@/components/layout/Shell';

export default function RootLayout(): ReactElement {
  return (
    <Shell>
      <Screens />
    </Shell>
  );
}
