import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Grid';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Select } from '@/components/ui/Select';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { IMPORT_FIELDS, type ColumnUse, type ImportReport } from '@/domain/contract/product-import';
import { useStrings } from '@/hooks/useStrings';
import { productColumnStrings } from '@/locales/product-columns';
import { importStrings } from '@/locales/product-import';
import type { ColumnChoices } from './useProductImport';

interface Props {
  report: ImportReport;
  choices: ColumnChoices;
  disabled: boolean;
  onChange: (choices: ColumnChoices) => void;
}

export function ColumnsCard({
  report: { columns, headerFound },
  choices,
  disabled,
  onChange,
}: Props): ReactElement {
  const t = useStrings(importStrings);
  const fieldName = useStrings(productColumnStrings);
  const uses = choices.columns ?? columns.map(({ use }) => use);
  const options: { value: ColumnUse; label: string }[] = [
    { value: '', label: t('leaveOut') },
    ...IMPORT_FIELDS.map((value) => ({ value, label: fieldName(value) })),
  ];
  // Only barcodes may come from several columns, so any other use moves from the column that had it.
  const choose = (column: number, chosen: ColumnUse) =>
    onChange({
      ...choices,
      columns: uses.map((use, at) =>
        at === column ? chosen : use === chosen && use !== 'barcode' ? '' : use,
      ),
    });

  return (
    <Card>
      <SectionTitle icon="grid-outline" accent="violet" title={t('columns')} hint={t('columnsHint')} />
      {!headerFound && (
        <ToggleRow
          look="switch"
          label={t('hasHeader')}
          value={!choices.noHeader}
          disabled={disabled}
          onChange={(hasHeader) => onChange({ ...choices, noHeader: !hasHeader })}
        />
      )}
      <Grid min={200} keepColumns>
        {columns.map(({ title, samples }, column) =>
          title || samples.length > 0 ? (
            <Select
              key={column}
              label={title || t('column', { number: column + 1 })}
              hint={samples.join(' · ')}
              options={options}
              value={uses[column]}
              disabled={disabled}
              onChange={(use) => choose(column, use)}
              testID="import-column"
            />
          ) : null,
        )}
      </Grid>
    </Card>
  );
}
