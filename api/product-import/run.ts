import { setImmediate as letOthersRun, setTimeout as rest } from 'node:timers/promises';
import { createCategory, findCategoryNamed } from '@/api/categories/save';
import type { Database, Tx } from '@/api/db/database';
import { batches } from '@/api/db/statement';
import { recordOf } from '@/api/products/record';
import { writeProducts } from '@/api/products/write';
import type { SheetRow } from '@/api/sheets/rows';
import { moveStock } from '@/api/stock/move';
import type { QueryOf } from '@/domain/contract/endpoint';
import type { ImportProgress, ImportReport, productImportApi } from '@/domain/contract/product-import';
import { Refusal } from '@/domain/refusal';
import { fold } from '@/domain/search';
import type { Language } from '@/locales/strings';
import { isUsable } from './columns';
import { Matcher } from './matcher';
import { planBatch, type PlanContext, type Step } from './plan';
import { draftOf, explainRowFault, identityOf, type Draft } from './row';
import { describeColumns, readProductTable, type ProductTable } from './table';

/** Writes take turns, so a sale waits for at most one batch. */
const BATCH_ROWS = 160;
/** A request takes several turns of the event loop. Without a pause it would wait a batch for each. */
const REST_MS = 2;
const MOST_ERRORS_LISTED = 10_000;

interface ImportJob extends QueryOf<typeof productImportApi.run> {
  file: Buffer;
  userId: string;
  language: Language;
  onProgress(progress: ImportProgress): void;
}

/** Shows every row to the matcher, and returns them by name: each commit then rewrites few pages of the name index. */
async function survey(table: ProductTable, matcher: Matcher): Promise<SheetRow[]> {
  const nameColumn = table.uses.indexOf('name');
  const named: { name: string; row: SheetRow }[] = [];
  for (const rows of batches(table.rows, BATCH_ROWS * 2)) {
    for (const row of rows) {
      named.push({ name: fold(String(row.cells[nameColumn])), row });
      try {
        matcher.expect(row.number, identityOf(table, row));
      } catch {
        // Reported when the row's turn comes.
      }
    }
    await letOthersRun();
  }
  return named.sort((a, b) => (a.name < b.name ? -1 : a.name > b.name ? 1 : 0)).map(({ row }) => row);
}

async function apply(tx: Tx, steps: Step[], { userId, storeId }: ImportJob): Promise<Step[]> {
  for (const { newCategory: name, fields } of steps) {
    if (name)
      fields.categoryId = (
        (await findCategoryNamed(tx.db, name)) ?? (await createCategory(tx, userId, name))
      ).id;
  }
  const changes = steps
    .filter(({ edits }) => edits)
    .map(({ id, before, fields }) => ({ before, after: recordOf(tx, id, fields, 'active') }));
  await writeProducts(tx, userId, changes);

  const openings = steps
    .filter(({ openingStock }) => openingStock !== 0)
    .map(
      ({ id, openingStock }) =>
        ({ productId: id, delta: openingStock, reason: 'receipt', origin: 'opening', at: tx.now }) as const,
    );
  if (openings.length > 0) await moveStock(tx, { storeId, userId, refId: null }, openings);
  return steps;
}

/** Each batch commits by itself. One that is cut short is finished by importing the same file again. */
export async function importProducts(database: Database, job: ImportJob): Promise<ImportReport> {
  const { file, storeId, dryRun, language } = job;
  const store = await database.read((db) =>
    db.selectFrom('stores').select('name').where('id', '=', storeId).executeTakeFirstOrThrow(),
  );
  const table = await readProductTable(file, { ...job, storeName: store.name });
  const counts = { created: 0, updated: 0, unchanged: 0, stockKept: 0, refused: 0 };
  const report: ImportReport = {
    ...counts,
    errors: [],
    headerFound: table.headerFound,
    columns: describeColumns(table),
  };
  const refuse = (row: number, error: unknown): void => {
    report.refused = report.errors.push({ row, message: explainRowFault(error, language) });
  };

  if (!isUsable(table.uses)) {
    if (!dryRun) throw new Refusal('columns_missing');
    // A preview still answers, so that the user can choose the columns.
    refuse(1, new Refusal('columns_missing'));
    return report;
  }

  const draftsOf = (row: SheetRow): Draft[] => {
    try {
      return [draftOf(table, row)];
    } catch (error) {
      refuse(row.number, error);
      return [];
    }
  };
  const context: PlanContext = { storeId, matcher: new Matcher(), refuse };
  let done = 0;
  for (const rows of batches(await survey(table, context.matcher), BATCH_ROWS)) {
    const drafts = rows.flatMap(draftsOf);
    const steps = dryRun
      ? await database.read((db) => planBatch(db, drafts, context))
      : await database.write(async (tx) => apply(tx, await planBatch(tx.db, drafts, context), job));
    for (const { before, edits, openingStock, stockKept } of steps) {
      report[before ? 'updated' : 'created']++;
      if (!edits && openingStock === 0) report.unchanged++;
      if (stockKept) report.stockKept++;
    }
    job.onProgress({ done: (done += rows.length), total: table.rows.length });
    await rest(REST_MS);
  }
  return { ...report, errors: report.errors.sort((a, b) => a.row - b.row).slice(0, MOST_ERRORS_LISTED) };
}
