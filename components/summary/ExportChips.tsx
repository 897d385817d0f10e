import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ChoiceSheet } from '@/components/ui/Select';
import { useCsvExport } from '@/components/ui/useCsvExport';
import { usePrint } from '@/components/ui/usePrint';
import type { DailySummary } from '@/domain/contract/summary';
import { SUMMARY_PAPERS, summaryCsv, summaryPage, type SummaryPaper } from '@/domain/summary/export';
import { useStrings } from '@/hooks/useStrings';
import { receiptStrings } from '@/locales/receipt';
import { useLayout } from '@/theme';
import { useWording } from './useWording';

const PAPERS = Object.keys(SUMMARY_PAPERS) as SummaryPaper[];
const toPoints = (millimetres: number): number => Math.round((millimetres * 72) / 25.4);

/** A phone has room on one line only for the icons. */
function Action(props: {
  icon: IconName;
  label: string;
  disabled: boolean;
  onPress: () => void;
}): ReactElement {
  return useLayout().phone ? <IconButton look="outline" {...props} /> : <Chip {...props} />;
}

export function ExportChips({ summary, place }: { summary: DailySummary; place: string }): ReactElement {
  const words = useWording();
  const { common } = words;
  const receipt = useStrings(receiptStrings);
  const { print, printing } = usePrint();
  const { exportCsv, exporting } = useCsvExport();
  const [choosing, setChoosing] = useState(false);
  const printOn = (paper: SummaryPaper | undefined) => {
    if (!paper) return;
    const { width, height } = SUMMARY_PAPERS[paper];
    void print(summaryPage(summary, place, words, paper), {
      width: toPoints(width),
      height: toPoints(height),
    });
  };
  const saveCsv = () =>
    exportCsv(`${common('section.summary')} ${summary.date} ${place}`, summaryCsv(summary, place, words));
  return (
    <>
      <Action
        icon="print-outline"
        label={common('print')}
        disabled={printing}
        onPress={() => setChoosing(true)}
      />
      <Action icon="download-outline" label={common('csv')} disabled={exporting} onPress={saveCsv} />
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
