import type { ReactElement } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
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
  const format = useFormat();
  return (
    <Notice
      kind="warning"
      icon="time-outline"
      message={since ? t('stale', { when: format.dateTime(since) }) : t('staleUndated')}
      action={onRetry && { label: common('retry'), onPress: onRetry }}
      testID="stale"
    />
  );
}
