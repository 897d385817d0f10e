import type { ReactElement } from 'react';
import { FormChoice, FormText } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormSheet';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { reversalInput } from '@/domain/contract/cash';
import type { HistoryItem } from '@/domain/contract/history';
import { TYPE_OF_KIND } from '@/domain/records';
import { useClientRef } from '@/hooks/useClientRef';
import { useFormat } from '@/hooks/useFormat';
import { useServerData } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { cashStrings } from '@/locales/cash';
import { commonStrings } from '@/locales/common';
import { historyStrings } from '@/locales/history';
import { reverseCashEntry } from '@/repositories/cash';
import { reverseCollection } from '@/repositories/customers';
import { fetchCurrentSession } from '@/repositories/registers';

export type Reversible = Pick<HistoryItem, 'id' | 'kind' | 'storeId' | 'sessionId' | 'amount' | 'methods'>;

const plainForm = reversalInput.omit({ clientRef: true });
/** Either answer is wrong for some mistakes, so neither is the default. */
const formWithDrawer = plainForm.refine((values) => values.outsideDrawer !== undefined, {
  path: ['outsideDrawer'],
  error: 'required',
});

export function ReverseSheet({ record, onClose }: { record: Reversible; onClose: () => void }): ReactElement {
  const t = useStrings(cashStrings);
  const names = useStrings(historyStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const clientRef = useClientRef();
  const { storeId, sessionId } = record;
  const { data: open, error } = useServerData(['register', storeId], () => fetchCurrentSession(storeId));
  const inCountedDrawer = Boolean(
    record.methods.includes('cash') && sessionId && open && open.id !== sessionId,
  );

  const state = useSchemaForm(inCountedDrawer ? formWithDrawer : plainForm, { note: '' }, async (values) => {
    const reverse = TYPE_OF_KIND[record.kind] === 'collection' ? reverseCollection : reverseCashEntry;
    await reverse(record.id, { clientRef, ...values });
    toast.success(names('reversed'));
    onClose();
  });
  return (
    <FormSheet
      state={state}
      title={t('reverseTitle')}
      hint={`${names(`kind.${record.kind}`)} · ${format.money(Math.abs(record.amount))}`}
      icon="arrow-undo-outline"
      accent="red"
      action={{ label: names('reverse'), look: 'danger', disabled: open === undefined && !error }}
      onClose={onClose}
    >
      <Text tone="muted">{t('reverseHint')}</Text>
      {inCountedDrawer && (
        <FormChoice
          form={state.form}
          name="outsideDrawer"
          label={t('cashMovesNow')}
          hint={t('cashMovesHint')}
          options={[
            { value: false, label: t('cashMoves') },
            { value: true, label: t('recordOnly') },
          ]}
        />
      )}
      <FormText form={state.form} name="note" label={common('note')} onSubmitEditing={state.submit} />
    </FormSheet>
  );
}
