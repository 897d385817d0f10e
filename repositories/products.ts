import type { BodyOf, Page, QueryOf, ReplyOf } from '@/domain/contract/endpoint';
import { productsApi, type Product } from '@/domain/contract/products';
import { till } from '@/services/device';

const { client } = till;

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
