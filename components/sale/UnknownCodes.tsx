import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/domain/limits';
import { useStrings } from '@/hooks/useStrings';
import { saleStrings } from '@/locales/sale';
import { useCan } from '@/stores/account';
import { useSelling } from '@/stores/selling';
import { makeStyles, radius, space } from '@/theme';

const dismissLatest = (): void =>
  useSelling.setState(({ unknownCodes }) => ({ unknownCodes: unknownCodes.slice(1) }));

/** It stays until it is answered, and covers nothing, so the scans that follow a miss go on. */
export const UnknownCodes = memo(function UnknownCodes(): ReactElement | null {
  const t = useStrings(saleStrings);
  const styles = useStyles();
  const mayAdd = useCan('editProducts');
  const [code, ...earlier] = useSelling((selling) => selling.unknownCodes);
  if (code === undefined) return null;
  const add = () => router.push({ pathname: '/products/new', params: { barcode: code, then: 'sale' } });
  return (
    <View style={styles.strip} testID="unknown-code">
      <Column gap="none" style={styles.words}>
        <Text role="alert" variant="label" tone="red" numberOfLines={2}>
          {t('unknownCode', { code })}
        </Text>
        {earlier.length > 0 && (
          <Text variant="caption" tone="red">
            {t('moreUnknown', { count: earlier.length })}
          </Text>
        )}
      </Column>
      <Row>
        {mayAdd && code.length <= LIMITS.barcodeLength && (
          <Button look="outline" size="small" icon="add" label={t('addProduct')} onPress={add} />
        )}
        <Button look="outline" size="small" label={t('dismiss')} onPress={dismissLatest} />
      </Row>
    </View>
  );
});

const useStyles = makeStyles(({ accent }) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.control,
    backgroundColor: accent.red.tint,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
}));
