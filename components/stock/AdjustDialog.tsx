import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormFailure, FormQuantity, FormText } from '@/components/form/fields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Dialog';
import { FactRow } from '@/components/ui/FactRow';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { toast } from '@/components/ui/Toast';
import { adjustmentForm, deltaFor, WAYS_FOR } from '@/domain/adjustment';
import type { Milli, Unit } from '@/domain/quantity';
import type { AdjustmentReason } from '@/domain/stock';
import { useClientRef } from '@/hooks/useClientRef';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { adjustStrings } from '@/locales/stock-adjust';
import { adjustStock } from '@/repositories/stock';
import { till } from '@/services/device';
import { useOnline } from '@/stores/replica';
import { levelTone } from './StockBadge';

interface Props {
  product: { id: string; name: string; unit: Unit };
  storeId: string;
  /** Shown when the store may not be the till's own. */
  storeName?: string;
  /** The level in that store, for the preview. The server works from its own. */
  level: Milli;
  reason?: AdjustmentReason;
  onClose: () => void;
}

export const REASONS = ['receipt', 'count', 'damage'] as const;

/** One adjustment of one product. Render it only while it is open. */
export function AdjustDialog({
  product,
  storeId,
  storeName,
  level,
  reason: first = 'count',
  onClose,
}: Props): ReactElement {
  const t = useStrings(adjustStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const online = useOnline();
  const clientRef = useClientRef();
  // A count holds for the moment it was typed, however long the note or a retry takes.
  const [countedAt, setCountedAt] = useState(till.now);

  const defaults = { reason: first, way: WAYS_FOR[first][0], quantity: undefined, note: '' };
  const { form, submit, saving } = useSchemaForm(
    adjustmentForm,
    defaults,
    async ({ way, quantity, ...rest }) => {
      const change =
        way === 'total' ? { counted: quantity, countedAt } : { delta: deltaFor(way, quantity, level) };
      const { delta } = await adjustStock({ clientRef, storeId, productId: product.id, ...rest, ...change });
      const values = { name: product.name, change: format.signedQuantity(delta, product.unit) };
      toast.success(t(delta === 0 ? 'savedSame' : 'saved', values));
      onClose();
    },
  );
  useEffect(
    () => form.watch((_, { name }) => name === 'quantity' && setCountedAt(till.now())).unsubscribe,
    [form],
  );
  const [reason, way, quantity, note] = useWatch({
    control: form.control,
    name: ['reason', 'way', 'quantity', 'note'],
  });
  const after = Number.isFinite(quantity) ? level + deltaFor(way, quantity, level) : undefined;

  const chooseReason = (next: AdjustmentReason) => {
    form.setValue('reason', next);
    form.setValue('way', WAYS_FOR[next][0]);
    form.clearErrors();
  };
  return (
    <Sheet
      title={t('title')}
      hint={storeName ? `${product.name} · ${storeName}` : product.name}
      icon="layers-outline"
      accent="amber"
      dirty={quantity !== undefined || note !== ''}
      onClose={onClose}
      testID="adjust-dialog"
      footer={<Button grow label={common('save')} busy={saving} onPress={submit} />}
    >
      <SegmentBar
        label={t('reason')}
        options={REASONS.map((value) => ({ value, label: t(`reason.${value}`) }))}
        value={reason}
        onChange={chooseReason}
      />
      <ChipRow
        wrap
        label={t('way')}
        options={WAYS_FOR[reason].map((value) => ({
          value,
          label: t(value === 'total' ? 'count.total' : `${reason}.${value}`),
        }))}
        value={way}
        onChange={(next) => form.setValue('way', next)}
      />
      <FormQuantity
        form={form}
        name="quantity"
        unit={product.unit}
        label={way === 'total' ? t('onShelf') : common('quantity')}
        autoFocus
        onSubmitEditing={submit}
      />
      <Column gap="none">
        <FactRow label={t('levelNow')} value={format.quantity(level, product.unit)} tone={levelTone(level)} />
        <FactRow
          strong
          label={t('levelAfter')}
          value={after === undefined ? '–' : format.quantity(after, product.unit)}
          tone={levelTone(after ?? 0)}
          testID="level-after"
        />
      </Column>
      <FormText form={form} name="note" label={common('note')} onSubmitEditing={submit} />
      {!online && <Notice kind="warning" icon="cloud-offline-outline" message={t('offline')} />}
      <FormFailure form={form} />
    </Sheet>
  );
}
