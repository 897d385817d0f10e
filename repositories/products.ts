import type { BodyOf, Page, QueryOf, ReplyOf } from '@/domain/contract/endpoint';
import { productImportApi, type ImportProgress, type ImportReport } from '@/domain/contract/product-import';
import { productsApi, type Product } from '@/domain/contract/products';
import { till } from '@/services/device';
import { fetchEveryPage } from './every-page';

const { client } = till;
const IMPORT_TIMEOUT_MS = 10 * 60_000;

export function fetchProducts(query: QueryOf<typeof productsApi.list>): Promise<Page<Product>> {
  return client.call(productsApi.list, { query });
}

export function fetchProduct(id: string): Promise<Product> {
  return client.call(productsApi.get, { params: { id } });
}

export function createProduct(body: BodyOf<typeof productsApi.create>): Promise<Product> {
  return client.call(productsApi.create, { body });
}

export function updateProduct(id: string, body: BodyOf<typeof productsApi.update>): Promise<Product> {
  return client.call(productsApi.update, { params: { id }, body });
}

export function removeProduct(id: string): Promise<ReplyOf<typeof productsApi.remove>> {
  return client.call(productsApi.remove, { params: { id } });
}

export function restoreProduct(id: string): Promise<Product> {
  return client.call(productsApi.restore, { params: { id } });
}

export async function takeInternalCode(): Promise<string> {
  return (await client.call(productsApi.internalCode, {})).barcode;
}

export function fetchEveryProduct(): Promise<Product[]> {
  return fetchEveryPage(fetchProducts);
}

export function importProducts(
  body: Uint8Array,
  query: QueryOf<typeof productImportApi.run>,
): Promise<ImportReport> {
  return client.call(productImportApi.run, { body, query, timeoutMs: IMPORT_TIMEOUT_MS });
}

export function fetchImportProgress(id: string): Promise<ImportProgress | null> {
  return client.call(productImportApi.progress, { params: { id } });
}
