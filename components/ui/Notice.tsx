import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TARGET, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const MESSAGE_KINDS = {
  info: { accent: 'blue', icon: 'information-circle-outline' },
  success: { accent: 'green', icon: 'checkmark-circle-outline' },
  warning: { accent: 'amber', icon: 'warning-outline' },
  error: { accent: 'red', icon: 'alert-circle-outline' },
} as const;

export type MessageKind = keyof typeof MESSAGE_KINDS;

export interface MessageAction {
  label: string;
  onPress: () => void;
}

interface Props {
  /** Nothing is shown without one. */
  message: string | undefined;
  kind?: MessageKind;
  icon?: IconName;
  action?: MessageAction;
  /** Makes the whole notice a button, instead of `action`. */
  onPress?: () => void;
  /** Edge to edge, under the header. */
  strip?: boolean;
  testID?: string;
}

export function Notice({
  message,
  kind = 'info',
  icon,
  action,
  onPress,
  strip,
  testID,
}: Props): ReactElement | null {
  const { accent, icon: usualIcon } = MESSAGE_KINDS[kind];
  const shades = useTheme().accent[accent];
  if (!message) return null;
  const look = [styles.notice, !strip && styles.rounded, { backgroundColor: shades.tint }];
  const content = (
    <>
      <Icon name={icon ?? usualIcon} size={19} color={shades.text} />
      <Text role={kind === 'error' ? 'alert' : 'status'} variant="label" tone={accent} style={styles.message}>
        {message}
      </Text>
    </>
  );
  if (onPress) {
    return (
      <Touchable aria-label={message} onPress={onPress} style={look} testID={testID}>
        {content}
        <Icon name="chevron-forward" size={17} color={shades.text} />
      </Touchable>
    );
  }
  return (
    <View style={look} testID={testID}>
      {content}
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" tone={accent} style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  rounded: { borderRadius: radius.control, paddingHorizontal: space.md },
  message: { flex: 1, paddingVertical: space.sm, fontWeight: '600' },
  action: { minHeight: TARGET, minWidth: TARGET, alignItems: 'center', justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
