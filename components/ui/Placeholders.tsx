import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { explain } from '@/domain/refusal';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { kitStrings } from '@/locales/kit';
import { isUnreachable } from '@/services/http/failure';
import { useLanguage } from '@/stores/preferences';
import { space, useTheme, type Accent } from '@/theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export function Loading({ label, compact }: { label?: string; compact?: boolean }): ReactElement {
  const t = useStrings(kitStrings);
  const { color } = useTheme();
  return (
    <View role="status" style={[styles.block, !compact && styles.tall]}>
      <ActivityIndicator aria-hidden size={compact ? 'small' : 'large'} color={color.brand} />
      <Text tone="muted" align="center">
        {label ?? t('loading')}
      </Text>
    </View>
  );
}

interface EmptyProps {
  icon: IconName;
  accent?: Accent;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ButtonProps;
  compact?: boolean;
  testID?: string;
}

export function Empty({ icon, accent, title, message, action, compact, testID }: EmptyProps): ReactElement {
  return (
    <View style={[styles.block, !compact && styles.tall]} testID={testID}>
      <IconTile icon={icon} accent={accent} size={compact ? 46 : 58} />
      <Text variant="heading" align="center" style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" align="center" style={styles.words}>
          {message}
        </Text>
      ) : null}
      {action && <Button look="pale" size="small" style={styles.action} {...action} />}
    </View>
  );
}

interface FailureProps {
  error: unknown;
  onRetry?: () => void;
}

export function LoadFailure({ error, onRetry }: FailureProps): ReactElement {
  const t = useStrings(kitStrings);
  const common = useStrings(commonStrings);
  const offline = isUnreachable(error);
  return (
    <Empty
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      accent={offline ? 'amber' : 'red'}
      title={t('loadFailed')}
      message={explain(error, useLanguage())}
      action={onRetry && { label: common('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

/** Stands in for a read that has no data yet: it is loading, unless it has failed. */
export function Pending({ error, onRetry }: FailureProps): ReactElement {
  return error ? <LoadFailure error={error} onRetry={onRetry} /> : <Loading />;
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
  tall: { minHeight: 260, flexGrow: 1 },
  words: { maxWidth: 340 },
  action: { marginTop: space.sm },
});
