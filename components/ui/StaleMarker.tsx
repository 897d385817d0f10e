import type { ReactElement } from 'react';
import { useStrings } from '@/hooks/useStrings';
import { useWhen } from '@/hooks/useWhen';
import { commonStrings } from '@/locales/common';
import { kitStrings } from '@/locales/kit';
import { Notice } from './Notice';

interface Props {
  /** When the shown copy was fetched. Nothing is shown without it. */
  since: number | undefined;
  onRetry: () => void;
}

export function StaleMarker({ since, onRetry }: Props): ReactElement | null {
  const t = useStrings(kitStrings);
  const common = useStrings(commonStrings);
  const when = useWhen();
  if (since === undefined) return null;
  return (
    <Notice
      kind="warning"
      icon="time-outline"
      message={t('stale', { when: when(since) })}
      action={{ label: common('retry'), onPress: onRetry }}
      testID="stale"
    />
  );
}
