import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, space } from '@/theme';
import { Text } from './Text';

export interface FieldProps {
  /** Also the control's name for screen readers. */
  label: string;
  hideLabel?: boolean;
  required?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above any control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  required,
  hint,
  error,
  style,
  noteId,
  children,
}: FieldProps & { noteId?: string; children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text aria-hidden variant="label">
          {label}
          {required && (
            <Text variant="label" tone="red">
              {' '}
              *
            </Text>
          )}
        </Text>
      )}
      {children}
      {error ? (
        <Text key="error" id={noteId} role="alert" variant="caption" tone="red">
          {error}
        </Text>
      ) : hint ? (
        <Text id={noteId} variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const useFieldStyles = makeStyles(({ color, accent }) => ({
  field: { gap: 6 },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.field,
  },
  focused: { borderColor: color.brand, boxShadow: `inset 0 0 0 1px ${color.brand}` },
  invalid: { borderColor: accent.red.text },
  invalidFocused: { borderColor: accent.red.text, boxShadow: `inset 0 0 0 1px ${accent.red.text}` },
  locked: { borderColor: color.hairline },
  value: { flex: 1 },
}));
