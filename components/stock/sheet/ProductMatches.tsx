import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Empty } from '@/components/ui/Placeholders';
import { VirtualList } from '@/components/ui/VirtualList';
import type { TillProduct } from '@/domain/catalogue';
import { useStrings } from '@/hooks/useStrings';
import { stockStrings } from '@/locales/stock';
import { useReplica } from '@/stores/replica';

const MOST_MATCHES = 50;

export function ProductMatches({
  query,
  onPick,
}: {
  query: string;
  onPick: (product: TillProduct) => void;
}): ReactElement {
  const t = useStrings(stockStrings);
  const catalogue = useReplica((state) => state.catalogue);
  return (
    <VirtualList
      items={catalogue.search(query, MOST_MATCHES)}
      keyOf={(product) => product.id}
      renderRow={(product) => (
        <ListRow
          icon="add"
          title={product.name}
          subtitle={product.barcodes[0]}
          onPress={() => onPick(product)}
          testID="product-match"
        />
      )}
      empty={<Empty compact icon="search" title={t('noMatch')} message={t('noMatchHint')} />}
    />
  );
}
