import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { makeStyles, radius, SIDEBAR_WIDTH, space, TARGET, useLayout, useTheme } from '@/theme';
import { Icon } from './Icon';
import { MESSAGE_KINDS, type MessageAction, type MessageKind } from './Notice';
import { Text } from './Text';
import { TopLayer } from './TopLayer';
import { Touchable } from './Touchable';

interface Message {
  kind: MessageKind;
  text: string;
  action?: MessageAction;
}

const shower =
  (kind: MessageKind) =>
  (text: string, action?: MessageAction): void => {
    const needsReading = action || kind === 'error' || kind === 'warning';
    Toast.show({
      type: 'default',
      props: { kind, text, action },
      useModal: false,
      visibilityTime: needsReading ? 6000 : 2600,
    });
    AccessibilityInfo.announceForAccessibility(text);
  };

/** One passing message at a time. On a phone a dialog covers it, so a dialog shows its errors itself. */
export const toast = {
  info: shower('info'),
  success: shower('success'),
  warning: shower('warning'),
  error: shower('error'),
  hide: (): void => Toast.hide(),
};

function ToastCard({ kind, text, action }: Message): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { accent, icon } = MESSAGE_KINDS[kind];
  const act = () => {
    toast.hide();
    action?.onPress();
  };
  return (
    <View style={[styles.card, { backgroundColor: theme.accent[accent].solid }]} testID="toast">
      <Icon name={icon} size={21} color={theme.color.onFill} />
      <Text role="alert" variant="strong" tone="onFill" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable onPress={act} style={styles.action}>
          <Text variant="strong" tone="onFill" style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const config = { default: ({ props }: { props: Message }) => <ToastCard {...props} /> };

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  // It lies over the header, but leaves the back arrow free.
  const left = (useLayout().wide ? SIDEBAR_WIDTH : 0) + space.lg + TARGET;
  return (
    <TopLayer left={left}>
      <ToastManager
        config={config}
        useModal={false}
        showProgressBar={false}
        position="top"
        topOffset={top + space.sm}
      />
    </TopLayer>
  );
}

const useStyles = makeStyles(({ shadow }) => ({
  card: {
    width: '100%',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    boxShadow: shadow.floating,
  },
  text: { flex: 1, paddingVertical: space.sm },
  action: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
}));
