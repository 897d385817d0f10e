import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { scanStrings } from '@/locales/scan';
import { makeStyles, radius, space } from '@/theme';
import { CameraSettingsButton } from './CameraSettingsButton';
import type { CameraTrouble } from './viewfinder-props';

interface Props {
  trouble: CameraTrouble;
  onRetry: () => void;
  onFold?: () => void;
}

export function CameraTroubleCard({ trouble, onRetry, onFold }: Props): ReactElement {
  const t = useStrings(scanStrings);
  const common = useStrings(commonStrings);
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Column gap="none" role="status" style={styles.words}>
        <Text variant="label">{t(trouble)}</Text>
        <Text variant="caption" tone="muted">
          {t(`${trouble}Hint`)}
        </Text>
      </Column>
      <Row gap="xs">
        {(trouble === 'denied' || trouble === 'unseen') && <CameraSettingsButton onRetry={onRetry} />}
        {trouble === 'failed' && (
          <Button look="pale" size="small" label={common('retry')} onPress={onRetry} />
        )}
        {onFold && <IconButton icon="chevron-up" label={t('hideCamera')} onPress={onFold} />}
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.hairline,
    backgroundColor: color.card,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
}));
