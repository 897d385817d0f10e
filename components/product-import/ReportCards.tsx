import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useCsvExport } from '@/components/ui/useCsvExport';
import type { ImportReport } from '@/domain/contract/product-import';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { importStrings } from '@/locales/product-import';

const PROBLEMS_SHOWN = 50;

export function CountsCard({ report, finished }: { report: ImportReport; finished?: boolean }): ReactElement {
  const t = useStrings(importStrings);
  const format = useFormat();
  const { created, updated, unchanged, refused, stockKept } = report;
  const counts = [
    ['created', created, 'green'],
    ['changed', updated - unchanged, 'blue'],
    ['unchanged', unchanged, 'grey'],
    ['refused', refused, 'red'],
  ] as const;
  return (
    <Card>
      {finished ? (
        <SectionTitle icon="checkmark-circle-outline" accent="green" title={t('finished')} />
      ) : (
        <SectionTitle icon="eye-outline" accent="teal" title={t('preview')} hint={t('previewHint')} />
      )}
      <Column gap="none">
        {counts.map(([key, count, dot]) => (
          <FactRow
            key={key}
            label={t(key)}
            value={format.count(count)}
            dot={dot}
            strong={count > 0}
            testID={`import-${key}`}
          />
        ))}
      </Column>
      {stockKept > 0 && (
        <Notice message={t('stockKept', { count: stockKept, total: format.count(stockKept) })} />
      )}
    </Card>
  );
}

export function ProblemsCard({ report: { errors, refused } }: { report: ImportReport }): ReactElement {
  const t = useStrings(importStrings);
  const format = useFormat();
  const { exportCsv, exporting } = useCsvExport();
  const saveList = () =>
    exportCsv(t('problemsFile'), [
      [t('rowTitle'), t('cause')],
      ...errors.map(({ row, message }) => [row, message]),
    ]);
  return (
    <Card>
      <SectionTitle icon="alert-circle-outline" accent="red" title={t('problems')} hint={t('problemsHint')} />
      {errors.slice(0, PROBLEMS_SHOWN).map(({ row, message }) => (
        <Column key={row} gap="none" testID="import-problem">
          <Text variant="label" tone="red">
            {t('row', { row })}
          </Text>
          <Text>{message}</Text>
        </Column>
      ))}
      {refused > PROBLEMS_SHOWN && (
        <>
          <Text tone="muted">
            {t('moreProblems', { shown: PROBLEMS_SHOWN, total: format.count(refused) })}
          </Text>
          <Button
            look="pale"
            icon="download-outline"
            label={t('saveProblems')}
            busy={exporting}
            onPress={saveList}
          />
        </>
      )}
    </Card>
  );
}
