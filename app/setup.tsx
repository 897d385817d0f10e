import type { ReactElement } from 'react';
import { SetupScreen } from '@/components/entry/SetupScreen';
import { SignedOut } from '@/components/entry/SignedOut';

export default function SetupRoute(): ReactElement {
  return (
    <SignedOut>
      <SetupScreen />
    </SignedOut>
  );
}
