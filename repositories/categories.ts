import { categoriesApi, type Category } from '@/domain/contract/categories';
import type { Page } from '@/domain/contract/endpoint';
import { till } from '@/services/device';

export function fetchCategories(cursor: string | undefined): Promise<Page<Category>> {
  return till.client.call(categoriesApi.list, { query: { cursor } });
}

/** Renames the category with this id, or adds one. */
export function saveCategory(id: string | undefined, name: string): Promise<Category> {
  return id
    ? till.client.call(categoriesApi.rename, { params: { id }, body: { name } })
    : till.client.call(categoriesApi.create, { body: { name } });
}

export async function removeCategory(id: string): Promise<void> {
  await till.client.call(categoriesApi.remove, { params: { id } });
}
