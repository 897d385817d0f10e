import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useScanGuard, type FieldKeys } from '@/hooks/useScanGuard';
import { useStrings } from '@/hooks/useStrings';
import { kitStrings } from '@/locales/kit';
import { fontFamily, makeStyles, space, useTheme } from '@/theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** A unit or currency sign after the text. */
  suffix?: string;
  /** Icon buttons at the end of the box. */
  trailing?: ReactNode;
  /** Bold, right-aligned digits. */
  numeric?: boolean;
  /** Helps to tell a scan from typing. It follows `numeric` unless given. */
  keys?: FieldKeys;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  required,
  hint,
  error,
  style,
  icon,
  suffix,
  trailing,
  numeric,
  keys = numeric ? 'number' : 'text',
  secureTextEntry,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const t = useStrings(kitStrings);
  const theme = useTheme();
  const frame = useFieldStyles();
  const styles = useStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const scanGuard = useScanGuard(input, keys);
  const described = {
    'aria-invalid': Boolean(error),
    'aria-required': required,
    'aria-describedby': error || hint ? noteId : undefined,
  };
  return (
    <Field {...{ label, hideLabel, required, hint, error, style, noteId }}>
      <View
        style={[
          frame.box,
          input.readOnly && frame.locked,
          Boolean(error) && frame.invalid,
          focused && (error ? frame.invalidFocused : frame.focused),
        ]}
      >
        {icon && <Icon name={icon} color={theme.color.muted} />}
        <TextInput
          aria-label={label}
          {...described}
          placeholderTextColor={theme.color.muted}
          keyboardAppearance={theme.scheme}
          maxFontSizeMultiplier={1.6}
          secureTextEntry={secureTextEntry && !revealed}
          submitBehavior={input.multiline ? 'newline' : input.onSubmitEditing ? 'submit' : 'blurAndSubmit'}
          blurOnSubmit={false}
          {...input}
          {...scanGuard}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, numeric && styles.numeric, input.multiline && styles.multiline]}
        />
        {suffix ? <Text tone="muted">{suffix}</Text> : null}
        {secureTextEntry || trailing ? (
          <View style={styles.trailing}>
            {secureTextEntry && (
              <IconButton
                icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                label={t(revealed ? 'hidePassword' : 'showPassword')}
                color={theme.color.muted}
                onPress={() => setRevealed(!revealed)}
              />
            )}
            {trailing}
          </View>
        ) : null}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ color }) => ({
  // Below 16, Safari on an iPhone zooms the page in on focus.
  input: { flex: 1, minWidth: 0, minHeight: 50, fontFamily, fontSize: 16, color: color.text },
  numeric: { textAlign: 'right', fontWeight: '700', fontVariant: ['tabular-nums'] },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
  trailing: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
}));
