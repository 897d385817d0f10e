import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Column } from '@/components/ui/Flex';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { usePageTitle } from '@/hooks/usePageTitle';
import { columnWidth, makeStyles, radius, space, useTheme } from '@/theme';
import { LanguageSwitch } from './LanguageSwitch';
import { ThemeSwitch } from './ThemeSwitch';

interface Props {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** The outside of the screens that come before the frame: sign-in, set-up and the store picker. */
export function EntryScreen({ title, subtitle, children }: Props): ReactElement {
  const styles = useStyles();
  const { gradient } = useTheme();
  const keyboardOpen = useKeyboardOpen();
  usePageTitle(title);
  return (
    <LinearGradient colors={gradient.wash} style={styles.fill}>
      <View style={[styles.disc, styles.upper]} />
      <View style={[styles.disc, styles.lower]} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView role="main" style={styles.fill}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scroller}>
            <Column gap="xl" style={styles.column}>
              <Column gap="sm" align="center">
                {!keyboardOpen && (
                  <View style={styles.logo}>
                    <Logo size={84} />
                  </View>
                )}
                <Text variant="display" level={1} align="center">
                  {title}
                </Text>
                {subtitle ? (
                  <Text tone="muted" align="center">
                    {subtitle}
                  </Text>
                ) : null}
              </Column>
              {children}
              {!keyboardOpen && (
                <Column gap="sm" align="center">
                  <ThemeSwitch worded />
                  <LanguageSwitch />
                </Column>
              )}
            </Column>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ color, shadow }) => ({
  fill: { flex: 1, overflow: 'hidden' },
  scroller: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  column: { width: '100%', maxWidth: columnWidth.entry },
  logo: { marginVertical: space.sm, borderRadius: 27, boxShadow: shadow.floating },
  disc: { position: 'absolute', borderRadius: radius.round, backgroundColor: color.brandFill, opacity: 0.06 },
  upper: { width: 330, height: 330, top: -140, right: -120 },
  lower: { width: 390, height: 390, bottom: -180, left: -160 },
}));
