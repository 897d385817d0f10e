import type { ReactElement } from 'react';
import { Screens } from '@/components/layout/navigator';
import { Shell } from '@/components/layout/Shell';
import { useOfflineApp } from '@/components/layout/useOfflineApp';

export default function RootLayout(): ReactElement {
  useOfflineApp();
  return (
    <Shell>
      <Screens />
    </Shell>
  );
}
