import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, TARGET, useTheme } from '@/theme';
import { buttonInk, useButtonFills, type ButtonLook } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** Its name for screen readers. */
  label: string;
  onPress: () => void;
  look?: ButtonLook | 'inset';
  size?: number;
  color?: string;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  look = 'text',
  size = TARGET,
  color,
  busy,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const theme = useTheme();
  const fills = useButtonFills();
  const ink = color ?? (look === 'text' || look === 'inset' ? theme.color.text : buttonInk(theme, look));
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, fills[look], size !== TARGET && { width: size, height: size }, style]}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : <Icon name={icon} size={21} color={ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
