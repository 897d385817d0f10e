import { Fragment, useRef, useState, type ReactElement } from 'react';
import { ScanButton } from '@/components/scan/ScanButton';
import { ScanField, type ScanFieldHandle } from '@/components/scan/ScanField';
import { Card } from '@/components/ui/Card';
import { Column, Rule } from '@/components/ui/Flex';
import { Empty } from '@/components/ui/Placeholders';
import { toast } from '@/components/ui/Toast';
import type { Scan } from '@/domain/scan/scan';
import { useScanner } from '@/hooks/useScanner';
import { useStrings } from '@/hooks/useStrings';
import { labelStrings } from '@/locales/labels';
import { lookUpScan } from '@/services/scanner/look-up';
import { signalScan } from '@/services/scanner/signal';
import { addLabels } from '@/stores/labels';
import { useReplica } from '@/stores/replica';
import { PickedRow } from './PickedRow';
import { SearchResults } from './SearchResults';
import type { LabelRow } from './useLabelRows';

const copiesIn = (times: string | undefined): number => (/^\d+$/.test(times ?? '') ? Number(times) : 1);

/** The field that finds products, over the ones picked so far. */
export function ProductPicker({ rows }: { rows: readonly LabelRow[] }): ReactElement {
  const t = useStrings(labelStrings);
  const catalogue = useReplica((replica) => replica.catalogue);
  const field = useRef<ScanFieldHandle>(null);
  const [query, setQuery] = useState('');

  const onScan = (scan: Scan) => {
    const product =
      lookUpScan(scan)?.product ?? (scan.source === 'typed' ? catalogue.search(scan.code, 1)[0] : undefined);
    signalScan(product ? 'hit' : 'miss');
    if (product) addLabels(product.id, copiesIn(scan.times));
    else toast.warning(t('noMatch', { query: scan.code.slice(0, 60) }));
  };
  useScanner(onScan);

  return (
    <Column>
      <ScanField
        ref={field}
        label={t('find')}
        onSearch={setQuery}
        trailing={<ScanButton onScan={onScan} />}
      />
      {query ? (
        <SearchResults query={query} onPick={(id) => addLabels(id, copiesIn(field.current?.clear()))} />
      ) : (
        <Card flush>
          {rows.length === 0 && (
            <Empty icon="pricetag-outline" accent="amber" title={t('emptyTitle')} message={t('emptyHint')} />
          )}
          {rows.map((row, index) => (
            <Fragment key={row.product.id}>
              {index > 0 && <Rule />}
              <PickedRow row={row} />
            </Fragment>
          ))}
        </Card>
      )}
    </Column>
  );
}
