import type { ReactElement } from 'react';
import { useStrings } from '@/hooks/useStrings';
import { useWhen } from '@/hooks/useWhen';
import { commonStrings } from '@/locales/common';
import { kitStrings } from '@/locales/kit';
import { Notice } from './Notice';

interface Props {
  /** When the shown copy was fetched. */
  since?: string | number;
  onRetry?: () => void;
}

export function StaleMarker({ since, onRetry }: Props): ReactElement {
  const t = useStrings(kitStrings);
  const common = useStrings(commonStrings);
  const when = useWhen();
  return (
    <Notice
      kind="warning"
      icon="time-outline"
      message={since ? t('stale', { when: when(since) }) : t('staleUndated')}
      action={onRetry && { label: common('retry'), onPress: onRetry }}
      testID="stale"
    />
  );
}
