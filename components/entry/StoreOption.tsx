import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useStrings } from '@/hooks/useStrings';
import { entryStrings } from '@/locales/entry';
import { makeStyles, radius, space, TARGET, useTheme } from '@/theme';

interface Props {
  name: string;
  current: boolean;
  onPress: () => void;
}

export function StoreOption({ name, current, onPress }: Props): ReactElement {
  const t = useStrings(entryStrings);
  const styles = useStyles();
  const { gradient, color } = useTheme();
  return (
    <Card onPress={onPress} style={[styles.card, current && styles.current]} testID="store-option">
      <View style={styles.stripe} />
      <LinearGradient colors={gradient.logo} style={styles.tile}>
        <Icon name="storefront-outline" size={27} color={color.onFill} />
      </LinearGradient>
      <Column gap="xs" grow align="flex-start">
        <Text variant="heading" numberOfLines={3} style={styles.name}>
          {name}
        </Text>
        {current && <Badge accent="blue" label={t('current')} />}
      </Column>
      <IconTile icon={current ? 'checkmark' : 'arrow-forward'} size={TARGET} />
    </Card>
  );
}

const useStyles = makeStyles(({ color }) => ({
  card: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    borderRadius: radius.dialog,
  },
  current: { borderColor: color.brand },
  name: { maxWidth: '100%' },
  stripe: {
    position: 'absolute',
    left: 0,
    top: 22,
    bottom: 22,
    width: 4,
    borderRadius: radius.round,
    backgroundColor: color.brandFill,
  },
  tile: { width: 58, height: 58, borderRadius: radius.card, alignItems: 'center', justifyContent: 'center' },
}));
