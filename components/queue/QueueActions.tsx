import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { toast } from '@/components/ui/Toast';
import { explain, Refusal } from '@/domain/refusal';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { queueStrings } from '@/locales/queue';
import { till } from '@/services/device';
import type { QueueItem } from '@/services/queue/item';

/** Tries the queue without waiting out the back-off, and says why if it still cannot go. */
export function SendNow(): ReactElement {
  const t = useStrings(queueStrings);
  const { language } = useFormat();
  const [busy, setBusy] = useState(false);

  async function send(): Promise<void> {
    setBusy(true);
    await till.queue.drain();
    setBusy(false);
    const { stalled } = till.queue.state.getState();
    if (!stalled) return;
    if (!till.connection.getState().online) toast.warning(explain(new Refusal('unreachable'), language));
    else toast.warning(t(`stalled.${stalled}`));
  }

  return <Button label={t('sendNow')} icon="cloud-upload-outline" busy={busy} onPress={send} />;
}

/** A restore or a lapsed sign-in can strand a whole day's sales, too many for a manager to send singly. */
export function ResendAll({ items }: { items: QueueItem[] }): ReactElement {
  const t = useStrings(queueStrings);
  const { language } = useFormat();
  const [busy, setBusy] = useState(false);

  async function send(): Promise<void> {
    setBusy(true);
    try {
      const count = await till.attention.resendAll(items);
      if (count > 0) toast.warning(t('stillRefused', { count }));
      else toast.success(t('settled'));
    } catch (error) {
      toast.error(explain(error, language));
    }
    setBusy(false);
  }

  return <Button label={t('resendAll')} icon="refresh" busy={busy} onPress={send} />;
}
