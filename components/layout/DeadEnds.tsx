import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Empty, LoadFailure } from '@/components/ui/Placeholders';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { kitStrings } from '@/locales/kit';
import { Screen } from './Screen';

export function NotFoundScreen(): ReactElement {
  const t = useStrings(kitStrings);
  return (
    <Screen title={useStrings(commonStrings)('appName')}>
      <Empty
        icon="compass-outline"
        title={t('notFound')}
        message={t('notFoundHint')}
        action={{ label: t('goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}

/** A route that exports this as `ErrorBoundary` shows it when its screen throws. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return <LoadFailure title={useStrings(kitStrings)('crashed')} error={error} onRetry={retry} />;
}
