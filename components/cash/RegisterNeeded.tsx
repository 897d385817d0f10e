import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useStrings } from '@/hooks/useStrings';
import { cashStrings } from '@/locales/cash';

/** Says why an action is disabled, and leads to the cure. */
export function RegisterNeeded({ message }: { message: string }): ReactElement {
  const t = useStrings(cashStrings);
  return (
    <Notice
      message={message}
      action={{ label: t('openRegister'), onPress: () => router.push('/register/open') }}
    />
  );
}
