import { useState } from 'react';
import { toCsv, type CsvRows } from '@/domain/csv';
import { explain } from '@/domain/refusal';
import { useStrings } from '@/hooks/useStrings';
import { kitStrings } from '@/locales/kit';
import { shareFile } from '@/services/share-file';
import { useLanguage } from '@/stores/preferences';
import { toast } from './Toast';

interface CsvExport {
  /** The name has no extension. Rows may be a function that fetches them. A failure is shown as a toast. */
  exportCsv: (name: string, rows: CsvRows | (() => CsvRows | Promise<CsvRows>)) => Promise<void>;
  exporting: boolean;
}

export function useCsvExport(): CsvExport {
  const t = useStrings(kitStrings);
  const language = useLanguage();
  const [exporting, setExporting] = useState(false);
  const exportCsv: CsvExport['exportCsv'] = async (name, rows) => {
    setExporting(true);
    try {
      const text = await toCsv(typeof rows === 'function' ? await rows() : rows, language);
      await shareFile(`${name.replace(/[\\/:*?"<>|#%\s]+/g, '-').slice(0, 100)}.csv`, text, 'text/csv');
    } catch (error) {
      toast.error(t('exportFailed', { reason: explain(error, language) }));
    } finally {
      setExporting(false);
    }
  };
  return { exportCsv, exporting };
}
