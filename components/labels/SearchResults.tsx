import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Empty } from '@/components/ui/Placeholders';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { labelStrings } from '@/locales/labels';
import { useReplica } from '@/stores/replica';

const MOST_RESULTS = 20;

interface Props {
  query: string;
  onPick: (productId: string) => void;
}

export function SearchResults({ query, onPick }: Props): ReactElement {
  const t = useStrings(labelStrings);
  const { money } = useFormat();
  const found = useReplica(useShallow(({ catalogue }) => catalogue.search(query, MOST_RESULTS)));
  return (
    <Card flush>
      {found.length === 0 && (
        <Empty compact icon="search" title={t('noMatch', { query })} message={t('noMatchHint')} />
      )}
      {found.map(({ id, name, barcodes, salePrice }) => (
        <ListRow
          key={id}
          testID="label-result"
          title={name}
          subtitle={barcodes[0] ?? t('noBarcode')}
          value={money(salePrice)}
          onPress={() => onPick(id)}
        />
      ))}
    </Card>
  );
}
