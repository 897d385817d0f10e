import type { ReactElement } from 'react';
import { SignInScreen } from '@/components/entry/SignInScreen';
import { SignedOut } from '@/components/entry/SignedOut';

export default function SignInRoute(): ReactElement {
  return (
    <SignedOut>
      <SignInScreen />
    </SignedOut>
  );
}
