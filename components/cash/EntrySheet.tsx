import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChoice, FormMoney, FormText, FormToggle } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormSheet';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { ChipRow } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { cashEntryForm, entryFrom } from '@/domain/cash-form';
import { isSafeMove, type EntryKind } from '@/domain/records';
import { useClientRef } from '@/hooks/useClientRef';
import { useStrings } from '@/hooks/useStrings';
import { cashStrings } from '@/locales/cash';
import { commonStrings } from '@/locales/common';
import { historyStrings } from '@/locales/history';
import { recordCashEntry } from '@/repositories/cash';
import { useCan, useStoreId } from '@/stores/account';
import { useOpenRegister } from '@/stores/replica';
import { MethodChoice } from './MethodChoice';

interface Props {
  /** The first is chosen to begin with. */
  kinds: readonly EntryKind[];
  /** Offered so that one kind of cost is always spelt the same. */
  categoriesFor: (kind: EntryKind) => string[];
  onClose: () => void;
}

export function EntrySheet({ kinds, categoriesFor, onClose }: Props): ReactElement {
  const t = useStrings(cashStrings);
  const names = useStrings(historyStrings);
  const common = useStrings(commonStrings);
  const clientRef = useClientRef();
  const storeId = useStoreId();
  const register = useOpenRegister();
  const isManager = useCan('manageCash');

  const defaults = {
    kind: kinds[0],
    category: '',
    amount: undefined,
    method: 'cash',
    note: '',
    inDrawer: true,
  } as const;
  const state = useSchemaForm(cashEntryForm, defaults, async (values) => {
    const { status } = await recordCashEntry({ clientRef, storeId, ...entryFrom(values, register?.id) });
    toast.success(status === 'stored' ? common('saved') : t('savedHere'));
    onClose();
  });
  const { form, submit } = state;
  const [kind, method, category] = useWatch({ control: form.control, name: ['kind', 'method', 'category'] });
  const safe = isSafeMove(kind);
  const suggestions = categoriesFor(kind).map((value) => ({ value, label: value }));

  return (
    <FormSheet
      worksOffline
      state={state}
      title={t(safe ? 'safeMove' : 'newEntry')}
      hint={safe ? t('safeHint') : undefined}
      icon={safe ? 'lock-closed-outline' : 'swap-vertical-outline'}
      onClose={onClose}
    >
      <FormChoice
        form={form}
        name="kind"
        label={names('type')}
        options={kinds.map((value) => ({ value, label: names(`kind.${value}`) }))}
      />
      <FormMoney form={form} name="amount" label={common('amount')} autoFocus onSubmitEditing={submit} />
      {!safe && (
        <>
          <FormText form={form} name="category" label={common('category')} onSubmitEditing={submit} />
          {suggestions.length > 0 && (
            <ChipRow
              label={t('usedBefore')}
              options={suggestions}
              value={category}
              onChange={(next) =>
                form.setValue('category', next, { shouldDirty: true, shouldValidate: true })
              }
            />
          )}
          <MethodChoice form={form} name="method" />
          {method === 'cash' && !register && <Notice message={t('noDrawer')} />}
          {method === 'cash' && register && isManager && (
            <FormToggle
              form={form}
              name="inDrawer"
              label={t(kind === 'income' ? 'intoDrawer' : 'fromDrawer')}
              hint={t('drawerHint')}
            />
          )}
        </>
      )}
      <FormText form={form} name="note" label={common('note')} onSubmitEditing={submit} />
    </FormSheet>
  );
}
