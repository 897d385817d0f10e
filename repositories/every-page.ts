import type { Page } from '@/domain/contract/endpoint';
import { LIMITS } from '@/domain/limits';

/** A whole list, in the largest pages that the server gives. */
export async function fetchEveryPage<Item>(
  fetchPage: (page: { limit: number; cursor: string | undefined }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ limit: LIMITS.pageSize, cursor });
    items.push(...page.data);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
