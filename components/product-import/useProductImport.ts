import { useEffect, useRef, useState } from 'react';
import type { ColumnUse, ImportProgress, ImportReport } from '@/domain/contract/product-import';
import { LIMITS } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';
import { fetchImportProgress, importProducts } from '@/repositories/products';
import { till } from '@/services/device';
import { pickFile } from '@/services/pick-file';
import { useStoreId } from '@/stores/account';

const PROGRESS_EVERY_MS = 400;

export interface ColumnChoices {
  columns?: ColumnUse[];
  noHeader?: boolean;
}

interface ImportState {
  file?: { name: string; bytes: Uint8Array };
  choices: ColumnChoices;
  report?: ImportReport;
  /** The report is of the import itself, not of a preview. */
  finished?: boolean;
  running?: { importId: string; dryRun: boolean };
  progress?: ImportProgress;
  failure?: { error: unknown; dryRun: boolean };
}

export interface ProductImport extends ImportState {
  chooseFile(): Promise<void>;
  preview(choices: ColumnChoices): Promise<void>;
  start(): Promise<void>;
}

export function useProductImport(): ProductImport {
  const storeId = useStoreId();
  const [state, setState] = useState<ImportState>({ choices: {} });
  const latest = useRef<string>(undefined);

  const runningId = state.running?.importId;
  useEffect(() => {
    if (!runningId) return;
    const timer = setInterval(async () => {
      // The import's own request reports any failure.
      const progress = await fetchImportProgress(runningId).catch(() => null);
      if (progress) setState((now) => (now.running?.importId === runningId ? { ...now, progress } : now));
    }, PROGRESS_EVERY_MS);
    return () => clearInterval(timer);
  }, [runningId]);

  async function send({ file, choices, report }: ImportState, dryRun: boolean): Promise<void> {
    if (!file) return;
    const importId = (latest.current = till.newId());
    setState({ file, choices, report, running: { importId, dryRun } });
    const outcome = await importProducts(file.bytes, { ...choices, storeId, dryRun, importId }).then(
      (reply) => ({ report: reply, finished: !dryRun }),
      (error: unknown) => ({ report, failure: { error, dryRun } }),
    );
    // A later choice of file or columns has overtaken this one.
    if (latest.current === importId) setState({ file, choices, ...outcome });
  }

  async function chooseFile(): Promise<void> {
    try {
      const picked = await pickFile();
      if (!picked) return;
      if (picked.size > LIMITS.importBytes) throw new Refusal('file_too_large');
      await send({ file: { name: picked.name, bytes: await picked.read() }, choices: {} }, true);
    } catch (error) {
      latest.current = undefined;
      setState({ choices: {}, failure: { error, dryRun: true } });
    }
  }

  return {
    ...state,
    chooseFile,
    preview: (choices) => send({ ...state, choices }, true),
    start: () => send(state, false),
  };
}
