import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Added while a mouse is over it. */
  hoverStyle?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

// Browsers press only buttons with the space bar by themselves.
const SPACE_ROLES = new Set(['checkbox', 'radio', 'switch', 'tab']);

/** The base of everything that can be pressed: a button that shows the press. */
export function Touchable({
  role = 'button',
  style,
  hoverStyle = styles.hovered,
  onPress,
  disabled,
  ...rest
}: TouchableProps): ReactElement {
  const pressOnSpace = (event: { key: string; preventDefault: () => void }) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress?.();
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      {...(SPACE_ROLES.has(role) && { onKeyDown: pressOnSpace })}
      {...rest}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        hovered && hoverStyle,
        pressed && styles.pressed,
        disabled && !rest['aria-busy'] && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.96)' },
  pressed: { opacity: 0.72 },
  disabled: { opacity: 0.45 },
});
