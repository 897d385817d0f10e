import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/Toast';
import { LIMITS } from '@/domain/limits';
import { MONEY_METHODS, type MoneyMethod } from '@/domain/payments';
import { explain } from '@/domain/refusal';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { queueStrings } from '@/locales/queue';
import { till } from '@/services/device';
import { changeableAmount, paidInsteadBy } from '@/services/queue/contents';
import type { QueueItem } from '@/services/queue/item';
import { useCan } from '@/stores/account';
import { useQueue } from '@/stores/queue';
import { itemTitle } from './item-title';
import { ItemFacts } from './ItemFacts';

interface Props {
  item: QueueItem;
  /** False for someone else's item that this user may not read. */
  detailed: boolean;
  onClose: () => void;
}

/** One queued item, and a manager's three ways to settle it: resend, change the payment, or discard. */
export function ItemSheet({ item, detailed, onClose }: Props): ReactElement {
  const t = useStrings(queueStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const heldBack = useQueue((queue) => queue.stalled === 'signIn');
  const settles = useCan('settleQueue') && detailed && (Boolean(item.refusal) || heldBack);
  const [step, setStep] = useState<'view' | 'payment' | 'discard'>('view');
  const [method, setMethod] = useState<MoneyMethod>('cash');
  const [reason, setReason] = useState('');
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function settle(): Promise<void> {
    setBusy(true);
    try {
      if (step === 'discard') await till.attention.discard(item, reason);
      else await till.attention.resend(item, step === 'payment' ? paidInsteadBy(item, method) : undefined);
      toast.success(t(step === 'discard' ? 'discarded' : 'settled'));
      onClose();
    } catch (error) {
      setFailure(explain(error, format.language));
    }
    setBusy(false);
  }

  const footer = settles && (
    <>
      {step !== 'view' && (
        <Button grow look="outline" label={common('back')} onPress={() => setStep('view')} />
      )}
      <Button
        grow
        look={step === 'discard' ? 'danger' : 'solid'}
        label={t(step === 'discard' ? 'discard' : 'resend')}
        disabled={step === 'discard' && !reason.trim()}
        busy={busy}
        onPress={settle}
      />
    </>
  );
  const waitingNote = heldBack ? t('makerMustSignIn', { name: item.makerName }) : t('goesByItself');

  return (
    <Sheet title={itemTitle(item, t)} dirty={reason !== ''} onClose={onClose} footer={footer}>
      <Notice kind="error" message={failure ?? (detailed ? item.refusal?.message : undefined)} />
      <Notice message={item.refusal ? (settles ? undefined : t('askManager')) : waitingNote} />
      <Notice message={detailed ? undefined : t('someoneElses', { name: item.makerName })} />
      {step === 'view' && settles && item.refusal && (
        <Row>
          {item.kind !== 'register' && (
            <Button
              grow
              look="pale"
              size="small"
              label={t('changePayment')}
              onPress={() => setStep('payment')}
            />
          )}
          <Button grow look="outline" size="small" label={t('discard')} onPress={() => setStep('discard')} />
        </Row>
      )}
      {step === 'payment' && (
        <Field label={t('paidByHint', { amount: format.money(changeableAmount(item)) })}>
          <SegmentBar
            label={common('paymentMethod')}
            options={MONEY_METHODS.map((value) => ({ value, label: common(`method.${value}`) }))}
            value={method}
            onChange={setMethod}
          />
        </Field>
      )}
      {step === 'discard' && (
        <TextField
          autoFocus
          label={t('reason')}
          hint={t('discardHint')}
          maxLength={LIMITS.noteLength}
          value={reason}
          onChangeText={setReason}
        />
      )}
      {detailed && <ItemFacts item={item} />}
    </Sheet>
  );
}
