import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChoiceSheet } from '@/components/ui/Select';
import { useCsvExport } from '@/components/ui/useCsvExport';
import { usePrint } from '@/components/ui/usePrint';
import type { DailySummary } from '@/domain/contract/summary';
import { SUMMARY_PAPERS, summaryCsv, summaryPage, type SummaryPaper } from '@/domain/summary/export';
import { useStrings } from '@/hooks/useStrings';
import { receiptStrings } from '@/locales/receipt';
import { inWholePoints } from '@/services/print-outcome';
import { useWording } from './useWording';

const PAPERS = Object.keys(SUMMARY_PAPERS) as SummaryPaper[];

export function ExportChips({ summary, place }: { summary: DailySummary; place: string }): ReactElement {
  const words = useWording();
  const { common } = words;
  const receipt = useStrings(receiptStrings);
  const { print, printing } = usePrint();
  const { exportCsv, exporting } = useCsvExport();
  const [choosing, setChoosing] = useState(false);
  const printOn = (paper: SummaryPaper | undefined) => {
    if (paper) void print(summaryPage(summary, place, words, paper), inWholePoints(SUMMARY_PAPERS[paper]));
  };
  const saveCsv = () =>
    exportCsv(`${common('section.summary')} ${summary.date} ${place}`, summaryCsv(summary, place, words));
  return (
    <>
      <Chip
        icon="print-outline"
        label={common('print')}
        disabled={printing}
        onPress={() => setChoosing(true)}
      />
      <Chip icon="download-outline" label={common('csv')} disabled={exporting} onPress={saveCsv} />
      {choosing && (
        <ChoiceSheet<SummaryPaper | undefined>
          label={receipt('paper')}
          options={PAPERS.map((value) => ({ value, label: receipt(`paper.${value}`) }))}
          value={undefined}
          onChange={printOn}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
