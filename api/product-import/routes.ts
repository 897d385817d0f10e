import { languageOf } from '@/api/http/errors';
import { route } from '@/api/http/route';
import { productImportApi, type ImportProgress } from '@/domain/contract/product-import';
import { Refusal } from '@/domain/refusal';
import { importProducts } from './run';

/** This process's running imports, by user and import id. */
const running = new Map<string, ImportProgress>();

export const productImportRoutes = [
  route(productImportApi.run, async ({ database, actor, query, body: file = Buffer.alloc(0), request }) => {
    if (!Buffer.isBuffer(file)) throw new Refusal('file_missing');
    const key = `${actor.id} ${query.importId}`;
    const onProgress = (progress: ImportProgress): void => void running.set(key, progress);
    const job = { ...query, file, userId: actor.id, language: languageOf(request), onProgress };
    return importProducts(database, job).finally(() => running.delete(key));
  }),

  route(
    productImportApi.progress,
    async ({ actor, params }) => running.get(`${actor.id} ${params.id}`) ?? null,
  ),
];
