import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Sheet, type DialogProps } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { useStrings } from '@/hooks/useStrings';
import { historyStrings } from '@/locales/history';
import { useOnline } from '@/stores/replica';
import { FormFailure } from './fields';
import type { Bound } from './useBinding';

interface Props<Values extends FieldValues> extends Omit<DialogProps, 'footer' | 'dirty'> {
  /** What `useSchemaForm` returned. */
  state: Pick<Bound<Values>, 'form'> & { submit: () => void; saving: boolean; dirty: boolean };
  action: Omit<ButtonProps, 'onPress'>;
  /** The form goes through the queue, so it needs no server. */
  queued?: boolean;
  /** Stays in view above the button. */
  summary?: ReactNode;
}

export function NeedsServer(): ReactElement {
  const t = useStrings(historyStrings);
  return (
    <Notice
      kind="warning"
      icon="cloud-offline-outline"
      message={useOnline() ? undefined : t('needsServer')}
    />
  );
}

/** A short form in a sheet. Its failure stays in view beside its one button. */
export function FormSheet<Values extends FieldValues>({
  state,
  action,
  queued,
  summary,
  children,
  ...sheet
}: Props<Values>): ReactElement {
  const footer = (
    <Column grow gap="sm">
      {summary}
      <FormFailure form={state.form} />
      <Button busy={state.saving} onPress={state.submit} {...action} />
    </Column>
  );
  return (
    <Sheet {...sheet} dirty={state.dirty} footer={footer}>
      {!queued && <NeedsServer />}
      {children}
    </Sheet>
  );
}
