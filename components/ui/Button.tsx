import type { ReactElement, Ref } from 'react';
import { ActivityIndicator, type StyleProp, type View, type ViewStyle } from 'react-native';
import { makeStyles, radius, space, TARGET, useTheme, type Theme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { KeyHint } from './KeyHint';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `inverse` is the white button on a hero banner. */
export type ButtonLook = 'solid' | 'pale' | 'outline' | 'danger' | 'text' | 'inverse';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: ButtonLook;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  keyHint?: string;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Shares its row equally with other growing buttons. */
  grow?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  ref?: Ref<View>;
}

const LABEL_VARIANT = { small: 'label', medium: 'strong', large: 'heading' } as const;

export function buttonInk({ color }: Theme, look: ButtonLook): string {
  if (look === 'solid' || look === 'danger') return color.onFill;
  if (look === 'inverse') return color.inverseText;
  return look === 'outline' ? color.text : color.brand;
}

export function Button({
  label,
  look = 'solid',
  size = 'medium',
  icon,
  keyHint,
  busy,
  disabled,
  grow,
  spokenLabel,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const fills = useButtonFills();
  const color = buttonInk(useTheme(), look);
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[size], fills[look], grow && styles.grow, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={19} color={color} />
      ) : (
        icon && <Icon name={icon} size={19} color={color} />
      )}
      <Text variant={LABEL_VARIANT[size]} align="center" style={[styles.label, { color }]}>
        {label}
      </Text>
      {keyHint ? <KeyHint keys={keyHint} color={color} /> : null}
    </Touchable>
  );
}

export const useButtonFills = makeStyles(({ color, accent }) => ({
  solid: { backgroundColor: color.brandFill },
  pale: { backgroundColor: color.brandPale },
  outline: { backgroundColor: color.card, borderWidth: 1, borderColor: color.hairline },
  danger: { backgroundColor: accent.red.solid },
  text: {},
  inverse: { backgroundColor: color.onFill },
  inset: { backgroundColor: color.inset },
}));

const useStyles = makeStyles(() => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minWidth: TARGET,
    paddingVertical: space.xs,
  },
  small: { minHeight: TARGET, borderRadius: radius.control, paddingHorizontal: space.md },
  medium: { minHeight: 50, borderRadius: radius.control, paddingHorizontal: space.lg },
  large: { minHeight: 58, borderRadius: radius.card, paddingHorizontal: space.xl },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
}));
