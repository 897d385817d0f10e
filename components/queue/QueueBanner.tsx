import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useStrings } from '@/hooks/useStrings';
import { queueStrings } from '@/locales/queue';
import { useOutage, useQueue } from '@/stores/queue';

/** Shows nothing during ordinary online selling, when items pass through the queue at once. */
export function QueueBanner(): ReactElement {
  const t = useStrings(queueStrings);
  const outage = useOutage();
  const count = useQueue((queue) => (outage ? queue.waiting.length : 0));
  const refused = useQueue((queue) => queue.needsAttention.length);
  const openList = usePathname() === '/queue' ? undefined : () => router.navigate('/queue');
  const recovered = outage === 'catchingUp';
  return (
    <>
      <Notice
        strip
        kind={recovered ? 'success' : 'warning'}
        icon={recovered ? 'cloud-done-outline' : 'cloud-offline-outline'}
        message={outage && t(outage, { count })}
        onPress={openList}
        testID="offline-banner"
      />
      <Notice
        strip
        kind="error"
        message={refused > 0 ? t('attention', { count: refused }) : undefined}
        onPress={openList}
        testID="attention-banner"
      />
    </>
  );
}
