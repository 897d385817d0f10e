import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Sheet, type DialogProps } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { kitStrings } from '@/locales/kit';
import { useOnline } from '@/stores/replica';
import { FormFailure } from './fields';
import type { Bound } from './useBinding';

interface Props<Values extends FieldValues> extends Omit<DialogProps, 'footer' | 'dirty'> {
  /** What `useSchemaForm` returned. */
  state: Pick<Bound<Values>, 'form'> & { submit: () => void; saving: boolean; dirty: boolean };
  /** The default is Save. */
  action?: Omit<ButtonProps, 'onPress'>;
  /** It goes through the queue, or changes only this device. */
  worksOffline?: boolean;
  /** Stays in view above the button. */
  summary?: ReactNode;
}

export function NeedsServer(): ReactElement {
  const t = useStrings(kitStrings);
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
  worksOffline,
  summary,
  children,
  ...sheet
}: Props<Values>): ReactElement {
  const common = useStrings(commonStrings);
  const footer = (
    <Column grow gap="sm">
      {summary}
      <FormFailure form={state.form} />
      <Button label={common('save')} busy={state.saving} onPress={state.submit} {...action} />
    </Column>
  );
  return (
    <Sheet {...sheet} dirty={state.dirty} footer={footer}>
      {!worksOffline && <NeedsServer />}
      {children}
    </Sheet>
  );
}
