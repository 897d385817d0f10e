import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount } from '@/stores/account';

/** Shows a screen until someone is signed in, then moves on. */
export function SignedOut({ children }: { children: ReactElement }): ReactElement {
  const { user, storeId } = useAccount((account) => account);
  return user ? <Redirect href={storeId ? '/' : '/pick-store'} /> : children;
}
