import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { goBack } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { explain } from '@/domain/refusal';
import { useFormat } from '@/hooks/useFormat';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { importStrings } from '@/locales/product-import';
import { productStrings } from '@/locales/products';
import { isRefused } from '@/services/http/failure';
import { clearProductFilters } from '@/stores/product-filters';
import { ColumnsCard } from './ColumnsCard';
import { ExportCard } from './ExportCard';
import { CountsCard, ProblemsCard } from './ReportCards';
import { useProductImport, type ProductImport } from './useProductImport';

function showProducts(): void {
  clearProductFilters();
  goBack('/products');
}

/** The progress of the running step, or else the next one. */
function NextStep({
  file,
  choices,
  report,
  finished,
  running,
  progress,
  failure,
  preview,
  start,
}: ProductImport): ReactElement {
  const t = useStrings(importStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  if (running) {
    const label = t(running.dryRun ? 'checking' : 'importing');
    const { done, total } = progress ?? { done: 0, total: 0 };
    const rows = progress ? t('progress', { done: format.count(done), total: format.count(total) }) : '';
    return (
      <>
        <FactRow strong label={label} value={rows} />
        <ProgressBar label={label} value={done} max={total} />
      </>
    );
  }
  if (failure) {
    const reason = explain(failure.error, format.language);
    const refused = isRefused(failure.error);
    return (
      <>
        <Notice kind="error" message={failure.dryRun || refused ? reason : t('interrupted', { reason })} />
        {file && !refused && (
          <Button label={common('retry')} onPress={failure.dryRun ? () => preview(choices) : start} />
        )}
      </>
    );
  }
  if (finished) return <Button label={t('showProducts')} onPress={showProducts} />;
  const count = report ? report.created + report.updated - report.unchanged : 0;
  const label = count > 0 ? t('start', { count, total: format.count(count) }) : t('nothingToDo');
  return <Button label={label} disabled={count === 0} onPress={start} />;
}

export function ImportScreen(): ReactElement {
  const t = useStrings(importStrings);
  const products = useStrings(productStrings);
  const job = useProductImport();
  const { file, report, choices, finished, running, failure } = job;
  const importing = running?.dryRun === false;
  return (
    <Screen
      title={products('importExport')}
      back="/products"
      width="form"
      footer={(file ?? failure) && <NextStep {...job} />}
    >
      <Card>
        <SectionTitle
          icon="cloud-upload-outline"
          title={file?.name ?? t('importTitle')}
          hint={file ? undefined : t('importHint')}
        />
        {!file && <Text tone="muted">{t('howItWorks')}</Text>}
        <Button
          look={file ? 'pale' : 'solid'}
          label={t(file ? 'chooseAnother' : 'choose')}
          disabled={importing}
          onPress={job.chooseFile}
        />
      </Card>
      {report && <CountsCard report={report} finished={finished} />}
      {report && !finished && (
        <ColumnsCard report={report} choices={choices} disabled={importing} onChange={job.preview} />
      )}
      {report && report.refused > 0 && <ProblemsCard report={report} />}
      {!file && <ExportCard />}
    </Screen>
  );
}
