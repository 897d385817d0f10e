import { router } from 'expo-router';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { kitStrings } from '@/locales/kit';
import { makeStyles, space, TARGET, useLayout, useTheme } from '@/theme';
import { FrameContext } from './frame-context';

export interface ScreenHeaderProps {
  title: string;
  /** Replaces the store's name and its switch. */
  subtitle?: string;
  /** Shows a back arrow. A route is where it leads when there is no history; a function replaces going back. */
  back?: string | (() => void);
  /** Small buttons, chips or a badge. A phone has room for about two icon buttons. */
  actions?: ReactNode;
}

export function goBack(fallback: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function ScreenHeader({ title, subtitle, back, actions }: ScreenHeaderProps): ReactElement {
  const t = useStrings(kitStrings);
  const common = useStrings(commonStrings);
  const styles = useStyles();
  const { color } = useTheme();
  const { narrow } = useLayout();
  const { top } = useSafeAreaInsets();
  const { storeName, onSwitchStore, sidebar } = useContext(FrameContext);
  // An inner screen shows one store's record, so the store is switched only from a section's first screen.
  const switchStore = subtitle || back ? undefined : onSwitchStore;
  const line = subtitle ?? storeName;
  return (
    <View style={[styles.header, { paddingTop: top, minHeight: 68 + top }]}>
      {back ? (
        <IconButton
          icon="arrow-back"
          label={common('back')}
          onPress={typeof back === 'string' ? () => goBack(back) : back}
          style={styles.back}
        />
      ) : (
        !sidebar && !narrow && <Logo />
      )}
      <View style={styles.words}>
        <Text variant="heading" level={1} numberOfLines={1}>
          {title}
        </Text>
        {line ? (
          <Row gap="xs">
            <Text variant="caption" tone="muted" numberOfLines={1} style={styles.line}>
              {line}
            </Text>
            {switchStore && <Icon name="caret-down" size={11} color={color.muted} />}
          </Row>
        ) : null}
        {switchStore && (
          <Touchable
            aria-label={t('switchStore', { store: line ?? '' })}
            onPress={switchStore}
            style={styles.switcher}
          />
        )}
      </View>
      <Row style={styles.actions}>{actions}</Row>
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    backgroundColor: color.card,
    borderBottomWidth: 1,
    borderColor: color.hairline,
  },
  back: { marginLeft: -space.sm, marginRight: -space.xs },
  words: { flexShrink: 1, minHeight: TARGET, justifyContent: 'center' },
  line: { flexShrink: 1 },
  switcher: { position: 'absolute', inset: 0 },
  actions: { marginLeft: 'auto' },
}));
