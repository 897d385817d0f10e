import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormText } from '@/components/form/fields';
import type { Bound } from '@/components/form/useBinding';
import type { TextFieldProps } from '@/components/ui/TextField';
import { useStrings } from '@/hooks/useStrings';
import { accountStrings } from '@/locales/account';

type Props<Values extends FieldValues> = Bound<Values> &
  Partial<Pick<TextFieldProps, 'label' | 'hint' | 'autoComplete' | 'returnKeyType' | 'onSubmitEditing'>>;

/** For codes and addresses, which a phone's keyboard must not correct. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function FormEmail<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const t = useStrings(accountStrings);
  return (
    <FormText
      label={t('email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="username"
      {...VERBATIM}
      {...props}
    />
  );
}

/** `fresh` is for choosing a password, rather than typing the one in use. */
export function FormPassword<Values extends FieldValues>({
  fresh,
  ...props
}: Props<Values> & { fresh?: boolean }): ReactElement {
  const t = useStrings(accountStrings);
  return (
    <FormText
      label={t('password')}
      hint={fresh ? t('passwordHint') : undefined}
      icon="lock-closed-outline"
      autoComplete={fresh ? 'new-password' : 'current-password'}
      secureTextEntry
      {...VERBATIM}
      {...props}
    />
  );
}

export function FormCurrency<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const t = useStrings(accountStrings);
  return (
    <FormText
      label={t('currency')}
      hint={t('currencyHint')}
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}

export function FormTimeZone<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const t = useStrings(accountStrings);
  return (
    <FormText
      label={t('timeZone')}
      hint={t('timeZoneHint')}
      placeholder="Europe/Istanbul"
      {...VERBATIM}
      {...props}
    />
  );
}
