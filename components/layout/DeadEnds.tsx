import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Empty } from '@/components/ui/Placeholders';
import { explain } from '@/domain/refusal';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { kitStrings } from '@/locales/kit';
import { useLanguage } from '@/stores/preferences';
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
  const t = useStrings(kitStrings);
  // The screen may well fail again, and that must not stop the selling.
  const backToSale = (): void => {
    router.replace('/sale');
    void retry();
  };
  return (
    <Empty
      icon="alert-circle-outline"
      accent="red"
      title={t('crashed')}
      message={explain(error, useLanguage())}
      action={{ label: t('backToSale'), icon: 'cart-outline', onPress: backToSale }}
    />
  );
}
