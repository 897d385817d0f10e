import { memo, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Empty } from '@/components/ui/Placeholders';
import { Text } from '@/components/ui/Text';
import type { TillProduct } from '@/domain/catalogue';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { saleStrings } from '@/locales/sale';
import { useLevel, useReplica } from '@/stores/replica';
import { useSelling } from '@/stores/selling';
import { space } from '@/theme';
import { priceText } from './price-text';
import { chosenIndex, MOST_RESULTS, resultsFor } from './search';

interface Props {
  onPick: (product: TillProduct) => void;
}

export function SearchResults({ onPick }: Props): ReactElement {
  const t = useStrings(saleStrings);
  const query = useSelling((selling) => selling.query);
  const chosen = useSelling((selling) => chosenIndex(selling.query, selling.reached));
  useReplica((replica) => replica.productsRevision);
  const results = resultsFor(query);

  const list = useRef<ScrollView>(null);
  const height = useRef(0);
  const share = chosen > 1 ? (chosen - 1) / results.length : 0;
  useEffect(() => list.current?.scrollTo({ y: share * height.current, animated: false }), [share]);

  return (
    <Card flush style={styles.fill}>
      <ScrollView
        ref={list}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_, contentHeight) => (height.current = contentHeight)}
      >
        {results.map((product, index) => (
          // By position, so that a keystroke rewrites the rows instead of replacing them.
          <Result key={index} product={product} chosen={index === chosen} onPick={onPick} />
        ))}
        {results.length === 0 && (
          <Empty compact icon="search" title={t('noResult', { query })} message={t('noResultHint')} />
        )}
        {results.length === MOST_RESULTS && (
          <Text variant="caption" tone="muted" align="center" style={styles.more}>
            {t('moreResults')}
          </Text>
        )}
      </ScrollView>
    </Card>
  );
}

const Result = memo(function Result({
  product,
  chosen,
  onPick,
}: Props & { product: TillProduct; chosen: boolean }): ReactElement {
  const t = useStrings(saleStrings);
  const format = useFormat();
  const quantity = format.quantity(useLevel(product.id), product.unit);
  return (
    <ListRow
      title={product.name}
      subtitle={[t('inStock', { quantity }), ...product.barcodes.slice(0, 1)].join(' · ')}
      value={priceText(product, format)}
      selected={chosen}
      onPress={() => onPick(product)}
      testID="search-result"
    />
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 }, more: { padding: space.md } });
