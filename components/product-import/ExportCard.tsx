import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useCsvExport } from '@/components/ui/useCsvExport';
import type { CsvRows } from '@/domain/csv';
import { productExportRows } from '@/domain/product-export';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { importStrings } from '@/locales/product-import';
import { fetchEveryProduct } from '@/repositories/products';
import { till } from '@/services/device';
import { currentLanguage } from '@/stores/preferences';

async function catalogueRows(): Promise<CsvRows> {
  const products = await fetchEveryProduct();
  await till.replica.pull();
  const { settings, failure } = till.replica.state.getState();
  if (!settings) throw failure;
  return productExportRows(
    products,
    { categories: settings.categories, levelOf: till.replica.levelOf },
    currentLanguage(),
  );
}

export function ExportCard(): ReactElement {
  const t = useStrings(importStrings);
  const common = useStrings(commonStrings);
  const { exportCsv, exporting } = useCsvExport();
  return (
    <Card>
      <SectionTitle icon="download-outline" accent="green" title={t('exportTitle')} hint={t('exportHint')} />
      <Button
        look="pale"
        label={common('exportCsv')}
        busy={exporting}
        onPress={() => exportCsv(t('exportFile'), catalogueRows)}
      />
    </Card>
  );
}
