import type { ReactElement } from 'react';
import { Frame } from '@/components/layout/Frame';
import { SECTIONS } from '@/components/layout/sections';

export { CrashScreen as ErrorBoundary } from '@/components/layout/DeadEnds';

export default function TillLayout(): ReactElement {
  return <Frame sections={SECTIONS} />;
}
